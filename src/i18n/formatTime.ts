import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {getDayStart} from '../domain/time/calendarDate';
import type {CalendarDate, Instant} from '../domain/time/types';
import {i18n} from '.';

export type Time = Date | Instant | number;

/** "14:20" or "2:20 pm". */
export function formatClockTime(time: Time, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** "12 Jan", or "12 Dec 2026" in another year. */
export function formatShortDate(time: Time, now: Date): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or the short date. */
export function formatRelativeDay(time: Time, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) {
    return i18n.t('common.time.today');
  }
  if (dayCount === 1) {
    return i18n.t('common.time.yesterday');
  }
  return formatShortDate(time, now);
}

/** "2 November 2026". */
export function formatCalendarDate(date: CalendarDate): string {
  return format(getDayStart(date), 'd MMMM yyyy');
}
