import {BODY_WEIGHT, formatQuantity, parseQuantity, TEMPERATURE, VOLUME} from './quantities';

test.each([
  ['150ml', 150, VOLUME],
  ['3,5 oz', 103.507, VOLUME],
  ['4 fl. oz.', 118.294, VOLUME],
  ['15.62lbs.oz', 7.085, BODY_WEIGHT],
  ['3520 g', 3.52, BODY_WEIGHT],
  ['100.4°F', 38, TEMPERATURE],
  ['37.2 ℃', 37.2, TEMPERATURE],
])('parses %s as %d in metric units', (text, expected, dimension) => {
  expect(parseQuantity(text, dimension)).toBeCloseTo(expected, 3);
});

test.each([
  ['150', 'unitMissing'],
  ['2 cups', 'unreadableValue'],
  ['about 90 ml', 'unreadableValue'],
  ['-90 ml', 'unreadableValue'],
])('rejects the volume "%s" as %s', (text, reason) => {
  expect(() => parseQuantity(text, VOLUME)).toThrow(reason);
});

test.each([
  ['38 °C', 'metric', 38, TEMPERATURE],
  ['100.4 °F', 'imperial', 38, TEMPERATURE],
  ['90 ml', 'imperial', 90, VOLUME],
  ['4 oz', 'metric', 118.29411825, VOLUME],
] as const)('writes %s for a user of %s units', (expected, units, value, dimension) => {
  expect(formatQuantity(value, dimension, units)).toBe(expected);
});
