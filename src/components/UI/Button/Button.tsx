import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {type ColorName, colors} from '../../../theme';
import type {IconComponent} from '../icons';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'link';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Fills the icon, for play, pause and stop. */
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<ButtonVariant, {background: ColorName; content: ColorName}> = {
  primary: {background: 'primary', content: 'onAccent'},
  secondary: {background: 'controlBackground', content: 'textPrimary'},
  destructive: {background: 'danger', content: 'onAccent'},
  text: {background: 'transparent', content: 'textPrimary'},
  link: {background: 'transparent', content: 'primary'},
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled = false,
  isCompact = variant === 'text' || variant === 'link',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const {background, content} = VARIANT_COLORS[variant];
  const tint = colors[content];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={tint} />}
      {Icon && !isLoading && <Icon size={20} color={tint} fill={isIconFilled ? tint : 'none'} />}
      <Text
        variant={isCompact ? 'label' : 'title3'}
        weight={content === 'onAccent' ? 'bold' : 'semiBold'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
