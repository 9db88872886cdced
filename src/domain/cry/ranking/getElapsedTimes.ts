import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isOverlongFeedTimer} from '../../diary/feedTimer';
import {findLatestPastEntry} from '../../diary/futureEntries';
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

function getTimeSinceStart(record: {startAt: Instant} | null, now: Date): ElapsedTime {
  if (!record) {
    return {status: 'unlogged'};
  }
  const minutes = countMinutesSince(record.startAt, now);
  return {status: minutes > MAX_CARE_INTERVAL_MINUTES ? 'stale' : 'recent', minutes};
}

function getTimeSinceDiaper({baby, entriesByMonth, now}: DiarySnapshot): ElapsedTime {
  return getTimeSinceStart(findLatestPastEntry(entriesByMonth, baby.id, 'diaper', now), now);
}

function getTimeSinceFeed({baby, entriesByMonth, feedTimer, now}: CareSnapshot): ElapsedTime {
  const entry = findLatestPastEntry(entriesByMonth, baby.id, 'feed', now);
  // A timer that was left running yields to a later entry.
  if (!feedTimer || (entry && entry.startAt > feedTimer.startAt)) {
    return getTimeSinceStart(entry, now);
  }
  // An overlong timer has no known end, but its start is still the start of the last feed.
  return isOverlongFeedTimer(feedTimer, now)
    ? getTimeSinceStart(feedTimer, now)
    : {status: 'running', minutes: countMinutesSince(feedTimer.startAt, now)};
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
    diaper: getTimeSinceDiaper(snapshot),
  };
}
