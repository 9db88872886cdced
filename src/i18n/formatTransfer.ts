import {extent} from 'd3-array';
import {format} from 'date-fns/format';
import type {Entry} from '../domain/diary/types';
import {i18n} from '.';

/** "1 entry" or "1,250 entries". */
export function formatEntryCount(count: number): string {
  return i18n.t('transfer.entryCount', {count});
}

/** "2 Mar 2026 to 14 Mar 2026", or one date when all entries start on it. */
export function formatEntryDateRange(entries: Entry[]): string {
  const [first, last] = extent(entries, entry => entry.startAt).map(startAt =>
    startAt ? format(startAt, 'd MMM yyyy') : '',
  );
  return first === last ? first : i18n.t('transfer.dateRange', {first, last});
}
