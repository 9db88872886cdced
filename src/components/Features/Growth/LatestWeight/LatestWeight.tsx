import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WeightPoint} from '../../../../domain/growth/weightHistory';
import {useNow} from '../../../../hooks/useNow';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import {formatPercentile} from '../../../../i18n/formatPercentile';
import {formatRelativeDay, formatShortDate} from '../../../../i18n/formatTime';
import Metric from '../../../UI/Metric';
import Quantity from '../../../UI/Quantity';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {latest: WeightPoint; previous: WeightPoint | undefined};

export default function LatestWeight({latest, previous}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {getWeightParts, getWeightChangeParts} = useUnitFormat();

  return (
    <View style={styles.row}>
      <View accessible>
        <Text variant="bodySmall" color="textSecondary">
          {t('growth.latest', {day: formatRelativeDay(latest.entry.startAt, now)})}
        </Text>
        <Quantity size="display" parts={getWeightParts(latest.entry.kg)} />
      </View>
      <View style={styles.metrics}>
        {latest.percentile !== null && (
          <Metric
            label={t('growth.percentile')}
            parts={[{value: formatPercentile(latest.percentile)}]}
          />
        )}
        {previous && (
          <Metric
            label={t('growth.change', {day: formatShortDate(previous.entry.startAt, now)})}
            parts={getWeightChangeParts(latest.entry.kg - previous.entry.kg)}
          />
        )}
      </View>
    </View>
  );
}
