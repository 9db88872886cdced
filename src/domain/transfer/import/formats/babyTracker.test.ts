import {previewFiles, previewLines, readFixture} from '../../../../../test/transferFixtures';

beforeEach(() => setTimeZone('UTC'));

const NIGHT_SLEEP = {
  type: 'sleep',
  startAt: '2017-03-14T19:42:00.000Z',
  endAt: '2017-03-15T05:10:00.000Z',
};

function previewSample(name: string) {
  return previewFiles([readFixture(`import/baby-tracker-${name}.csv`)]);
}

test.each([
  ['month-first/Sample_sleep', [NIGHT_SLEEP, {note: 'Sample note'}]],
  ['24-hour/Sample_sleep', [NIGHT_SLEEP, {note: null}]],
  ['day-first/Sample_sleep', [{startAt: '2017-03-04T14:20:00.000Z'}, NIGHT_SLEEP]],
  ['month-first/Sample_diaper', [{kind: 'mixed'}, {kind: 'dirty'}, {kind: 'dry'}, {kind: 'wet'}]],
  ['month-first/Sample_nursing', [{side: 'both', leftDurationSeconds: 660}, {side: 'right'}]],
  ['day-first/Sample_nursing', [{rightDurationSeconds: 540}, {endAt: '2017-03-14T13:30:00.000Z'}]],
  ['month-first/Sample_formula', [{method: 'bottle', amountMl: 150}, {amountMl: 95}]],
  ['24-hour/Sample_expressed', [{amountMl: expect.closeTo(103.51)}]],
  ['month-first/Sample_growth', [{kg: expect.closeTo(7.085)}, {kg: expect.closeTo(6.917)}]],
  ['month-first/pump', [{type: 'pumping', side: 'both', amountMl: 120}]],
])('reads %s', async (name, expected) => {
  expect((await previewSample(name)).entries).toMatchObject(expected);
});

test.each([
  ['month-first/Sample_sleep', 2, 'unfinishedSleep'],
  ['day-first/Sample_sleep', 4, 'unfinishedSleep'],
  ['month-first/Sample_other_activity', 2, 'unsupportedType'],
])('in %s, skips row %d as %s', async (name, rowNumber, reason) => {
  expect((await previewSample(name)).skippedRows).toMatchObject([{rowNumber, reason}]);
});

test('reads the older sleep file, whose header has a blank title', async () => {
  const {entries} = await previewLines(
    'Name,Time, , Duration,Note',
    'Sample,14. 3. 17 19:42,9 hrs 28 min,Calm',
  );

  expect(entries).toMatchObject([{...NIGHT_SLEEP, note: 'Calm'}]);
});

test('does not take the amount of a supplement for a bottle', async () => {
  const preview = await previewLines(
    'Baby,Time,Supplement,Amount,Note',
    'Sample,3/14/17 9:00,Iron,1 ml,',
  );

  expect(preview.skippedRows).toMatchObject([{reason: 'unsupportedType'}]);
});
