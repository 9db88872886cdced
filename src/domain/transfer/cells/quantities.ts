import type {Units} from '../../settings/types';
import {
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  convertFluidOuncesToMl,
  convertGramsToOunces,
  convertMlToFluidOunces,
  convertOuncesToGrams,
  convertPoundsToKg,
  GRAMS_PER_KG,
} from '../../units/conversion';
import {parseDecimal, roundDecimal} from '../../units/decimal';
import {rejectRow} from '../errors';
import {normalizeKeyword} from './keywords';

type Convert = (value: number) => number;

export type Dimension = {
  symbols: Record<Units, string>;
  toImperial: Convert;
  /** The accepted spellings of each unit, as normalized keywords. */
  units: {spellings: string[]; toMetric: Convert}[];
};

export const VOLUME: Dimension = {
  symbols: {metric: 'ml', imperial: 'oz'},
  toImperial: convertMlToFluidOunces,
  units: [
    {spellings: ['ml'], toMetric: ml => ml},
    {spellings: ['oz', 'floz'], toMetric: convertFluidOuncesToMl},
  ],
};

export const FOOD_MASS: Dimension = {
  symbols: {metric: 'g', imperial: 'oz'},
  toImperial: convertGramsToOunces,
  units: [
    {spellings: ['g'], toMetric: grams => grams},
    {spellings: ['oz'], toMetric: convertOuncesToGrams},
  ],
};

export const BODY_WEIGHT: Dimension = {
  symbols: {metric: 'kg', imperial: 'lb'},
  toImperial: kg => kg / convertPoundsToKg(1),
  units: [
    {spellings: ['kg'], toMetric: kg => kg},
    {spellings: ['g'], toMetric: grams => grams / GRAMS_PER_KG},
    // Huckleberry's "lbs.oz" means decimal pounds.
    {spellings: ['lb', 'lbs', 'lbsoz'], toMetric: convertPoundsToKg},
  ],
};

export const TEMPERATURE: Dimension = {
  symbols: {metric: '°C', imperial: '°F'},
  toImperial: convertCelsiusToFahrenheit,
  units: [
    {spellings: ['c'], toMetric: celsius => celsius},
    {spellings: ['f'], toMetric: convertFahrenheitToCelsius},
  ],
};

const TYPED_FRACTION_DIGITS = 5;
const MAX_FRACTION_DIGITS = 10;

/** Returns the metric value of "150ml" or "3,5 oz". `defaultUnit` applies to a bare number. */
export function parseQuantity(text: string, dimension: Dimension, defaultUnit = ''): number {
  const match = /^([\d.,]+) ?(\D*)$/.exec(text) ?? rejectRow('unreadableValue', text);
  const spelling = normalizeKeyword(match[2]) || defaultUnit || rejectRow('unitMissing', text);
  const unit = dimension.units.find(({spellings}) => spellings.includes(spelling));
  const value = parseDecimal(match[1]);
  return unit && value !== null ? unit.toMetric(value) : rejectRow('unreadableValue', text);
}

export function parseOptionalQuantity(
  text: string,
  dimension: Dimension,
  defaultUnit?: string,
): number | null {
  return text ? parseQuantity(text, dimension, defaultUnit) : null;
}

function isRoundNumber(value: number): boolean {
  return roundDecimal(value, TYPED_FRACTION_DIGITS) === roundDecimal(value, MAX_FRACTION_DIGITS);
}

/** Uses `preferredUnits`, unless the value was typed in the other units: 4 oz is not 118.294… ml. */
export function formatQuantity(value: number, dimension: Dimension, preferredUnits: Units): string {
  const imperialValue = dimension.toImperial(value);
  const isImperial =
    (preferredUnits === 'imperial' || !isRoundNumber(value)) && isRoundNumber(imperialValue);
  return isImperial
    ? `${roundDecimal(imperialValue, MAX_FRACTION_DIGITS)} ${dimension.symbols.imperial}`
    : `${roundDecimal(value, MAX_FRACTION_DIGITS)} ${dimension.symbols.metric}`;
}
