import {mean, pairs, range, sum} from 'd3-array';
import {daysInWeek, millisecondsInMinute} from 'date-fns/constants';
import {toCalendarDate} from '../time/calendarDate';
import type {CalendarDate} from '../time/types';
import {listEntriesInRange, startBisector} from './entryQueries';
import {
  clipSleepIntervals,
  type Interval,
  mergeSleepIntervals,
  type SleepInterval,
} from './sleepIntervals';
import type {EntriesByMonth, Entry} from './types';
import {MAX_SLEEP_MS} from './validateEntry';

export type Totals = {
  sleepMinutes: number;
  feedCount: number;
  feedVolumeMl: number;
  diaperCount: number;
  /** A mixed diaper counts as both wet and dirty. */
  wetDiaperCount: number;
  dirtyDiaperCount: number;
};

/** `startMs` and `endMs` are the local midnights around `date`. */
export type DaySummary = Totals &
  Interval & {
    date: CalendarDate;
    /** The entries that start on `date`, oldest first. */
    entries: Entry[];
    sleepIntervals: SleepInterval[];
  };

export type PeriodSummary = {
  /** Oldest first. */
  days: DaySummary[];
  totals: Totals;
  /** Per day, without today and days with nothing of that type. Null when no day remains. */
  averages: Record<keyof Totals, number | null>;
};

function computeDayTotals(entries: Entry[], sleepIntervals: Interval[]): Totals {
  const feeds = entries.filter(entry => entry.type === 'feed');
  const diapers = entries.filter(entry => entry.type === 'diaper');
  return {
    sleepMinutes: sum(sleepIntervals, ({startMs, endMs}) => endMs - startMs) / millisecondsInMinute,
    feedCount: feeds.length,
    feedVolumeMl: sum(feeds, feed => feed.amountMl),
    diaperCount: diapers.length,
    wetDiaperCount: diapers.filter(({kind}) => kind === 'wet' || kind === 'mixed').length,
    dirtyDiaperCount: diapers.filter(({kind}) => kind === 'dirty' || kind === 'mixed').length,
  };
}

function listDaySummaries(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  endDate: CalendarDate,
  dayCount: number,
  now: Date,
): DaySummary[] {
  const [year, month, dayOfMonth] = endDate.split('-').map(Number);
  // The constructor carries an out-of-range day into the adjacent month.
  const midnights = range(dayCount + 1).map(
    index => new Date(year, month - 1, dayOfMonth - dayCount + 1 + index),
  );
  // A sleep that reaches into the first day starts at most MAX_SLEEP_MS before it.
  const rangeStart = new Date(midnights[0].getTime() - MAX_SLEEP_MS);
  const rangeEntries = listEntriesInRange(entriesByMonth, babyId, rangeStart, midnights[dayCount]);
  const rangeSleepIntervals = mergeSleepIntervals(rangeEntries, now);
  const midnightIndexes = midnights.map(midnight =>
    startBisector.left(rangeEntries, midnight.toISOString()),
  );

  return pairs(midnights).map(([start, end], index) => {
    const bounds = {startMs: start.getTime(), endMs: end.getTime()};
    const entries = rangeEntries.slice(midnightIndexes[index], midnightIndexes[index + 1]);
    const sleepIntervals = clipSleepIntervals(rangeSleepIntervals, bounds);
    const totals = computeDayTotals(entries, sleepIntervals);
    return {date: toCalendarDate(start), entries, sleepIntervals, ...bounds, ...totals};
  });
}

function computeAverages(days: DaySummary[], now: Date): PeriodSummary['averages'] {
  const pastDays = days.filter(day => day.endMs <= now.getTime());

  function computeAverage(name: keyof Totals, loggedName = name): number | null {
    const loggedDays = pastDays.filter(day => day[loggedName] > 0);
    return mean(loggedDays, day => day[name]) ?? null;
  }

  return {
    sleepMinutes: computeAverage('sleepMinutes'),
    feedCount: computeAverage('feedCount'),
    feedVolumeMl: computeAverage('feedVolumeMl'),
    diaperCount: computeAverage('diaperCount'),
    wetDiaperCount: computeAverage('wetDiaperCount', 'diaperCount'),
    dirtyDiaperCount: computeAverage('dirtyDiaperCount', 'diaperCount'),
  };
}

/** Summarizes the `dayCount` local days that end on `endDate`. */
export function computePeriodSummary(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  endDate: CalendarDate,
  dayCount: number,
  now: Date,
): PeriodSummary {
  const days = listDaySummaries(entriesByMonth, babyId, endDate, dayCount, now);
  const totals = {
    sleepMinutes: sum(days, day => day.sleepMinutes),
    feedCount: sum(days, day => day.feedCount),
    feedVolumeMl: sum(days, day => day.feedVolumeMl),
    diaperCount: sum(days, day => day.diaperCount),
    wetDiaperCount: sum(days, day => day.wetDiaperCount),
    dirtyDiaperCount: sum(days, day => day.dirtyDiaperCount),
  };
  return {days, totals, averages: computeAverages(days, now)};
}

export function computeWeekSummary(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  endDate: CalendarDate,
  now: Date,
): PeriodSummary {
  return computePeriodSummary(entriesByMonth, babyId, endDate, daysInWeek, now);
}

export function computeDaySummary(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  date: CalendarDate,
  now: Date,
): DaySummary {
  return listDaySummaries(entriesByMonth, babyId, date, 1, now)[0];
}
