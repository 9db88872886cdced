import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors} from '../../../theme';
import type {IconComponent} from '../icons';
import {styles} from './styles';

type Props = {
  icon: IconComponent;
  color?: string;
  /** Fills the circle with `color`. By default `color` tints the icon on a dark circle. */
  isFilled?: boolean;
  size?: number;
};

export default function IconCircle({
  icon: Icon,
  color = colors.primary,
  isFilled = false,
  size = 40,
}: Props): ReactElement {
  const backgroundColor = isFilled ? color : colors.surfaceInset;
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon size={Math.round(size / 2)} color={isFilled ? colors.onAccent : color} />
    </View>
  );
}
