import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {styles} from './styles';

type Props = {
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The box of an input. The outline is an overlay, so its width does not move the content. */
export default function FieldBox({
  isFocused = false,
  isInvalid = false,
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.box, style]}>
      {children}
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
    </View>
  );
}
