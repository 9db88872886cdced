import {createTimeParser} from './times';

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['2017-03-14 19:42', '2017-03-14T19:42'],
  ['2017/03/14 19:42:05', '2017-03-14T19:42:05'],
  ['3/14/17, 7:42\u202FPM', '2017-03-14T19:42'],
  ['3/14/2017 7:42 p.m.', '2017-03-14T19:42'],
  ['3/14/17, 12:15 AM', '2017-03-14T00:15'],
  ['3/14/17, 12:15 PM', '2017-03-14T12:15'],
  ['14/3/17 7:42 pm', '2017-03-14T19:42'],
  ['14. 3. 17 19:42', '2017-03-14T19:42'],
  ['14.03.2017 19.42', '2017-03-14T19:42'],
  ['4 Mar 2017 19:42', '2017-03-04T19:42'],
  ['3/3/17 9:00', '2017-03-03T09:00'],
  ['2017-03-12 09:00', '2017-03-12T13:00Z'],
  ['2017-11-05 09:00', '2017-11-05T14:00Z'],
  ['2024-02-29 09:00', '2024-02-29T09:00'],
  ['2017-03-14T19:42:00.123+05:30', '2017-03-14T14:12:00.123Z'],
  ['2017-03-14T19:42:00-03:30', '2017-03-14T23:12Z'],
  ['2017-03-14T19:42:00Z', '2017-03-14T19:42Z'],
])('parses %s', (text, expected) => {
  expect(new Date(createTimeParser(null)(text))).toEqual(new Date(expected));
});

test.each([
  ['dayFirst', '2017-03-04T16:10'],
  ['monthFirst', '2017-04-03T16:10'],
] as const)('reads 4/3/17 in the order %s', (dateOrder, expected) => {
  expect(new Date(createTimeParser(dateOrder)('4/3/17 4:10 pm'))).toEqual(new Date(expected));
});

test('does not guess the order of day and month', () => {
  expect(() => createTimeParser(null)('4/3/17 4:10 pm')).toThrow('ambiguousDate');
});

test.each([
  '',
  '2017-03-14',
  '2017-02-29 10:00',
  '13/13/17 10:00',
  '2017-03-14 25:00',
  '42808.82',
  '1970-01-01 00:00',
])('rejects "%s"', text => {
  expect(() => createTimeParser('dayFirst')(text)).toThrow('unreadableTime');
});
