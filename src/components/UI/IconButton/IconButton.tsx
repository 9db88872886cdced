import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, sizes} from '../../../theme';
import type {IconComponent} from '../icons';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  iconColor?: string;
  isIconFilled?: boolean;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'secondary',
  iconColor = variant === 'primary' ? colors.onAccent : colors.textPrimary,
  isIconFilled = false,
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], {width: size, height: size}, style]}>
      <Icon
        size={isIconFilled ? sizes.iconSmall : sizes.icon}
        color={iconColor}
        fill={isIconFilled ? iconColor : 'none'}
      />
    </Touchable>
  );
}
