import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DaySummary} from '../../../../domain/diary/summaries';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import {getDurationParts} from '../../../../i18n/formatDuration';
import {entryColors} from '../../../../theme';
import Card from '../../../UI/Card';
import Metric from '../../../UI/Metric';
import DayTrack from '../DayTrack';
import HourAxis from '../HourAxis';
import {styles} from './styles';

type Props = {day: DaySummary; now: Date};

export default function DaySummaryCard({day, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormat();
  const volume = day.feedVolumeMl > 0 ? `· ${formatVolume(day.feedVolumeMl)}` : undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        <Metric
          label={t('diary.totals.sleep')}
          dotColor={entryColors.sleep}
          parts={getDurationParts(day.sleepMinutes)}
        />
        <Metric
          label={t('diary.totals.feeds')}
          dotColor={entryColors.feed}
          parts={[{value: String(day.feedCount), unit: volume}]}
        />
        <Metric
          label={t('diary.totals.diapers')}
          dotColor={entryColors.diaper}
          parts={[{value: String(day.diaperCount)}]}
        />
      </View>
      <View accessible role="img" aria-label={t('diary.day.chartLabel')}>
        <DayTrack day={day} now={now} variant="events" />
        <HourAxis />
      </View>
    </Card>
  );
}
