import {minutesInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import type {MonthKey} from '../domain/diary/types';
import {i18n} from '.';
import {formatDuration} from './formatDuration';
import {formatRelativeDay, formatShortDate, type Time} from './formatTime';

export type PeriodHeading = {title: string; detail?: string};

/** "Today" and "Thu 14 Jan", or "Monday" and "11 Jan". */
export function getDayHeading(day: Date, now: Date): PeriodHeading {
  const date = formatShortDate(day, now);
  return differenceInCalendarDays(now, day) <= 1
    ? {title: formatRelativeDay(day, now), detail: `${format(day, 'EEE')} ${date}`}
    : {title: format(day, 'EEEE'), detail: date};
}

/** "Last 7 days" and "8–14 Jan", or "28 Dec – 3 Jan". */
export function getWeekHeading(lastDay: Date, now: Date): PeriodHeading {
  const firstDay = subDays(lastDay, 6);
  const rangeStart = format(firstDay, isSameMonth(firstDay, lastDay) ? 'd–' : 'd MMM – ');
  const range = rangeStart + formatShortDate(lastDay, now);
  return isSameDay(lastDay, now)
    ? {title: i18n.t('diary.dates.lastSevenDays'), detail: range}
    : {title: range};
}

/** "December 2026". */
export function formatMonth(monthKey: MonthKey): string {
  return format(parseISO(monthKey), 'MMMM yyyy');
}

/** "1 h 5 min", and whole days from 48 hours. */
export function formatElapsedMinutes(minutes: number): string {
  const dayCount = Math.floor(minutes / minutesInDay);
  return dayCount < 2 ? formatDuration(minutes) : i18n.t('diary.elapsed.days', {dayCount});
}

/** "Just now", "1 h 5 min ago" or "3 days ago". */
export function formatTimeAgo(time: Time, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  return minutes < 1
    ? i18n.t('diary.elapsed.justNow')
    : i18n.t('diary.elapsed.duration', {duration: formatElapsedMinutes(minutes)});
}
