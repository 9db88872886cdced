import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Runs from 0 to 1 over and over. It stays still on a hidden screen and with reduced motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isVisible && !isMotionReduced) {
      progress.set(0);
      progress.set(withRepeat(withTiming(1, {duration: durationMs, easing: Easing.linear}), -1));
    }
    return () => cancelAnimation(progress);
  }, [durationMs, isMotionReduced, isVisible, progress]);

  return progress;
}
