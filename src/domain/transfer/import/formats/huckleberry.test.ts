import {HUCKLEBERRY_HEADER} from '../../../../../test/buildHuckleberryCsv';
import {toInstant} from '../../../../../test/factories';
import {previewFiles, previewLines, readFixture} from '../../../../../test/transferFixtures';

const sampleFile = readFixture('import/huckleberry/export.csv');

afterEach(() => setTimeZone('UTC'));

test('counts the entries of the sample by type', async () => {
  const {entryCounts} = await previewFiles([sampleFile]);

  expect(entryCounts).toMatchObject({
    sleep: 2,
    feed: 6,
    diaper: 4,
    solids: 1,
    temperature: 1,
    weight: 2,
    pumping: 1,
  });
});

test.each([
  ['19:05', {method: 'bottle', amountMl: 150, note: 'Sample note, with a comma · Formula'}],
  ['18:02', {celsius: 37.2}],
  ['17:15', {food: 'Pear, oat cereal', reaction: 'LOVED'}],
  ['16:48', {kind: 'mixed', note: 'Both, pee:medium poo:small · yellow · Diaper rash'}],
  ['16:10', {amountMl: expect.closeTo(103.51)}],
  ['14:00', {type: 'pumping', side: 'both', amountMl: 120}],
  ['13:11', {side: 'both', leftDurationSeconds: 660, rightDurationSeconds: 480}],
  ['12:55', {kind: 'dirty'}],
  ['11:30', {kg: expect.closeTo(7.085, 3)}],
  ['10:20', {side: 'left', leftDurationSeconds: 780, rightDurationSeconds: null}],
  ['10:05', {kind: 'dry', note: null}],
  ['03:40', {method: 'bottle', amountMl: null}],
])('reads the sample row at %s', async (clockTime, expected) => {
  const {entries} = await previewFiles([sampleFile]);

  const startAt = toInstant(`2017-03-14T${clockTime}`);
  expect(entries.find(entry => entry.startAt === startAt)).toMatchObject(expected);
});

test.each([
  ['Meds,2017-03-14 09:00,,,0.5ml,Vitamin D,,', {name: 'Vitamin D', amount: '0.5ml'}],
  ['Feed,2017-03-14 09:00,2017-03-14 09:00,00:00,00:00R,Breast,,', {type: 'feed', endAt: null}],
  ['Diaper,2017-03-14 09:00,,,,,,', {type: 'diaper', kind: null}],
  ['feed,2017-03-14 09:00,,,Breast,,,', {method: 'breast', side: null}],
  ['Feed,2017-03-14 09:00,,,120 ml,Bottle,,', {amountMl: 120}],
])('imports %s', async (line, expected) => {
  const {entries} = await previewLines(HUCKLEBERRY_HEADER, line);

  expect(entries).toMatchObject([expected]);
});

test.each([
  [
    'a Duration that is a minute short',
    '2026-10-01 01:00,2026-10-01 02:00,00:59',
    '2026-10-01T07:00Z',
  ],
  ['a sleep in the repeated hour', '2026-11-01 01:50,2026-11-01 01:20,00:30', '2026-11-01T07:20Z'],
  ['a sleep with only a duration', '2026-10-01 01:00,,1h 5m', '2026-10-01T07:05Z'],
])('finds the end of %s', async (_case, cells, expectedEnd) => {
  setTimeZone('America/Chicago');

  const {entries} = await previewLines(HUCKLEBERRY_HEADER, `Sleep,${cells}`);

  expect(entries[0].endAt).toBe(toInstant(expectedEnd));
});

test.each([
  ['unsupportedType', 'Potty,2017-03-14 09:00,,,,,Pee,'],
  ['unfinishedSleep', 'Sleep,2017-03-14 09:00,,,,,,'],
  ['sleepTooLong', 'Sleep,2017-03-14 09:00,2017-03-15 09:00,24:00,,,,'],
  ['endNotAfterStart', 'Sleep,2017-03-14 09:00,2017-03-14 06:00,,,,,'],
  ['startInFuture', 'Diaper,2030-03-14 09:00,,,,,Pee,'],
  ['amountMlOutOfRange', 'Feed,2017-03-14 09:00,,,Formula,Bottle,120oz,'],
  ['unitMissing', 'Feed,2017-03-14 09:00,,,Formula,Bottle,4,'],
  ['unreadableValue', 'Feed,2017-03-14 09:00,,,8 minutes,Breast,,'],
  ['weightMissing', 'Growth,2017-03-14 09:00,,,,64cm,,'],
])('skips a row with the reason %s', async (reason, line) => {
  const preview = await previewLines(HUCKLEBERRY_HEADER, line);

  expect(preview).toMatchObject({entries: [], skippedRows: [{rowNumber: 2, reason}]});
});
