import CRC32 from 'crc-32';
import type {EntryDraft} from '../diary/types';
import {roundDecimal} from '../units/decimal';

// Rounding absorbs the floating-point error of a unit conversion.
const FRACTION_DIGITS = 6;

function getMainValue(entry: EntryDraft): string | number {
  switch (entry.type) {
    case 'feed':
      return `${entry.method}-${roundDecimal(entry.amountMl ?? 0, FRACTION_DIGITS)}`;
    case 'pumping':
      return roundDecimal(entry.amountMl ?? 0, FRACTION_DIGITS);
    case 'diaper':
      return entry.kind ?? '';
    case 'solids':
      return CRC32.str(entry.food);
    case 'medicine':
      return CRC32.str(entry.name);
    case 'temperature':
      return roundDecimal(entry.celsius, FRACTION_DIGITS);
    case 'weight':
      return roundDecimal(entry.kg, FRACTION_DIGITS);
    case 'sleep':
    case 'cry':
      return '';
  }
}

/** Two entries of one baby with the same key record the same event, whatever their ids. */
export function getContentKey(entry: EntryDraft): string {
  return `${entry.type}/${entry.startAt}/${getMainValue(entry)}`;
}
