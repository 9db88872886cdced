import {millisecondsInHour} from 'date-fns/constants';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {findLatestEntry} from './entryQueries';
import {getTimerEnd} from './runningSleep';
import type {BreastSide, EntriesByMonth, EntryDraft, FeedTimer, Side} from './types';

export const MAX_FEED_TIMER_HOURS = 3;

export type SideSeconds = Record<BreastSide, number>;

/** The user must set an end time on the feed, or discard it, before the action can succeed. */
export class OverlongFeedTimerError extends Error {
  constructor(babyId: string) {
    super(`The feed timer of baby ${babyId} started more than ${MAX_FEED_TIMER_HOURS} h ago`);
    this.name = 'OverlongFeedTimerError';
  }
}

/** An overlong timer was probably left on, so the current time is not the end of the feed. */
export function isOverlongFeedTimer(timer: FeedTimer, now: Date): boolean {
  return now.getTime() - Date.parse(timer.startAt) > MAX_FEED_TIMER_HOURS * millisecondsInHour;
}

export function createFeedTimer(babyId: string, side: BreastSide, startTime: Date): FeedTimer {
  const startAt = startTime.toISOString();
  return {
    babyId,
    startAt,
    activeSide: side,
    activeSideStartAt: startAt,
    lastSide: side,
    leftDurationSeconds: 0,
    rightDurationSeconds: 0,
  };
}

/** Returns the duration of each side at `time`, including the active side's current run. */
export function getSideSeconds(timer: FeedTimer, time: Date): SideSeconds {
  const seconds = {left: timer.leftDurationSeconds, right: timer.rightDurationSeconds};
  if (timer.activeSide && timer.activeSideStartAt) {
    seconds[timer.activeSide] += Math.max(0, differenceInSeconds(time, timer.activeSideStartAt));
  }
  return seconds;
}

/** Switches to `side`, or pauses when it is null. */
export function setActiveSide(timer: FeedTimer, side: BreastSide | null, now: Date): FeedTimer {
  const {left, right} = getSideSeconds(timer, now);
  return {
    ...timer,
    activeSide: side,
    activeSideStartAt: side && now.toISOString(),
    lastSide: side ?? timer.lastSide,
    leftDurationSeconds: left,
    rightDurationSeconds: right,
  };
}

/** Returns the sides that the timer has run on. */
function getTimedSide(timer: FeedTimer): Side {
  const hasLeft = timer.leftDurationSeconds > 0 || timer.activeSide === 'left';
  const hasRight = timer.rightDurationSeconds > 0 || timer.activeSide === 'right';
  if (hasLeft && hasRight) {
    return 'both';
  }
  return hasRight ? 'right' : 'left';
}

export function toFeedDraft(timer: FeedTimer, endTime: Date): EntryDraft<'feed'> {
  const {left, right} = getSideSeconds(timer, endTime);
  return {
    type: 'feed',
    startAt: timer.startAt,
    endAt: getTimerEnd(timer.startAt, endTime),
    note: null,
    method: 'breast',
    side: getTimedSide(timer),
    lastSide: timer.lastSide,
    amountMl: null,
    leftDurationSeconds: left || null,
    rightDurationSeconds: right || null,
  };
}

/** Returns the side on which the latest breast feed ended, or null when that is unknown. */
export function findLastBreastSide(
  entriesByMonth: EntriesByMonth,
  babyId: string,
): BreastSide | null {
  const feed = findLatestEntry(entriesByMonth, babyId, 'feed', ({method}) => method === 'breast');
  return (feed?.side === 'both' ? feed.lastSide : feed?.side) ?? null;
}

export function getNextSide(lastSide: BreastSide | null): BreastSide {
  return lastSide === 'left' ? 'right' : 'left';
}
