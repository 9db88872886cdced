import {addMinutes} from 'date-fns/addMinutes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toSleepInterval} from '../../../../domain/diary/sleepIntervals';
import type {SleepEntry} from '../../../../domain/diary/types';
import {getUsualSleepMinutes} from '../../../../domain/sleep/napPrediction';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {getDurationParts} from '../../../../i18n/formatDuration';
import Card from '../../../UI/Card';
import Metric from '../../../UI/Metric';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {snapshot: DiarySnapshot; entry: SleepEntry};

export default function SleepEstimateCard({snapshot, entry}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  const usualMinutes = getUsualSleepMinutes(snapshot, new Date(entry.startAt));

  function renderEstimate(minutes: number): ReactElement {
    const wakeTime = addMinutes(entry.startAt, minutes);
    const {isNight} = toSleepInterval(entry, wakeTime);
    const wakeText = wakeTime > snapshot.now ? formatTime(wakeTime) : t('sleep.asleep.anyTime');
    return (
      <>
        <Metric
          label={t(isNight ? 'sleep.asleep.usualSleep' : 'sleep.asleep.usualNap')}
          parts={getDurationParts(minutes)}
        />
        <Metric label={t('sleep.asleep.mayWake')} parts={[{value: wakeText}]} />
      </>
    );
  }

  return (
    <Card style={styles.estimateCard}>
      <Metric label={t('sleep.asleep.fellAsleep')} parts={[{value: formatTime(entry.startAt)}]} />
      {usualMinutes === null ? (
        <Text variant="bodySmall" color="textSecondary" style={styles.historyHint}>
          {t('sleep.asleep.needsHistory', getBabyTextOptions(snapshot.baby))}
        </Text>
      ) : (
        renderEstimate(usualMinutes)
      )}
    </Card>
  );
}
