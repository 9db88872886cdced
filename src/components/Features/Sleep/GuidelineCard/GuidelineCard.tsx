import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getCorrectedAgeWeeks, hasCorrectedAge} from '../../../../domain/babies/age';
import type {BabyProfile} from '../../../../domain/babies/types';
import {getSleepGuideline} from '../../../../domain/sleep/guideline';
import Card from '../../../UI/Card';
import Metric from '../../../UI/Metric';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {baby: BabyProfile; now: Date};

function formatRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}

export default function GuidelineCard({baby, now}: Props): ReactElement {
  const {t} = useTranslation();
  const guideline = getSleepGuideline(baby, now);
  const ageRange = formatRange(guideline.minAgeWeeks, guideline.maxAgeWeeks);
  const wakeRange = formatRange(guideline.wakeMinMin, guideline.wakeMaxMin);
  const napRange = formatRange(guideline.napsMin, guideline.napsMax);
  const sleepRange = formatRange(guideline.totalSleepMinH, guideline.totalSleepMaxH);
  const titleKey = hasCorrectedAge(baby) ? 'sleep.guide.correctedTitle' : 'sleep.guide.title';
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title3">
        {t(titleKey, {range: ageRange})}
      </Text>
      {getCorrectedAgeWeeks(baby, now) > guideline.maxAgeWeeks && (
        <Text variant="bodySmall" color="primary">
          {t('sleep.guide.firstYearOnly')}
        </Text>
      )}
      <View style={styles.metrics}>
        <Metric
          label={t('sleep.guide.wakeWindow')}
          parts={[{value: wakeRange, unit: t('common.time.minutes')}]}
        />
        <Metric label={t('sleep.guide.naps')} parts={[{value: napRange}]} />
        <Metric
          label={t('sleep.guide.dailySleep')}
          parts={[{value: sleepRange, unit: t('common.time.hours')}]}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('sleep.guide.note', {source: guideline.source})}
      </Text>
    </Card>
  );
}
