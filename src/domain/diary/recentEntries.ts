import {subDays} from 'date-fns/subDays';
import {normalizeName} from '../text/normalizeName';
import type {Instant} from '../time/types';
import {findLatestEntry, listEntriesInRange} from './entryQueries';
import {findLatestPastEntry} from './futureEntries';
import type {EntriesByMonth, Entry, EntryType, MedicineEntry} from './types';

const SUGGESTION_COUNT = 4;
const SUGGESTION_WINDOW_DAYS = 60;

export type NamedEntryType = 'solids' | 'medicine';

function getEntryName(entry: Entry): string | null {
  if (entry.type === 'solids') {
    return entry.food;
  }
  return entry.type === 'medicine' ? entry.name : null;
}

/** Returns the time from which "ago" is counted: the end of the latest sleep, or else the start. */
export function findLastEventTime(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: EntryType,
  now: Date,
): Instant | null {
  const entry = findLatestPastEntry(entriesByMonth, babyId, type, now);
  return (type === 'sleep' ? entry?.endAt : entry?.startAt) ?? null;
}

export function findLastBottleAmountMl(
  entriesByMonth: EntriesByMonth,
  babyId: string,
): number | null {
  const bottle = findLatestEntry(
    entriesByMonth,
    babyId,
    'feed',
    feed => feed.method === 'bottle' && Boolean(feed.amountMl),
  );
  return bottle?.amountMl ?? null;
}

/** Returns the latest other dose with the same name, ignoring case, that is not after `dose`. */
export function findPreviousDose(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  dose: {id: string | undefined; name: string; startAt: Instant},
): MedicineEntry | null {
  const name = normalizeName(dose.name);
  return findLatestEntry(
    entriesByMonth,
    babyId,
    'medicine',
    entry =>
      entry.id !== dose.id && entry.startAt <= dose.startAt && normalizeName(entry.name) === name,
  );
}

/** Returns distinct foods or medicines, most recently logged first, filled up from `defaultNames`. */
export function listSuggestedNames(
  entriesByMonth: EntriesByMonth,
  babyId: string,
  type: NamedEntryType,
  defaultNames: readonly string[],
  now: Date,
): string[] {
  const windowStart = subDays(now, SUGGESTION_WINDOW_DAYS);
  const names = listEntriesInRange(entriesByMonth, babyId, windowStart, now)
    .filter(entry => entry.type === type)
    .flatMap(entry => getEntryName(entry) ?? [])
    .reverse()
    .concat(defaultNames);
  const normalizedNames = names.map(normalizeName);
  return names
    .filter((name, index) => normalizedNames.indexOf(normalizeName(name)) === index)
    .slice(0, SUGGESTION_COUNT);
}
