import {
  BABY_ID,
  buildDiaperEntry,
  buildFeedEntry,
  buildSleepEntry,
  DEFAULT_NOW,
  groupEntriesByMonth,
} from '../../../test/factories';
import {computeDaySummary, computePeriodSummary, computeWeekSummary} from './summaries';
import {DIAPER_KINDS, type Entry} from './types';

function summarizeDay(entries: Entry[], date: string, now = DEFAULT_NOW) {
  return computeDaySummary(groupEntriesByMonth(entries), BABY_ID, date, new Date(now));
}

function summarizeWeek(entries: Entry[], endDate = '2027-01-14') {
  return computeWeekSummary(groupEntriesByMonth(entries), BABY_ID, endDate, new Date(DEFAULT_NOW));
}

afterEach(() => setTimeZone('UTC'));

describe.each([
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('splits a sleep at local midnight', () => {
    const entries = [buildSleepEntry({startAt: '2027-01-09T22:00', endAt: '2027-01-10T00:20'})];

    expect(summarizeDay(entries, '2027-01-09').sleepMinutes).toBe(120);
    expect(summarizeDay(entries, '2027-01-10').sleepMinutes).toBe(20);
  });

  test('counts a sleep that started in the previous month', () => {
    const entries = [buildSleepEntry({startAt: '2026-12-31T19:00', endAt: '2027-01-01T06:00'})];

    expect(summarizeDay(entries, '2027-01-01').sleepMinutes).toBe(360);
  });

  test('counts a feed across midnight on its first day, in the day and in the week', () => {
    const entries = [
      buildFeedEntry({startAt: '2027-01-11T23:50', endAt: '2027-01-12T00:10', amountMl: 90}),
    ];

    expect(summarizeDay(entries, '2027-01-11').feedVolumeMl).toBe(90);
    expect(summarizeDay(entries, '2027-01-12').feedVolumeMl).toBe(0);
    expect(summarizeWeek(entries).days.map(day => day.feedVolumeMl)).toEqual([
      0, 0, 0, 90, 0, 0, 0,
    ]);
  });

  test('counts an entry at exactly midnight on the new day', () => {
    const {days} = summarizeWeek([buildDiaperEntry({startAt: '2027-01-14T00:00'})]);

    expect(days.map(day => day.diaperCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });
});

test('counts the extra hour of the night when Berlin leaves summer time', () => {
  setTimeZone('Europe/Berlin');
  const sleep = buildSleepEntry({startAt: '2026-10-24T20:00', endAt: '2026-10-25T06:00'});

  expect(summarizeWeek([sleep], '2026-10-25').totals.sleepMinutes).toBe(11 * 60);
});

test('keeps feeds on their days around the 23-hour day in New York', () => {
  setTimeZone('America/New_York');
  const feeds = [
    buildFeedEntry({startAt: '2026-03-08T00:10', amountMl: 300}),
    buildFeedEntry({startAt: '2026-03-08T23:50', amountMl: 300}),
    buildFeedEntry({startAt: '2026-03-09T00:10', amountMl: 350}),
    buildFeedEntry({startAt: '2026-03-09T23:50', amountMl: 350}),
  ];

  const {days} = summarizeWeek(feeds, '2026-03-10');

  expect(days.map(day => day.feedVolumeMl)).toEqual([0, 0, 0, 0, 600, 700, 0]);
});

test('starts the other days at midnight when Santiago skips it on the last day', () => {
  setTimeZone('America/Santiago');

  const {days} = summarizeWeek([buildFeedEntry({startAt: '2026-09-05T00:30'})], '2026-09-06');

  expect(days.map(day => day.feedCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

test('counts an evening feed in New York on its local date', () => {
  setTimeZone('America/New_York');
  const feed = buildFeedEntry({startAt: '2026-07-24T21:50'});

  expect(summarizeDay([feed], '2026-07-24').feedCount).toBe(1);
});

test('measures a sleep from London to New York in elapsed time', () => {
  setTimeZone('America/New_York');
  const sleep = buildSleepEntry({startAt: '2027-01-12T15:00+00:00', endAt: '2027-01-12T12:00'});

  expect(summarizeDay([sleep], '2027-01-12').sleepMinutes).toBe(120);
});

test('counts overlapping sleeps once', () => {
  const sleeps = [
    buildSleepEntry({startAt: '2027-01-14T09:00', endAt: '2027-01-14T11:00'}),
    buildSleepEntry({startAt: '2027-01-14T09:30', endAt: '2027-01-14T10:00'}),
    buildSleepEntry({startAt: '2027-01-14T10:30', endAt: '2027-01-14T11:30'}),
  ];

  expect(summarizeDay(sleeps, '2027-01-14').sleepMinutes).toBe(150);
});

test.each([
  ['2027-01-14T14:00', 840],
  ['2027-01-14T14:01', 0],
])('at %s, a sleep running since midnight counts %i min', (now, expectedMinutes) => {
  const sleep = buildSleepEntry({startAt: '2027-01-14T00:00'});

  expect(summarizeDay([sleep], '2027-01-14', now).sleepMinutes).toBe(expectedMinutes);
});

test('counts a mixed diaper as wet and dirty, and a dry one as neither', () => {
  const diapers = DIAPER_KINDS.map(kind => buildDiaperEntry({kind}));

  expect(summarizeDay(diapers, '2027-01-14')).toMatchObject({
    diaperCount: 4,
    wetDiaperCount: 2,
    dirtyDiaperCount: 2,
  });
});

test("ignores another baby's entries", () => {
  expect(summarizeDay([buildFeedEntry({babyId: 'twin'})], '2027-01-14').feedCount).toBe(0);
});

test('averages only the logged days before today', () => {
  const feeds = [
    buildFeedEntry({startAt: '2027-01-10T08:00', amountMl: 300}),
    buildFeedEntry({startAt: '2027-01-10T18:00', amountMl: 300}),
    buildFeedEntry({startAt: '2027-01-12T08:00', amountMl: 500}),
    buildFeedEntry({startAt: '2027-01-14T08:00', amountMl: 90}),
  ];

  expect(summarizeWeek(feeds).averages).toMatchObject({feedVolumeMl: 550, sleepMinutes: null});
});

test('includes a day with only wet diapers in the dirty average', () => {
  const diapers = [
    buildDiaperEntry({startAt: '2027-01-12T08:00', kind: 'wet'}),
    buildDiaperEntry({startAt: '2027-01-13T08:00', kind: 'dirty'}),
  ];

  expect(summarizeWeek(diapers).averages.dirtyDiaperCount).toBe(0.5);
});

test('lists any number of days up to the end date', () => {
  const {days} = computePeriodSummary({}, BABY_ID, '2027-01-14', 30, new Date(DEFAULT_NOW));

  expect([days.length, days[0].date, days[29].date]).toEqual([30, '2026-12-16', '2027-01-14']);
});
