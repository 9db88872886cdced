import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Leave it out for a chip that only acts. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Chip({label, onPress, isSelected, style}: Props): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}>
      <Text variant="label" color={isSelected ? 'primary' : 'textPrimary'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
