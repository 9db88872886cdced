import {
  buildBaby,
  buildDiaperEntry,
  buildFeedEntry,
  buildSleepEntry,
  buildTemperatureEntry,
  DEFAULT_NOW,
  groupEntriesByMonth,
} from '../../../test/factories';
import type {Entry} from '../diary/types';
import {buildDiaryContext} from './diaryContext';

function buildContext(entries: Entry[], baby = buildBaby()) {
  return buildDiaryContext(groupEntriesByMonth(entries), baby, new Date(DEFAULT_NOW));
}

test('lists sleep hours oldest first, with null for an unlogged day', () => {
  const sleep = buildSleepEntry({startAt: '2027-01-12T22:00', endAt: '2027-01-13T06:20'});

  expect(buildContext([sleep]).summary.sleepHoursPerDay).toEqual([
    null,
    null,
    null,
    null,
    2,
    6.3,
    null,
  ]);
});

test('counts feeds and diapers over the 7 days that end today', () => {
  const {summary} = buildContext([
    buildFeedEntry({startAt: '2027-01-07T23:59'}),
    buildFeedEntry({startAt: '2027-01-08T00:00'}),
    buildFeedEntry({startAt: '2027-01-14T09:00'}),
    buildDiaperEntry({startAt: '2027-01-10T09:00'}),
  ]);

  expect(summary).toMatchObject({feedCount: 2, diaperCount: 1});
});

test("leaves out another baby's entries", () => {
  expect(buildContext([buildFeedEntry({babyId: 'twin'})]).summary.feedCount).toBe(0);
});

test('takes the latest temperature, rounded to one decimal', () => {
  const {summary} = buildContext([
    buildTemperatureEntry({startAt: '2027-01-12T09:00', celsius: 36.8}),
    buildTemperatureEntry({startAt: '2027-01-13T09:00', celsius: 38.2778}),
  ]);

  expect(summary.lastTempC).toBe(38.3);
});

test('leaves out a temperature from before the 7 days', () => {
  const reading = buildTemperatureEntry({startAt: '2027-01-07T23:00'});

  expect(buildContext([reading]).summary.lastTempC).toBeNull();
});

test('uses the corrected age of a preterm baby', () => {
  const baby = buildBaby({birthDate: '2026-11-02', dueDate: '2026-12-14'});

  expect(buildContext([], baby).ageWeeks).toBe(4);
});
