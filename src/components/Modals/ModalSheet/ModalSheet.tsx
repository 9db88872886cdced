import {type ComponentRef, type ReactElement, useEffect, useRef} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {durationsMs} from '../../../theme';
import SheetPanel from '../SheetPanel';
import type {SheetContentProps} from '../SheetPanel/SheetPanel';
import {styles} from './styles';

type Props = SheetContentProps & {onClose: () => void};

/**
 * A native modal sheet above every route, open while it is mounted. It covers toasts and iOS shows
 * only one at a time, so use it for short questions without text input.
 */
export default function ModalSheet({onClose, ...contentProps}: Props): ReactElement {
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.open();
  }, [height]);

  // The library needs a fixed height, so it slides in a transparent full-height container.
  return (
    <RawBottomSheet
      ref={sheetRef}
      height={height}
      openDuration={isMotionReduced ? 0 : durationsMs.sheetOpen}
      closeOnPressMask={false}
      customStyles={{wrapper: styles.scrim, container: styles.container}}
      customAvoidingViewProps={{enabled: false}}
      customModalProps={{
        'aria-label': contentProps.title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
        onRequestClose: onClose,
      }}>
      <View style={{height}}>
        <SheetPanel {...contentProps} onClose={onClose} />
      </View>
    </RawBottomSheet>
  );
}
