import {buildFeedEntry, buildSleepEntry} from '../../../../test/factories';
import {mergeEntries} from './mergeEntries';

const olderFeed = buildFeedEntry({amountMl: 90, updatedAt: '2027-01-14T10:00:00.000Z'});
const newerFeed = {...olderFeed, amountMl: 120, updatedAt: '2027-01-14T11:00:00.000Z'};

test("takes the backup's version when it is newer", () => {
  expect(mergeEntries([olderFeed], [newerFeed])).toMatchObject({added: [], updated: [newerFeed]});
});

test("keeps the phone's version when it is newer", () => {
  expect(mergeEntries([newerFeed], [olderFeed])).toMatchObject({added: [], updated: []});
});

test('does not add an entry that the phone has under another id', () => {
  const importedFeed = {...olderFeed, id: 'imported'};

  expect(mergeEntries([importedFeed], [olderFeed])).toMatchObject({added: [], unchangedCount: 1});
});

test('omits a running sleep when the baby already has one', () => {
  const backupSleep = buildSleepEntry({startAt: '2027-01-13T20:00'});

  expect(mergeEntries([buildSleepEntry()], [backupSleep])).toMatchObject({
    added: [],
    omittedSleepCount: 1,
  });
});

test("restores a running sleep beside a twin's", () => {
  const twinSleep = buildSleepEntry({babyId: 'twin'});

  expect(mergeEntries([buildSleepEntry()], [twinSleep]).added).toEqual([twinSleep]);
});
