import {buildFeedEntry, groupEntriesByMonth, toInstant} from '../../../test/factories';
import {computeChangedMonths} from './entryChanges';

const decemberFeed = buildFeedEntry({startAt: '2026-12-31T10:00'});
const januaryFeed = buildFeedEntry({startAt: '2027-01-10T10:00'});
const entriesByMonth = groupEntriesByMonth([decemberFeed, januaryFeed]);

test('inserts an added entry into its month in start order', () => {
  const earlierFeed = buildFeedEntry({startAt: '2027-01-02T10:00'});

  const changedMonths = computeChangedMonths(entriesByMonth, {added: [earlierFeed]});

  expect(changedMonths).toEqual({'2027-01': [earlierFeed, januaryFeed]});
});

test('stores an entry once when it is added twice', () => {
  const changedMonths = computeChangedMonths(entriesByMonth, {added: [januaryFeed]});

  expect(changedMonths).toEqual({'2027-01': [januaryFeed]});
});

test('moves an updated entry to the month of its new start', () => {
  const movedFeed = {...decemberFeed, startAt: toInstant('2027-01-01T10:00')};

  const changedMonths = computeChangedMonths(entriesByMonth, {updated: [movedFeed]});

  expect(changedMonths).toEqual({'2026-12': [], '2027-01': [movedFeed, januaryFeed]});
});

test('removes a deleted entry', () => {
  const changedMonths = computeChangedMonths(entriesByMonth, {deletedIds: [decemberFeed.id]});

  expect(changedMonths).toEqual({'2026-12': []});
});
