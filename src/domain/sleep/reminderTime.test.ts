import {buildSnapshot} from '../../../test/buildSnapshot';
import {getReminderTime} from './reminderTime';

afterEach(() => setTimeZone('UTC'));

test.each([
  ['13:00', '13:50'],
  ['20:09', '20:59'],
  ['20:10', null],
  ['05:09', null],
  ['05:10', '06:00'],
])('after waking at %s local time, the reminder time is %s', (wakeTime, expectedTime) => {
  setTimeZone('America/New_York');
  const now = `2027-01-14T${wakeTime}`;

  const time = getReminderTime(buildSnapshot({lastWakeAt: now, now}));

  expect(time).toEqual(expectedTime && new Date(`2027-01-14T${expectedTime}`));
});

test('returns null once the reminder time has come', () => {
  const snapshot = buildSnapshot({lastWakeAt: '2027-01-14T13:00', now: '2027-01-14T13:50'});

  expect(getReminderTime(snapshot)).toBeNull();
});
