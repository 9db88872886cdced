import {stepFieldText} from './numberFields';

test.each([
  ['volume', 'metric', '90', 1, '100'],
  ['volume', 'metric', '95', -1, '90'],
  ['volume', 'metric', '', -1, '0'],
  ['volume', 'imperial', '4,06', 1, '4,5'],
  ['volume', 'imperial', '16,5', 1, '16,5'],
  ['temperature', 'metric', '37.9', 1, '38,0'],
  ['temperature', 'imperial', '109,4', 1, '109,4'],
  ['kg', 'metric', '5,55', -1, '5,5'],
] as const)(
  'steps %s in %s from "%s" by %i to "%s"',
  (name, units, text, direction, expectedText) => {
    expect(stepFieldText(name, text, direction, {units, decimalSeparator: ','})).toBe(expectedText);
  },
);
