import {convertFluidOuncesToMl, convertPoundsToKg} from '../domain/units/conversion';
import {joinQuantityParts} from './formatDuration';
import {createUnitFormat} from './formatUnits';

const metric = createUnitFormat('metric', '.');
const imperial = createUnitFormat('imperial', '.');

test('shows 1.1 oz plus 2.2 oz as 3.3 oz', () => {
  const totalMl = convertFluidOuncesToMl(1.1) + convertFluidOuncesToMl(2.2);

  expect(imperial.formatVolume(totalMl)).toBe('3.3 oz');
});

test('does not round a quarter ounce', () => {
  expect(imperial.formatVolume(convertFluidOuncesToMl(4.25))).toBe('4.25 oz');
});

test.each([
  [37.6, '37.6 °C', '99.7 °F'],
  [38, '38.0 °C', '100.4 °F'],
])('shows %d °C as %s or %s', (celsius, expectedMetric, expectedImperial) => {
  expect(metric.formatTemperature(celsius)).toBe(expectedMetric);
  expect(imperial.formatTemperature(celsius)).toBe(expectedImperial);
});

test('carries ounces that round to 16 into the pounds', () => {
  expect(imperial.formatWeight(convertPoundsToKg(7, 15.97))).toBe('8 lb 0 oz');
});

test.each([
  ['metric', 0.644, '+644 g'],
  ['metric', -1.2, '−1.2 kg'],
  ['imperial', 0.2, '+7.1 oz'],
  ['imperial', 0.644, '+1 lb 6.7 oz'],
] as const)('in %s units, shows a change of %d kg as %s', (units, changeKg, expected) => {
  const parts = createUnitFormat(units, '.').getWeightChangeParts(changeKg);

  expect(joinQuantityParts(parts)).toBe(expected);
});

test("uses the device's decimal comma", () => {
  expect(createUnitFormat('metric', ',').formatWeight(4.25)).toBe('4,25 kg');
});
