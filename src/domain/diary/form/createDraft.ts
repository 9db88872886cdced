import {set} from 'date-fns/set';
import type {EditableEntryType} from '../../../constants/routes';
import {getDayStart} from '../../time/calendarDate';
import type {CalendarDate} from '../../time/types';
import {findLatestEntry} from '../entryQueries';
import {findLastBreastSide, getNextSide} from '../feedTimer';
import {findLastBottleAmountMl} from '../recentEntries';
import type {EntriesByMonth, EntryDraft, FeedEntry} from '../types';

export type NewEntryOptions = {
  type: EditableEntryType;
  /** Defaults to today. The entry starts at the current clock time on this date. */
  date?: CalendarDate;
  /** Defaults to the method of the latest feed. */
  method?: FeedEntry['method'];
};

export const INITIAL_CELSIUS = 37;

/** Returns the values with which the editor of a new entry opens. Amounts repeat the latest entry's. */
export function createDraft(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  {type, date, method}: NewEntryOptions,
  now: Date,
): EntryDraft {
  const start = date
    ? set(getDayStart(date), {hours: now.getHours(), minutes: now.getMinutes()})
    : now;
  const base = {startAt: start.toISOString(), endAt: null, note: null};
  switch (type) {
    case 'sleep':
      return {...base, type};
    case 'feed': {
      const feedMethod =
        method ?? findLatestEntry(entriesByMonth, babyId, type)?.method ?? 'breast';
      const isBreast = feedMethod === 'breast';
      return {
        ...base,
        type,
        method: feedMethod,
        side: getNextSide(findLastBreastSide(entriesByMonth, babyId)),
        amountMl: isBreast ? null : findLastBottleAmountMl(entriesByMonth, babyId),
        leftDurationSeconds: null,
        rightDurationSeconds: null,
      };
    }
    case 'diaper':
      return {...base, type, kind: 'wet'};
    case 'solids':
      return {...base, type, food: '', amountG: null, reaction: null};
    case 'temperature':
      return {...base, type, celsius: INITIAL_CELSIUS};
    case 'weight':
      return {...base, type, kg: findLatestEntry(entriesByMonth, babyId, type)?.kg ?? 0};
    case 'medicine':
      return {...base, type, name: '', amount: null};
    case 'pumping': {
      const amountMl = findLatestEntry(entriesByMonth, babyId, type)?.amountMl ?? null;
      return {...base, type, side: 'both', amountMl};
    }
  }
}
