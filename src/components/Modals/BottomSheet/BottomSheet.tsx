import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import DiscardGuard from '../DiscardGuard';
import SheetPanel from '../SheetPanel';
import type {SheetContentProps} from '../SheetPanel/SheetPanel';
import {styles} from './styles';

type Props = SheetContentProps & {
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
};

/**
 * The frame of a sheet that is a route. It is not a native modal, so it can open a picker, a
 * confirmation or another route on iOS, and toasts show above it.
 */
export default function BottomSheet({
  hasUnsavedChanges = false,
  ...contentProps
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <SheetPanel {...contentProps} onClose={() => navigation.isFocused() && navigation.goBack()} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </KeyboardAvoidingView>
  );
}
