import {buildSnapshot} from '../../../../test/buildSnapshot';
import {buildDiaperEntry, buildFeedEntry, buildSleepEntry} from '../../../../test/factories';
import {getElapsedTimes} from './getElapsedTimes';

test('reports nothing for an empty diary', () => {
  expect(getElapsedTimes(buildSnapshot())).toEqual({
    feed: {status: 'unlogged'},
    sleep: {status: 'unlogged'},
    diaper: {status: 'unlogged'},
  });
});

test('counts from the start of the last feed', () => {
  const entries = [buildFeedEntry({startAt: '2027-01-14T14:00', endAt: '2027-01-14T14:25'})];

  const {feed} = getElapsedTimes(buildSnapshot({entries, now: '2027-01-14T14:40'}));

  expect(feed).toEqual({status: 'recent', minutes: 40});
});

test('counts from a running feed timer', () => {
  const entries = [buildFeedEntry({startAt: '2027-01-14T11:00'})];

  const {feed} = getElapsedTimes(buildSnapshot({entries, feedTimerStartAt: '2027-01-14T14:12'}));

  expect(feed).toEqual({status: 'running', minutes: 8});
});

test('prefers a later feed to a timer that was left running', () => {
  const entries = [buildFeedEntry({startAt: '2027-01-14T14:00'})];

  const {feed} = getElapsedTimes(buildSnapshot({entries, feedTimerStartAt: '2027-01-14T12:00'}));

  expect(feed).toEqual({status: 'recent', minutes: 20});
});

test('counts from the start of a feed timer that needs an end time', () => {
  const entries = [buildFeedEntry({startAt: '2027-01-14T06:00'})];

  const {feed} = getElapsedTimes(buildSnapshot({entries, feedTimerStartAt: '2027-01-14T09:20'}));

  expect(feed).toEqual({status: 'recent', minutes: 300});
});

test('counts the time awake from a logged wake time', () => {
  const {sleep} = getElapsedTimes(buildSnapshot({lastWakeAt: '2027-01-14T13:35'}));

  expect(sleep).toEqual({status: 'recent', minutes: 45});
});

test('reports the length of a running sleep', () => {
  const entries = [buildSleepEntry({startAt: '2027-01-14T13:56'})];

  expect(getElapsedTimes(buildSnapshot({entries})).sleep).toEqual({status: 'running', minutes: 24});
});

test("marks yesterday's diaper as stale", () => {
  const entries = [buildDiaperEntry({startAt: '2027-01-13T14:20'})];

  expect(getElapsedTimes(buildSnapshot({entries})).diaper).toEqual({
    status: 'stale',
    minutes: 1440,
  });
});

test('skips an entry in the future', () => {
  const entries = [
    buildFeedEntry({startAt: '2027-01-14T13:20'}),
    buildFeedEntry({startAt: '2027-01-15T09:00'}),
  ];

  expect(getElapsedTimes(buildSnapshot({entries})).feed).toEqual({status: 'recent', minutes: 60});
});

test('is never negative after a small clock correction', () => {
  const entries = [buildDiaperEntry({startAt: '2027-01-14T14:23'})];

  expect(getElapsedTimes(buildSnapshot({entries})).diaper).toEqual({status: 'recent', minutes: 0});
});
