import {secondsInMinute} from 'date-fns/constants';
import {MAX_FEED_TIMER_HOURS} from '../domain/diary/feedTimer';
import {SIDE_SECONDS_RANGE} from '../domain/diary/form/numberFields';
import type {EntryFormError} from '../domain/diary/form/parseEntryForm';
import {
  ENTRY_RANGES,
  MAX_NOTE_LENGTH,
  MAX_SLEEP_HOURS,
  type Range,
} from '../domain/diary/validateEntry';
import {i18n} from '.';
import type {UnitFormat} from './formatUnits';

function formatRangeError({min, max}: Range, formatValue: (value: number) => string): string {
  return i18n.t('diary.errors.outOfRange', {min: formatValue(min), max: formatValue(max)});
}

/** Ranges are given in the user's units. `startTime` is the entry's formatted start. */
export function formatEntryError(
  error: EntryFormError,
  unitFormat: UnitFormat,
  startTime: string,
): string {
  switch (error) {
    case 'amountMlOutOfRange':
      return formatRangeError(ENTRY_RANGES.amountMl, unitFormat.formatVolume);
    case 'amountGOutOfRange':
      return formatRangeError(ENTRY_RANGES.amountG, unitFormat.formatMass);
    case 'celsiusOutOfRange':
      return formatRangeError(ENTRY_RANGES.celsius, unitFormat.formatTemperature);
    case 'kgOutOfRange':
      return formatRangeError(ENTRY_RANGES.kg, unitFormat.formatWeight);
    case 'leftMinutesOutOfRange':
    case 'rightMinutesOutOfRange':
      return formatRangeError(SIDE_SECONDS_RANGE, seconds => String(seconds / secondsInMinute));
    case 'feedTooLong':
      return i18n.t('diary.errors.feedTooLong', {hours: MAX_FEED_TIMER_HOURS});
    default:
      return i18n.t(`diary.errors.${error}`, {
        start: startTime,
        hours: MAX_SLEEP_HOURS,
        maxLength: MAX_NOTE_LENGTH,
      });
  }
}
