import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {QuantityPart} from '../../../i18n/formatDuration';
import Quantity from '../Quantity';
import Text from '../Text';
import {styles} from './styles';

type Props = {
  label: string;
  parts: QuantityPart[];
  /** Adds a dot of this colour before the label. */
  dotColor?: string;
  caption?: string;
  style?: StyleProp<ViewStyle>;
};

/** A small label above a quantity. */
export default function Metric({label, parts, dotColor, caption, style}: Props): ReactElement {
  return (
    <View accessible style={style}>
      <View style={styles.labelRow}>
        {dotColor ? <View style={[styles.dot, {backgroundColor: dotColor}]} /> : null}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Quantity parts={parts} />
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
