import {subMinutes} from 'date-fns/subMinutes';
import {buildSnapshot, listPastDates} from '../../../../test/buildSnapshot';
import {buildDiaperEntry, buildFeedEntry, buildSleepEntry} from '../../../../test/factories';
import {computeDiaryTerm} from './diaryTerm';

const noonFeed = buildFeedEntry({startAt: '2027-01-14T12:20'});

/** `count` feeds, `intervalMinutes` apart, of which `noonFeed` is the last. */
function buildRegularFeeds(intervalMinutes: number, count = 60) {
  return Array.from({length: count}, (_, index) =>
    buildFeedEntry({startAt: subMinutes(noonFeed.startAt, index * intervalMinutes).toISOString()}),
  );
}

test.each([
  ['feed', {entries: [noonFeed]}, 180],
  ['sleep', {lastWakeAt: '2027-01-14T12:20'}, 90],
  ['diaper', {entries: [buildDiaperEntry({startAt: '2027-01-14T12:20'})]}, 180],
])(
  'compares one %s record with the typical interval for the age',
  (need, options, usualMinutes) => {
    const {evidence} = computeDiaryTerm(buildSnapshot(options));

    expect(evidence).toEqual([{need, elapsedMinutes: 120, usualMinutes, usualSource: 'age'}]);
  },
);

test("uses the baby's own interval after five intervals", () => {
  const {evidence} = computeDiaryTerm(buildSnapshot({entries: buildRegularFeeds(125, 6)}));

  expect(evidence[0]).toMatchObject({usualMinutes: 125, usualSource: 'baby'});
});

test('does not count the second side of a feed as an interval', () => {
  const entries = listPastDates(6).flatMap(date => [
    buildFeedEntry({startAt: `${date}T12:00`}),
    buildFeedEntry({startAt: `${date}T12:15`}),
  ]);

  const {evidence} = computeDiaryTerm(buildSnapshot({entries: [...entries, noonFeed]}));

  expect(evidence[0]).toMatchObject({usualMinutes: 180, usualSource: 'age'});
});

test('rates two hours since a feed as due only for a baby who feeds that often', () => {
  const frequent = computeDiaryTerm(buildSnapshot({entries: buildRegularFeeds(120)}));
  const infrequent = computeDiaryTerm(buildSnapshot({entries: buildRegularFeeds(240)}));

  expect(frequent.weights.hunger).toBeGreaterThan(10 * infrequent.weights.hunger);
});

test('keeps using the feed history when the first wake time is logged', () => {
  const entries = buildRegularFeeds(120);
  const withoutWakeTime = computeDiaryTerm(buildSnapshot({entries}));

  const withWakeTime = computeDiaryTerm(buildSnapshot({entries, lastWakeAt: '2027-01-14T14:00'}));

  expect(withWakeTime.weights.hunger).toBe(withoutWakeTime.weights.hunger);
});

test('counts a running feed timer as the last feed', () => {
  const snapshot = buildSnapshot({entries: [noonFeed], feedTimerStartAt: '2027-01-14T14:10'});

  expect(computeDiaryTerm(snapshot).evidence[0]).toMatchObject({need: 'feed', elapsedMinutes: 10});
});

test.each([
  ['a stale feed', buildFeedEntry({startAt: '2027-01-13T10:00'})],
  ['a stale diaper', buildDiaperEntry({startAt: '2027-01-13T10:00'})],
  ['a diaper more than three usual intervals ago', buildDiaperEntry({startAt: '2027-01-14T05:00'})],
  ['a stale sleep', buildSleepEntry({startAt: '2027-01-14T01:00', endAt: '2027-01-14T06:00'})],
  ['a running sleep', buildSleepEntry({startAt: '2027-01-14T14:00'})],
  ["a twin's feed", {...noonFeed, babyId: 'twin'}],
])('treats %s like an empty diary', (_name, entry) => {
  const term = computeDiaryTerm(buildSnapshot({entries: [entry]}));

  expect(term).toEqual(computeDiaryTerm(buildSnapshot()));
});
