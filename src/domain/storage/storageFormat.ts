import type {Entry, MonthKey} from '../diary/types';

/** Raise it, and add a migration, when a stored record changes shape. See docs/data-and-privacy.md. */
export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const STATE_KEY = 'state';
const MONTH_KEY_PREFIX = 'entries/';

/** A month has one segment, and gets another whenever all of its segments are unreadable. */
export function toMonthStorageKey(monthKey: MonthKey, segmentIndex = 0): string {
  const suffix = segmentIndex > 0 ? `/${segmentIndex}` : '';
  return `${MONTH_KEY_PREFIX}${monthKey}${suffix}`;
}

export function isMonthStorageKey(storageKey: string): boolean {
  return storageKey.startsWith(MONTH_KEY_PREFIX);
}

export function toMonthKey(storageKey: string): MonthKey {
  return storageKey.split('/')[1];
}

/** Checks the identifying fields only: validating with `entrySchema` makes a launch six times slower. */
function hasEntryShape(value: Partial<Entry> | null): value is Entry {
  return (
    typeof value?.id === 'string' &&
    typeof value.type === 'string' &&
    typeof value.startAt === 'string'
  );
}

export function parseMonth(json: string | null): Entry[] {
  const value: unknown = JSON.parse(json ?? 'null');
  if (!Array.isArray(value) || !value.every(hasEntryShape)) {
    throw new Error('Expected the stored month to be an array of entries');
  }
  return value;
}
