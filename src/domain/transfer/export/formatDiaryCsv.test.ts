import {
  buildBaby,
  buildDiaperEntry,
  buildFeedEntry,
  buildSleepEntry,
  buildSolidsEntry,
} from '../../../../test/factories';
import {formatDiaryCsv, getCsvFileName} from './formatDiaryCsv';

beforeEach(() => setTimeZone('Europe/Berlin'));

test('writes a byte order mark, the header and one line per entry', async () => {
  const feed = buildFeedEntry({startAt: '2027-01-14T10:00', amountMl: 90});

  expect(await formatDiaryCsv([feed], 'metric')).toBe(
    '\uFEFFtype,start,end,details,note\r\n' +
      'feed,2027-01-14T10:00:00.000+01:00,,method: bottle; amount: 90 ml,\r\n',
  );
});

test('gives each time the offset that applied to it', async () => {
  const sleep = buildSleepEntry({startAt: '2026-10-24T20:00', endAt: '2026-10-25T06:00'});

  expect(await formatDiaryCsv([sleep], 'metric')).toContain(
    '2026-10-24T20:00:00.000+02:00,2026-10-25T06:00:00.000+01:00',
  );
});

test.each([
  ['a, b', '"a, b"'],
  ['said "ba"', '"said ""ba"""'],
  ['one\ntwo', '"one\ntwo"'],
  ['🍼', '🍼'],
  ['=1+1', `"'=1+1"`],
  ['+5 min', `"'+5 min"`],
  ['-ish\nmore', `"'-ish\nmore"`],
  ['@home', `"'@home"`],
])('writes the note %j as text', async (note, expectedCell) => {
  const csv = await formatDiaryCsv([buildDiaperEntry({note})], 'metric');

  expect(csv).toContain(`kind: wet,${expectedCell}\r\n`);
});

test('quotes details that contain a comma', async () => {
  const csv = await formatDiaryCsv([buildSolidsEntry({food: 'Pear, oats'})], 'metric');

  expect(csv).toContain(',"food: Pear, oats",');
});

test.each([
  ['Zoë', 'hushlet-zoe-2027-01-14.csv'],
  ['../Mila', 'hushlet-mila-2027-01-14.csv'],
  [null, 'hushlet-diary-2027-01-14.csv'],
])('names the file of %s %s', (name, expected) => {
  expect(getCsvFileName(buildBaby({name}), new Date('2027-01-14T00:30'))).toBe(expected);
});
