import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Option} from '../ChipGroup/ChipGroup';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels. Set it in a row, where Yoga gives stretched ones the row's whole width. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.stretchedTarget]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
