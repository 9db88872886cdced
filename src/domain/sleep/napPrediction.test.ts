import {addMinutes} from 'date-fns/addMinutes';
import {buildSnapshot, listPastDates} from '../../../test/buildSnapshot';
import {buildSleepEntry} from '../../../test/factories';
import type {Entry} from '../diary/types';
import {getUsualSleepMinutes, predictNextNap} from './napPrediction';

/** Two sleeps of an hour around a wake window that starts at `wakeAt`. */
function buildWakeWindow(wakeAt: string, windowMinutes: number) {
  return [-60, windowMinutes].map(startMinute =>
    buildSleepEntry({
      startAt: addMinutes(wakeAt, startMinute).toISOString(),
      endAt: addMinutes(wakeAt, startMinute + 60).toISOString(),
    }),
  );
}

/** One wake window a day at `clockTime`, from yesterday backwards. */
function buildDailyWindows(clockTime: string, windowsMinutes: number[]) {
  return listPastDates(windowsMinutes.length).flatMap((date, index) =>
    buildWakeWindow(`${date}T${clockTime}`, windowsMinutes[index]),
  );
}

/** Returns the predicted minutes after waking today at `clockTime`. */
function predictMinutes(entries: Entry[], clockTime: string) {
  const snapshot = buildSnapshot({entries, now: `2027-01-14T${clockTime}`});
  const prediction = predictNextNap(snapshot, snapshot.now);
  const countMinutes = (time: Date) => (time.getTime() - snapshot.now.getTime()) / 60000;
  return (
    prediction && {
      earliest: countMinutes(prediction.earliestTime),
      likeliest: countMinutes(prediction.time),
      latest: countMinutes(prediction.latestTime),
    }
  );
}

test('makes no prediction from four wake windows', () => {
  expect(predictMinutes(buildDailyWindows('08:00', Array(4).fill(90)), '08:00')).toBeNull();
});

test('predicts from five wake windows', () => {
  expect(predictMinutes(buildDailyWindows('08:00', Array(5).fill(90)), '08:00')?.likeliest).toBe(
    90,
  );
});

test('makes no prediction from wake windows at another time of day', () => {
  expect(predictMinutes(buildDailyWindows('02:00', Array(10).fill(30)), '13:00')).toBeNull();
});

test('follows the wake windows at this time of day', () => {
  const entries = [
    ...buildDailyWindows('06:00', Array(10).fill(40)),
    ...buildDailyWindows('15:00', Array(7).fill(90)),
  ];

  expect(predictMinutes(entries, '15:00')?.likeliest).toBe(90);
});

test('favours recent days', () => {
  const entries = buildDailyWindows('08:00', [...Array(5).fill(90), ...Array(7).fill(50)]);

  expect(predictMinutes(entries, '08:00')?.likeliest).toBe(90);
});

test('moves a short history towards the guideline', () => {
  const entries = buildDailyWindows('08:00', Array(5).fill(150));

  expect(predictMinutes(entries, '08:00')?.likeliest).toBe(143);
});

test('does not apply the daytime guideline to a night waking', () => {
  const entries = buildDailyWindows('02:00', Array(5).fill(25));

  expect(predictMinutes(entries, '02:00')?.likeliest).toBe(25);
});

test('gives an irregular baby a range as wide as its wake windows', () => {
  const entries = buildDailyWindows('08:00', [45, 150, 90, 60, 120]);

  expect(predictMinutes(entries, '08:00')).toEqual({earliest: 45, likeliest: 90, latest: 150});
});

test.each([
  ['brief wakings', 10],
  ['intervals with an unlogged sleep', 400],
])('does not count %s as wake windows', (_name, windowMinutes) => {
  expect(
    predictMinutes(buildDailyWindows('08:00', Array(7).fill(windowMinutes)), '08:00'),
  ).toBeNull();
});

describe('getUsualSleepMinutes', () => {
  const entries = listPastDates(6).flatMap(date => [
    buildSleepEntry({startAt: `${date}T00:00`, endAt: `${date}T05:00`}),
    buildSleepEntry({startAt: `${date}T13:00`, endAt: `${date}T13:45`}),
  ]);

  test.each([
    ['13:20', 45],
    ['00:10', 300],
    ['08:00', null],
  ])('for a sleep that starts at %s, returns %s', (time, expectedMinutes) => {
    const minutes = getUsualSleepMinutes(buildSnapshot({entries}), new Date(`2027-01-14T${time}`));

    expect(minutes).toBe(expectedMinutes);
  });
});
