import type {Units} from '../domain/settings/types';
import {
  convertCelsiusToFahrenheit,
  convertGramsToOunces,
  convertKgToPoundsAndOunces,
  convertMlToFluidOunces,
  convertPoundsToKg,
  GRAMS_PER_KG,
} from '../domain/units/conversion';
import {formatDecimal, formatFixedDecimal, roundDecimal} from '../domain/units/decimal';
import type {UnitName} from '../domain/units/inputScales';
import {i18n} from '.';
import {joinQuantityParts, type QuantityPart} from './formatDuration';

export type UnitFormat = {
  units: Units;
  decimalSeparator: string;
  /** "8.2" or "8,2"; no trailing zeros. */
  formatNumber: (value: number, maxFractionDigits: number) => string;
  getVolumeParts: (ml: number) => QuantityPart[];
  getWeightParts: (kg: number) => QuantityPart[];
  /** "+644 g", "−1.2 kg" or "+1 lb 6.7 oz". */
  getWeightChangeParts: (changeKg: number) => QuantityPart[];
  /** "120 ml", "4.1 oz" or "4.25 oz". */
  formatVolume: (ml: number) => string;
  /** "30 g" or "1.1 oz". */
  formatMass: (grams: number) => string;
  /** "5.55 kg" or "12 lb 3.8 oz". */
  formatWeight: (kg: number) => string;
  /** "38.0 °C" or "100.4 °F". */
  formatTemperature: (celsius: number) => string;
};

/** Returns functions that format stored metric values in `units`. */
export function createUnitFormat(units: Units, decimalSeparator: string): UnitFormat {
  const isMetric = units === 'metric';

  function formatNumber(value: number, maxFractionDigits: number): string {
    return formatDecimal(value, maxFractionDigits, decimalSeparator);
  }

  function createPart(value: number, maxFractionDigits: number, unit: UnitName): QuantityPart {
    return {value: formatNumber(value, maxFractionDigits), unit: i18n.t(`diary.units.${unit}`)};
  }

  function getVolumeParts(ml: number): QuantityPart[] {
    if (isMetric) {
      return [createPart(ml, 0, 'ml')];
    }
    const fluidOunces = convertMlToFluidOunces(ml);
    const isQuarterMultiple = roundDecimal(fluidOunces, 4) % 0.25 === 0;
    return [createPart(fluidOunces, isQuarterMultiple ? 2 : 1, 'oz')];
  }

  function getMassParts(grams: number): QuantityPart[] {
    return [
      isMetric ? createPart(grams, 0, 'g') : createPart(convertGramsToOunces(grams), 1, 'oz'),
    ];
  }

  function getWeightParts(kg: number): QuantityPart[] {
    if (isMetric) {
      return [createPart(kg, 2, 'kg')];
    }
    const {pounds, ounces} = convertKgToPoundsAndOunces(kg);
    return [createPart(pounds, 0, 'lb'), createPart(ounces, 1, 'oz')];
  }

  function getWeightChangeParts(changeKg: number): QuantityPart[] {
    const kg = Math.abs(changeKg);
    const majorUnitKg = isMetric ? 1 : convertPoundsToKg(1);
    const [firstPart, ...otherParts] =
      kg < majorUnitKg ? getMassParts(kg * GRAMS_PER_KG) : getWeightParts(kg);
    return [{...firstPart, value: `${changeKg < 0 ? '−' : '+'}${firstPart.value}`}, ...otherParts];
  }

  function formatTemperature(celsius: number): string {
    const degrees = isMetric ? celsius : convertCelsiusToFahrenheit(celsius);
    const unit = i18n.t(isMetric ? 'diary.units.celsius' : 'diary.units.fahrenheit');
    return joinQuantityParts([{value: formatFixedDecimal(degrees, 1, decimalSeparator), unit}]);
  }

  return {
    units,
    decimalSeparator,
    formatNumber,
    getVolumeParts,
    getWeightParts,
    getWeightChangeParts,
    formatVolume: ml => joinQuantityParts(getVolumeParts(ml)),
    formatMass: grams => joinQuantityParts(getMassParts(grams)),
    formatWeight: kg => joinQuantityParts(getWeightParts(kg)),
    formatTemperature,
  };
}
