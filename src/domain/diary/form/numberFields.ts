import {secondsInHour} from 'date-fns/constants';
import type {Units} from '../../settings/types';
import {formatDecimal, formatFixedDecimal, parseDecimal, roundDecimal} from '../../units/decimal';
import {type InputScale, inputScales} from '../../units/inputScales';
import {MAX_FEED_TIMER_HOURS} from '../feedTimer';
import {ENTRY_RANGES, type Range} from '../validateEntry';

/** How the user reads and types numbers. */
export type Notation = {units: Units; decimalSeparator: string};

/** `range` is in stored units. */
type NumberField = {range: Range; scale: InputScale; imperialScale?: InputScale};

export type NumberFieldName =
  'volume' | 'mass' | 'temperature' | 'kg' | 'pounds' | 'ounces' | 'leftMinutes' | 'rightMinutes';

export const SIDE_SECONDS_RANGE: Range = {min: 0, max: MAX_FEED_TIMER_HOURS * secondsInHour};

const NUMBER_FIELDS: Record<NumberFieldName, NumberField> = {
  volume: {
    range: ENTRY_RANGES.amountMl,
    scale: inputScales.ml,
    imperialScale: inputScales.fluidOunces,
  },
  mass: {
    range: ENTRY_RANGES.amountG,
    scale: inputScales.grams,
    imperialScale: inputScales.foodOunces,
  },
  temperature: {
    range: ENTRY_RANGES.celsius,
    scale: inputScales.celsius,
    imperialScale: inputScales.fahrenheit,
  },
  kg: {range: ENTRY_RANGES.kg, scale: inputScales.kg},
  pounds: {range: {min: 2, max: 44}, scale: inputScales.pounds},
  ounces: {range: {min: 0, max: 15}, scale: inputScales.ounces},
  leftMinutes: {range: SIDE_SECONDS_RANGE, scale: inputScales.minutes},
  rightMinutes: {range: SIDE_SECONDS_RANGE, scale: inputScales.minutes},
};

export function getFieldScale(name: NumberFieldName, units: Units): InputScale {
  const {scale, imperialScale = scale} = NUMBER_FIELDS[name];
  return units === 'imperial' ? imperialScale : scale;
}

export function formatFieldValue(
  name: NumberFieldName,
  storedValue: number | null,
  {units, decimalSeparator}: Notation,
): string {
  if (storedValue === null) {
    return '';
  }
  const {fromStored, fractionDigits, hasTrailingZeros} = getFieldScale(name, units);
  const formatNumber = hasTrailingZeros ? formatFixedDecimal : formatDecimal;
  return formatNumber(fromStored(storedValue), fractionDigits, decimalSeparator);
}

/** Returns the value in stored units: null for blank text, and NaN for text that is not a number. */
export function parseFieldText(name: NumberFieldName, text: string, units: Units): number | null {
  return text.trim() === '' ? null : getFieldScale(name, units).toStored(parseDecimal(text) ?? NaN);
}

/** Returns the text of the next or previous multiple of the field's step, within its range. */
export function stepFieldText(
  name: NumberFieldName,
  text: string,
  direction: 1 | -1,
  notation: Notation,
): string {
  const {range} = NUMBER_FIELDS[name];
  const {step, fromStored, toStored} = getFieldScale(name, notation.units);
  const countSteps = (value: number): number => roundDecimal(value / step, 6);

  const stepCount = countSteps(parseDecimal(text) ?? 0);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const minStepCount = Math.ceil(countSteps(fromStored(range.min)));
  const maxStepCount = Math.floor(countSteps(fromStored(range.max)));
  const value = Math.min(maxStepCount, Math.max(minStepCount, nextStepCount)) * step;
  return formatFieldValue(name, toStored(value), notation);
}
