import {max} from 'd3-array';
import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import Text from '../Text';
import {styles} from './styles';

export type Bar = {
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** An unfinished period, drawn as an outline. */
  isPartial: boolean;
};

type Props = {
  /** The text alternative, with every value. */
  label: string;
  bars: Bar[];
  /** A `#rrggbb` colour. */
  color: string;
  style?: StyleProp<ViewStyle>;
};

export default function BarChart({label, bars, color, style}: Props): ReactElement {
  const maxValue = max(bars, bar => bar.value) || 1;
  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, style]}>
      {bars.map(({value, valueLabel, axisLabel, isPartial}, index) => (
        <View key={index} style={styles.column}>
          <View style={{flexGrow: 1 - value / maxValue}} />
          <Text
            variant="caption"
            weight="semiBold"
            maxFontSizeMultiplier={1.2}
            style={styles.value}>
            {valueLabel}
          </Text>
          <View
            style={[
              styles.bar,
              {
                flexGrow: value / maxValue,
                borderColor: color,
                backgroundColor: isPartial ? `${color}4D` : color,
              },
              value === 0 && styles.emptyBar,
            ]}
          />
          <Text
            variant="caption"
            weight={isPartial ? 'bold' : 'medium'}
            color={isPartial ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}>
            {axisLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}
