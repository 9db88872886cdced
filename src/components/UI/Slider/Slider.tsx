import NativeSlider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {colors} from '../../../theme';
import {styles} from './styles';

type Props = {
  /** The accessible name. */
  label: string;
  percentage: number;
  onChange: (percentage: number) => void;
};

export default function Slider({label, percentage, onChange}: Props): ReactElement {
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuenow={percentage}
      maximumValue={100}
      step={1}
      tapToSeek
      value={percentage}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.controlSelected}
      thumbTintColor={colors.textPrimary}
      onValueChange={onChange}
      style={styles.slider}
    />
  );
}
