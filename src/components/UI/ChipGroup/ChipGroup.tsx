import type {ReactElement} from 'react';
import {View} from 'react-native';
import Chip from '../Chip';
import {styles} from './styles';

export type Option<Value> = {value: Value; label: string};

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  /** No chip is selected when it matches no option. */
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among chips that fill the row and wrap when they must. */
export default function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
