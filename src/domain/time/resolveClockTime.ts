import {addDays} from 'date-fns/addDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {isSameDay} from 'date-fns/isSameDay';
import {subDays} from 'date-fns/subDays';

/** A time less far ahead is probably a mistake, which validation reports. */
const MIN_HOURS_AHEAD_FOR_YESTERDAY = 6;

/** Moves a time that is much later today to yesterday: 23:50, picked at 00:15, is 25 minutes ago. */
export function resolvePastClockTime(picked: Date, now: Date): Date {
  const isMuchLaterToday =
    isSameDay(picked, now) && differenceInHours(picked, now) >= MIN_HOURS_AHEAD_FOR_YESTERDAY;
  return isMuchLaterToday ? subDays(picked, 1) : picked;
}

/**
 * Moves an end that precedes `start` on the same date to the next day, if that is in the past and
 * within `maxDurationMs`: 06:00 after a start at 22:00 is the next morning.
 */
export function resolveEndClockTime(
  picked: Date,
  start: Date,
  maxDurationMs: number,
  now: Date,
): Date {
  const nextDayTime = addDays(picked, 1);
  const isNextDay =
    picked < start &&
    isSameDay(picked, start) &&
    nextDayTime <= now &&
    nextDayTime.getTime() - start.getTime() <= maxDurationMs;
  return isNextDay ? nextDayTime : resolvePastClockTime(picked, now);
}
