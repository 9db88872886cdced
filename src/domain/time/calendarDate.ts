import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {CalendarDate, Instant} from './types';

/** Returns the date of `time` in the current time zone. */
export function toCalendarDate(time: Date | Instant | number): CalendarDate {
  return formatISO(time, {representation: 'date'});
}

/** Returns the local midnight that starts `date`. */
export function getDayStart(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(getDayStart(date), dayCount));
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(getDayStart(endDate), getDayStart(startDate));
}
