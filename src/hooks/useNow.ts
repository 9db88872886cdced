import {millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppSelector} from './useStore';

const INTERVALS_MS = {second: millisecondsInSecond, minute: millisecondsInMinute};

/**
 * Returns the current time, updated at each full second or minute while the screen is visible.
 * It is also updated by every save, so it is never earlier than a time that was just stored.
 */
export function useNow(precision: keyof typeof INTERVALS_MS = 'minute'): Date {
  const isVisible = useIsScreenVisible();
  const timedRecords = useAppSelector(
    state => [state.diary.entriesByMonth, state.babies, state.feedTimers],
    shallowEqual,
  );
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const intervalMs = INTERVALS_MS[precision];
    const timeout = setTimeout(
      () => setTickCount(tickCount + 1),
      intervalMs - (Date.now() % intervalMs),
    );
    return () => clearTimeout(timeout);
  }, [isVisible, precision, tickCount]);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- The dependencies only invalidate the time.
  return useMemo(() => new Date(), [isVisible, tickCount, timedRecords]);
}
