import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {findLatestEntry} from '../../diary/entryQueries';
import {isOverlongFeedTimer} from '../../diary/feedTimer';
import {getSleepStatus} from '../../sleep/sleepStatus';
import type {DiarySnapshot} from '../../sleep/types';
import type {Instant} from '../../time/types';
import type {CareSnapshot, ElapsedTime, ElapsedTimes} from './types';

/** After this long, an unlogged feed or diaper is likelier than none. */
export const MAX_CARE_INTERVAL_MINUTES = 720;

/** Never negative: `now` may be rounded down to the minute, or the clock may have been set back. */
function countMinutesSince(time: Date | Instant, now: Date): number {
  return Math.max(0, differenceInMinutes(now, time));
}

function getTimeSinceEntry(
  {baby, entriesByMonth, now}: DiarySnapshot,
  type: 'feed' | 'diaper',
): ElapsedTime {
  const entry = findLatestEntry(entriesByMonth, baby.id, type);
  if (!entry) {
    return {status: 'unlogged'};
  }
  const minutes = countMinutesSince(entry.startAt, now);
  return {status: minutes > MAX_CARE_INTERVAL_MINUTES ? 'stale' : 'recent', minutes};
}

function getTimeSinceFeed(snapshot: CareSnapshot): ElapsedTime {
  const sinceEntry = getTimeSinceEntry(snapshot, 'feed');
  if (!snapshot.feedTimer || isOverlongFeedTimer(snapshot.feedTimer, snapshot.now)) {
    return sinceEntry;
  }
  const minutes = countMinutesSince(snapshot.feedTimer.startAt, snapshot.now);
  // A timer that was left running yields to a later entry.
  const hasLaterEntry = sinceEntry.status === 'recent' && sinceEntry.minutes < minutes;
  return hasLaterEntry ? sinceEntry : {status: 'running', minutes};
}

function getTimeSinceWaking(snapshot: DiarySnapshot): ElapsedTime {
  const status = getSleepStatus(snapshot);
  switch (status.kind) {
    case 'awake':
      return {status: 'recent', minutes: countMinutesSince(status.wakeTime, snapshot.now)};
    case 'stale':
      return {status: 'stale', minutes: countMinutesSince(status.wakeTime, snapshot.now)};
    case 'asleep':
      return {status: 'running', minutes: countMinutesSince(status.entry.startAt, snapshot.now)};
    case 'needsEndTime':
    case 'unlogged':
      return {status: 'unlogged'};
  }
}

/** Returns the whole minutes since the last feed, waking and diaper. */
export function getElapsedTimes(snapshot: CareSnapshot): ElapsedTimes {
  return {
    feed: getTimeSinceFeed(snapshot),
    sleep: getTimeSinceWaking(snapshot),
    diaper: getTimeSinceEntry(snapshot, 'diaper'),
  };
}
