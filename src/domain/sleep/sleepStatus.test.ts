import {buildSnapshot} from '../../../test/buildSnapshot';
import {buildSleepEntry} from '../../../test/factories';
import {getSleepStatus, hasSleepAfter} from './sleepStatus';

const nap = buildSleepEntry({startAt: '2027-01-14T12:00', endAt: '2027-01-14T13:30'});
const runningNap = buildSleepEntry({startAt: '2027-01-14T14:00'});

test('is unlogged without a sleep or a wake time', () => {
  expect(getSleepStatus(buildSnapshot())).toEqual({kind: 'unlogged'});
});

test("ignores a twin's sleep", () => {
  const snapshot = buildSnapshot({entries: [{...runningNap, babyId: 'twin'}]});

  expect(getSleepStatus(snapshot)).toEqual({kind: 'unlogged'});
});

test.each([
  ['11:00', '13:30'],
  ['14:10', '14:10'],
])('with a wake time at %s and a sleep until 13:30, counts from %s', (loggedTime, expectedTime) => {
  const snapshot = buildSnapshot({entries: [nap], lastWakeAt: `2027-01-14T${loggedTime}`});

  expect(getSleepStatus(snapshot)).toEqual({
    kind: 'awake',
    wakeTime: new Date(`2027-01-14T${expectedTime}`),
  });
});

test('skips a sleep in the future', () => {
  const futureNap = buildSleepEntry({startAt: '2027-01-15T09:00', endAt: '2027-01-15T10:00'});

  const status = getSleepStatus(buildSnapshot({entries: [nap, futureNap]}));

  expect(status).toEqual({kind: 'awake', wakeTime: new Date('2027-01-14T13:30')});
});

test('skips a wake time in the future', () => {
  const status = getSleepStatus(buildSnapshot({entries: [nap], lastWakeAt: '2027-01-15T07:00'}));

  expect(status).toEqual({kind: 'awake', wakeTime: new Date('2027-01-14T13:30')});
});

test('counts from the latest end of overlapping sleeps', () => {
  const innerNap = buildSleepEntry({startAt: '2027-01-14T12:30', endAt: '2027-01-14T13:00'});

  const status = getSleepStatus(buildSnapshot({entries: [nap, innerNap]}));

  expect(status).toEqual({kind: 'awake', wakeTime: new Date('2027-01-14T13:30')});
});

test.each([
  ['19:30', 'awake'],
  ['19:31', 'stale'],
])('at %s, a wake time whose window closed at 15:30 is %s', (time, expectedKind) => {
  const snapshot = buildSnapshot({entries: [nap], now: `2027-01-14T${time}`});

  expect(getSleepStatus(snapshot).kind).toBe(expectedKind);
});

test.each([
  ['04:00', 'asleep'],
  ['04:01', 'needsEndTime'],
])('at %s, a sleep that has run since 14:00 is %s', (time, expectedKind) => {
  const snapshot = buildSnapshot({entries: [nap, runningNap], now: `2027-01-15T${time}`});

  expect(getSleepStatus(snapshot)).toEqual({kind: expectedKind, entry: runningNap});
});

test.each([
  ['before the end of a sleep', nap, '13:29', true],
  ['at the end of a sleep', nap, '13:30', false],
  ['before a running sleep', runningNap, '13:59', true],
  ['during a running sleep', runningNap, '14:10', false],
])('hasSleepAfter judges a time %s', (_name, entry, time, expectedResult) => {
  const snapshot = buildSnapshot({entries: [entry]});

  expect(hasSleepAfter(snapshot, new Date(`2027-01-14T${time}`))).toBe(expectedResult);
});
