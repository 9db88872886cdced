import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {styles} from './styles';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: the button role, press feedback and the disabled look. */
export default function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}
