const ML_PER_US_FLUID_OUNCE = 29.5735295625;
const GRAMS_PER_OUNCE = 28.349523125;
export const GRAMS_PER_KG = 1000;
const OUNCES_PER_POUND = 16;

export function convertFluidOuncesToMl(fluidOunces: number): number {
  return fluidOunces * ML_PER_US_FLUID_OUNCE;
}

export function convertMlToFluidOunces(ml: number): number {
  return ml / ML_PER_US_FLUID_OUNCE;
}

export function convertOuncesToGrams(ounces: number): number {
  return ounces * GRAMS_PER_OUNCE;
}

export function convertGramsToOunces(grams: number): number {
  return grams / GRAMS_PER_OUNCE;
}

export function convertPoundsToKg(pounds: number, ounces = 0): number {
  return convertOuncesToGrams(pounds * OUNCES_PER_POUND + ounces) / GRAMS_PER_KG;
}

/** Rounds to 0.1 oz before splitting, so `ounces` is never displayed as 16. */
export function convertKgToPoundsAndOunces(kg: number): {pounds: number; ounces: number} {
  const totalTenths = Math.round(convertGramsToOunces(kg * GRAMS_PER_KG) * 10);
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  return {
    pounds: Math.floor(totalTenths / tenthsPerPound),
    ounces: (totalTenths % tenthsPerPound) / 10,
  };
}

export function convertFahrenheitToCelsius(fahrenheit: number): number {
  return ((fahrenheit - 32) * 5) / 9;
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}
