import {buildSnapshot} from '../../../test/buildSnapshot';
import {buildSleepEntry} from '../../../test/factories';
import {listSleepsToday} from './listSleepsToday';

test('lists the sleeps that reach into today, newest first', () => {
  const eveningNap = buildSleepEntry({startAt: '2027-01-13T17:00', endAt: '2027-01-13T18:00'});
  const nightSleep = buildSleepEntry({startAt: '2027-01-13T22:00', endAt: '2027-01-14T00:20'});
  const runningNap = buildSleepEntry({startAt: '2027-01-14T14:20'});

  const sleeps = listSleepsToday(buildSnapshot({entries: [eveningNap, nightSleep, runningNap]}));

  expect(sleeps).toEqual([runningNap, nightSleep]);
});

test('omits a sleep that needs an end time', () => {
  const entries = [buildSleepEntry({startAt: '2027-01-13T20:00'})];

  expect(listSleepsToday(buildSnapshot({entries}))).toEqual([]);
});
