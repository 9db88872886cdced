import {useRef} from 'react';
import {useQuickLog} from '../diary/useQuickLog';

const DOUBLE_TAP_MS = 500;

/** Start and stop replace each other on screen, so a double tap must not trigger both. */
export function useSleepToggle(): {startSleep: () => void; stopSleep: () => void} {
  const {startSleep, stopSleep} = useQuickLog();
  const isThrottledRef = useRef(false);

  function runThrottled(action: () => Promise<void>): void {
    if (isThrottledRef.current) {
      return;
    }
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_MS);
    action();
  }

  return {startSleep: () => runThrottled(startSleep), stopSleep: () => runThrottled(stopSleep)};
}
