import {millisecondsInHour} from 'date-fns/constants';
import type {EntryDraft} from './types';

export type Range = {min: number; max: number};

export const ENTRY_RANGES = {
  amountMl: {min: 0, max: 500},
  amountG: {min: 0, max: 1000},
  celsius: {min: 34, max: 43},
  kg: {min: 1, max: 20},
} as const satisfies Record<string, Range>;

export const MAX_SLEEP_HOURS = 14;
export const MAX_SLEEP_MS = MAX_SLEEP_HOURS * millisecondsInHour;
export const MAX_NOTE_LENGTH = 2000;

/** Absorbs the floating-point error of a unit conversion, as in 109.4 °F to 43 °C. */
const RANGE_TOLERANCE = 1e-9;

export type EntryError =
  | 'startInFuture'
  | 'endInFuture'
  | 'endNotAfterStart'
  | 'sleepTooLong'
  | 'amountMlOutOfRange'
  | 'amountGOutOfRange'
  | 'celsiusOutOfRange'
  | 'kgOutOfRange'
  | 'foodMissing'
  | 'nameMissing'
  | 'noteTooLong';

/** A null `value` is an omitted optional amount. NaN is out of range. */
export function isInRange(value: number | null, {min, max}: Range): boolean {
  return value === null || (value >= min - RANGE_TOLERANCE && value <= max + RANGE_TOLERANCE);
}

function findTimeError({type, startAt, endAt}: EntryDraft, nowMs: number): EntryError | null {
  const startMs = Date.parse(startAt);
  const endMs = endAt === null ? nowMs : Date.parse(endAt);
  if (endAt !== null && endMs <= startMs) {
    return 'endNotAfterStart';
  }
  if (startMs > nowMs) {
    return 'startInFuture';
  }
  if (endMs > nowMs) {
    return 'endInFuture';
  }
  return type === 'sleep' && endMs - startMs > MAX_SLEEP_MS ? 'sleepTooLong' : null;
}

function findDetailError(entry: EntryDraft): EntryError | null {
  switch (entry.type) {
    case 'feed':
    case 'pumping':
      return isInRange(entry.amountMl, ENTRY_RANGES.amountMl) ? null : 'amountMlOutOfRange';
    case 'solids':
      if (entry.food.trim() === '') {
        return 'foodMissing';
      }
      return isInRange(entry.amountG, ENTRY_RANGES.amountG) ? null : 'amountGOutOfRange';
    case 'temperature':
      return isInRange(entry.celsius, ENTRY_RANGES.celsius) ? null : 'celsiusOutOfRange';
    case 'weight':
      return isInRange(entry.kg, ENTRY_RANGES.kg) ? null : 'kgOutOfRange';
    case 'medicine':
      return entry.name.trim() === '' ? 'nameMissing' : null;
    default:
      return null;
  }
}

/** The rules for every entry, typed or imported. Returns an empty array for a valid entry. */
export function validateEntry(entry: EntryDraft, now: Date): EntryError[] {
  const errors: (EntryError | null)[] = [
    findTimeError(entry, now.getTime()),
    findDetailError(entry),
    entry.note !== null && entry.note.length > MAX_NOTE_LENGTH ? 'noteTooLong' : null,
  ];
  return errors.filter(error => error !== null);
}
