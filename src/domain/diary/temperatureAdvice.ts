import {type BirthDates, getCorrectedAgeDays} from '../babies/age';
import {roundDecimal} from '../units/decimal';

/** Sources: the AAP's and the NHS's advice on fever in babies. See docs/diary.md. */
export const TEMPERATURE_THRESHOLDS_CELSIUS = {low: 36, fever: 38, high: 39, veryHigh: 40} as const;

const THREE_MONTHS_DAYS = 92;
const SEVEN_MONTHS_DAYS = 214;

export type TemperatureAdvice =
  | 'low'
  | 'fever'
  | 'feverUpToSixMonths'
  | 'feverUnderThreeMonths'
  | 'highFeverUpToSixMonths'
  | 'veryHighFever';

/** Readings are compared at the displayed precision, so 100.4 °F equals 38.0 °C. */
function roundReading(celsius: number): number {
  return roundDecimal(celsius, 1);
}

export function isFever(celsius: number): boolean {
  return roundReading(celsius) >= TEMPERATURE_THRESHOLDS_CELSIUS.fever;
}

export function isLowTemperature(celsius: number): boolean {
  return roundReading(celsius) < TEMPERATURE_THRESHOLDS_CELSIUS.low;
}

/** Returns the advice for the baby's age at `readingTime`, or null from 36.0 to 37.9 °C. */
export function getTemperatureAdvice(
  celsius: number,
  baby: BirthDates,
  readingTime: Date,
): TemperatureAdvice | null {
  const {high, veryHigh} = TEMPERATURE_THRESHOLDS_CELSIUS;
  const reading = roundReading(celsius);
  if (!isFever(celsius)) {
    return isLowTemperature(celsius) ? 'low' : null;
  }
  // The corrected age is never above the chronological age, so it gives the more cautious advice.
  const ageDays = getCorrectedAgeDays(baby, readingTime);
  if (ageDays < THREE_MONTHS_DAYS) {
    return 'feverUnderThreeMonths';
  }
  if (reading >= veryHigh) {
    return 'veryHighFever';
  }
  if (ageDays < SEVEN_MONTHS_DAYS) {
    return reading >= high ? 'highFeverUpToSixMonths' : 'feverUpToSixMonths';
  }
  return 'fever';
}
