import {formatPercentile} from './formatPercentile';

test.each([
  [0.2, 'Below 1st'],
  [1, '1st'],
  [12, '12th'],
  [22.4, '22nd'],
  [53, '53rd'],
  [99.7, 'Above 99th'],
])('formats percentile %d as %s', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});
