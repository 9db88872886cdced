import {secondsInMinute} from 'date-fns/constants';
import {
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  convertFluidOuncesToMl,
  convertGramsToOunces,
  convertMlToFluidOunces,
  convertOuncesToGrams,
} from './conversion';

export type UnitName = 'ml' | 'oz' | 'g' | 'kg' | 'lb' | 'min' | 'celsius' | 'fahrenheit';

/** The unit in which a number is typed, and its relation to the stored value. */
export type InputScale = {
  unit: UnitName;
  step: number;
  fractionDigits: number;
  hasTrailingZeros: boolean;
  toStored: (typedValue: number) => number;
  fromStored: (storedValue: number) => number;
};

const defaults: Omit<InputScale, 'unit'> = {
  step: 1,
  fractionDigits: 1,
  hasTrailingZeros: false,
  toStored: value => value,
  fromStored: value => value,
};

export const inputScales = {
  ml: {...defaults, unit: 'ml', step: 10},
  fluidOunces: {
    ...defaults,
    unit: 'oz',
    step: 0.5,
    fractionDigits: 2,
    toStored: convertFluidOuncesToMl,
    fromStored: convertMlToFluidOunces,
  },
  grams: {...defaults, unit: 'g', step: 5},
  foodOunces: {
    ...defaults,
    unit: 'oz',
    step: 0.5,
    toStored: convertOuncesToGrams,
    fromStored: convertGramsToOunces,
  },
  kg: {...defaults, unit: 'kg', step: 0.05, fractionDigits: 3},
  // An imperial weight has two fields, which are converted together.
  pounds: {...defaults, unit: 'lb'},
  ounces: {...defaults, unit: 'oz'},
  celsius: {...defaults, unit: 'celsius', step: 0.1, hasTrailingZeros: true},
  fahrenheit: {
    ...defaults,
    unit: 'fahrenheit',
    step: 0.1,
    hasTrailingZeros: true,
    toStored: convertFahrenheitToCelsius,
    fromStored: convertCelsiusToFahrenheit,
  },
  minutes: {
    ...defaults,
    unit: 'min',
    toStored: minutes => Math.round(minutes * secondsInMinute),
    fromStored: seconds => seconds / secondsInMinute,
  },
} satisfies Record<string, InputScale>;
