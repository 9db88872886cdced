import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {hasCorrectedAge} from '../../../../domain/babies/age';
import type {BabyProfile} from '../../../../domain/babies/types';
import {computeGrowthChart} from '../../../../domain/growth/growthChart';
import type {WeightPoint} from '../../../../domain/growth/weightHistory';
import {convertPoundsToKg} from '../../../../domain/units/conversion';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import Card from '../../../UI/Card';
import InlineLink from '../../../UI/InlineLink';
import Text from '../../../UI/Text';
import GrowthPlot from '../GrowthPlot';
import {styles} from './styles';

type Props = {
  baby: BabyProfile;
  /** At least one point, oldest first. */
  points: WeightPoint[];
};

const INITIAL_PLOT_WIDTH = 280;

export default function GrowthChart({baby, points}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units, formatWeight} = useUnitFormat();
  const [plotWidth, setPlotWidth] = useState(INITIAL_PLOT_WIDTH);
  const data = useMemo(() => computeGrowthChart(points, baby.sex), [points, baby.sex]);
  const isMetric = units === 'metric';
  const latestWeightLabel = formatWeight(points[points.length - 1].entry.kg);
  const description = t('growth.chart.description', {
    count: points.length,
    first: formatWeight(points[0].entry.kg),
    last: latestWeightLabel,
  });

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="title3">
          {t('growth.chart.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('growth.chart.legend', {
            unit: t(isMetric ? 'diary.units.kg' : 'diary.units.lb'),
            context: baby.sex ?? undefined,
          })}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <GrowthPlot
          data={data}
          width={plotWidth}
          originLabel={t(hasCorrectedAge(baby) ? 'growth.chart.dueDate' : 'growth.chart.birth')}
          latestWeightLabel={latestWeightLabel}
          convertWeight={weightKg => (isMetric ? weightKg : weightKg / convertPoundsToKg(1))}
        />
      </View>
      {hasCorrectedAge(baby) && (
        <Text variant="caption" color="textSecondary">
          {t('growth.correctedAge')}
        </Text>
      )}
      {baby.sex ? (
        <Text variant="caption" color="textSecondary">
          {t('growth.credit')}
        </Text>
      ) : (
        <InlineLink
          label={t('growth.setSex')}
          onPress={() => navigation.navigate(routes.BABY_PROFILE, {babyId: baby.id})}
        />
      )}
    </Card>
  );
}
