import {
  BABY_ID,
  buildDiaperEntry,
  buildFeedEntry,
  groupEntriesByMonth,
} from '../../../test/factories';
import {findLatestEntry, listEntriesInRange} from './entryQueries';

const decemberFeed = buildFeedEntry({startAt: '2026-12-31T10:00'});
const januaryDiaper = buildDiaperEntry({startAt: '2027-01-01T10:00'});
const twinFeed = buildFeedEntry({startAt: '2027-01-01T11:00', babyId: 'twin'});
const entriesByMonth = groupEntriesByMonth([twinFeed, januaryDiaper, decemberFeed]);

test("lists one baby's entries across a month boundary", () => {
  const entries = listEntriesInRange(
    entriesByMonth,
    BABY_ID,
    new Date('2026-12-30'),
    new Date('2027-01-02'),
  );

  expect(entries).toEqual([decemberFeed, januaryDiaper]);
});

test('treats the range as half-open', () => {
  const start = new Date(decemberFeed.startAt);
  const end = new Date(januaryDiaper.startAt);

  expect(listEntriesInRange(entriesByMonth, BABY_ID, start, end)).toEqual([decemberFeed]);
});

test("finds the baby's latest entry of a type in an earlier month", () => {
  expect(findLatestEntry(entriesByMonth, BABY_ID, 'feed')).toEqual(decemberFeed);
});

test('returns null when no entry has the type', () => {
  expect(findLatestEntry(entriesByMonth, BABY_ID, 'sleep')).toBeNull();
});
