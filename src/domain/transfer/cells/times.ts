import {millisecondsInDay, millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import {isExists} from 'date-fns/isExists';
import {rejectRow} from '../errors';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Returns epoch milliseconds, or throws `RowError`. */
export type ParseTime = (text: string) => number;

type Day = {utcStartMs: number; getLocalTimeMs: (minuteOfDay: number) => number};

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MIN_YEAR = 2000;

const DATE = /(\d{1,4}[./\s-]+(?:\d{1,2}|[a-z]{3,9})[./\s-]+\d{1,4})/;
const CLOCK = /([01]?\d|2[0-3])[:.]([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?/;
const MERIDIEM = /([ap])\.?\s?m\.?/;
const UTC_OFFSET = /(Z|[+-]\d\d:?\d\d)/;
const TIME_PATTERN = new RegExp(
  `^${DATE.source}[.,T\\s]+${CLOCK.source}\\s*(?:${MERIDIEM.source}|${UTC_OFFSET.source})?$`,
  'i',
);

/** Returns the order that `text` proves, or null when it has no date or the order has no effect. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = /^(\d{1,2})[./\s-]+(\d{1,2})[./\s-]/.exec(text);
  if (!match) {
    return null;
  }
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || Math.min(first, second) > MONTH_NAMES.length) {
    return null;
  }
  if (first > MONTH_NAMES.length) {
    return 'dayFirst';
  }
  return second > MONTH_NAMES.length ? 'monthFirst' : 'ambiguous';
}

function parseMonthIndex(text: string): number {
  return text.length <= 2 ? Number(text) - 1 : MONTH_NAMES.indexOf(text.slice(0, 3).toLowerCase());
}

function parseHour(text: string, meridiem: string | undefined): number {
  const hour = Number(text);
  if (!meridiem || hour > 12) {
    return hour;
  }
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function parseOffsetMinutes(text: string): number {
  if (text.length === 1) {
    return 0;
  }
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return text.startsWith('-') ? -minutes : minutes;
}

function isMonthFirst(text: string, fileOrder: DateOrder | null): boolean {
  const order = detectDateOrder(text);
  if (order === 'ambiguous') {
    return (fileOrder ?? rejectRow('ambiguousDate', text)) === 'monthFirst';
  }
  return order === 'monthFirst';
}

function parseDay(text: string, fileOrder: DateOrder | null): Day {
  const [first, second, third] = text.split(/[./\s-]+/);
  let date = {year: first, month: second, day: third};
  if (first.length < 4) {
    date = isMonthFirst(text, fileOrder)
      ? {year: third, month: first, day: second}
      : {year: third, month: second, day: first};
  }
  const year = Number(date.year) + (date.year.length === 2 ? MIN_YEAR : 0);
  const monthIndex = parseMonthIndex(date.month);
  const day = Number(date.day);
  if (year < MIN_YEAR || !isExists(year, monthIndex, day)) {
    rejectRow('unreadableTime', text);
  }

  const localStartMs = new Date(year, monthIndex, day).getTime();
  const hasClockChange =
    new Date(year, monthIndex, day + 1).getTime() - localStartMs !== millisecondsInDay;
  return {
    utcStartMs: Date.UTC(year, monthIndex, day),
    getLocalTimeMs: minuteOfDay =>
      hasClockChange
        ? new Date(year, monthIndex, day, 0, minuteOfDay).getTime()
        : localStartMs + minuteOfDay * millisecondsInMinute,
  };
}

/**
 * A time without an offset is in the current time zone. `fileOrder` resolves a date such as 4/3/17.
 *
 * date-fns' `parse` needs the format in advance, and these files declare none. Days are cached,
 * because each time zone lookup is slow on Hermes.
 */
export function createTimeParser(fileOrder: DateOrder | null): ParseTime {
  const daysByText = new Map<string, Day>();
  return text => {
    const match = TIME_PATTERN.exec(text) ?? rejectRow('unreadableTime', text);
    const [, dateText, hourText, minuteText, seconds = 0, meridiem, offset] = match;
    const day = daysByText.get(dateText) ?? parseDay(dateText, fileOrder);
    daysByText.set(dateText, day);

    const minuteOfDay = parseHour(hourText, meridiem) * 60 + Number(minuteText);
    const minuteStartMs = offset
      ? day.utcStartMs + (minuteOfDay - parseOffsetMinutes(offset)) * millisecondsInMinute
      : day.getLocalTimeMs(minuteOfDay);
    return minuteStartMs + Math.round(Number(seconds) * millisecondsInSecond);
  };
}
