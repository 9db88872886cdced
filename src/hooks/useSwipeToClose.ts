import type {ViewStyle} from 'react-native';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withDelay, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durationsMs} from '../theme';

type SwipeToClose = {
  gesture: PanGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
};

const ACTIVATION_DISTANCE = 10;
const MIN_CLOSE_DISTANCE = 96;
/** Points per second. */
const MIN_CLOSE_VELOCITY = 800;

/** Returns a gesture that calls `onClose` after a long or fast downward drag, and the dragged view's style. */
export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const offsetY = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({canceled, translationY, velocityY}) => {
      'worklet';
      const shouldClose =
        !canceled && (translationY > MIN_CLOSE_DISTANCE || velocityY > MIN_CLOSE_VELOCITY);
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
      // Also reset after `onClose`, because a sheet with unsaved input stays open.
      offsetY.set(withDelay(shouldClose ? durationsMs.sheetClose : 0, withTiming(0)));
    },
  });
  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({transform: [{translateY: offsetY.get()}]}));
  return {gesture, dragStyle};
}
