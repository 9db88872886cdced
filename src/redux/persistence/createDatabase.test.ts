import {buildFeedEntry, groupEntriesByMonth} from '../../../test/factories';
import {createFakeStorage, type FakeStorage} from '../../../test/fakes/createFakeStorage';
import type {Entry} from '../../domain/diary/types';
import {createDatabase} from './createDatabase';
import {readStoredData} from './readStoredData';

async function loadDatabase(values: Record<string, string> = {}) {
  const storage = createFakeStorage();
  await storage.setMany(values);
  const database = createDatabase(storage);
  return {storage, database, storedData: await database.load()};
}

test('refuses to write before a load has succeeded', async () => {
  const storage = createFakeStorage();

  await expect(createDatabase(storage).runExclusive(writer => writer.write({}))).rejects.toThrow(
    'before load()',
  );
});

test('writes one key per month with the format version', async () => {
  const {storage, database} = await loadDatabase();
  const months = groupEntriesByMonth([
    buildFeedEntry({startAt: '2026-12-31T10:00'}),
    buildFeedEntry(),
  ]);

  await database.runExclusive(writer => writer.write({months}));

  expect(await storage.getAllKeys()).toEqual([
    'formatVersion',
    'entries/2026-12',
    'entries/2027-01',
  ]);
});

test.each(['[{"id": "entry-1", "ty', '{}', '[null]'])(
  'lists a month with the content %s as unreadable',
  async json => {
    const {storedData} = await loadDatabase({'entries/2026-12': json, 'entries/2027-01': '[]'});

    expect(storedData).toMatchObject({
      unreadableMonths: ['2026-12'],
      entriesByMonth: {'2027-01': []},
    });
  },
);

describe('an unreadable month', () => {
  const earlierFeed = buildFeedEntry({startAt: '2027-01-02T10:00'});
  const laterFeed = buildFeedEntry({startAt: '2027-01-14T10:00'});

  async function loadAndWriteMonth(storage: FakeStorage, entries: Entry[]) {
    const database = createDatabase(storage);
    await database.load();
    await database.runExclusive(writer => writer.write({months: {'2027-01': entries}}));
  }

  async function writeToUnreadableMonth(entries: Entry[]) {
    const storage = createFakeStorage();
    storage.values.set('entries/2027-01', '[{');
    await loadAndWriteMonth(storage, entries);
    return storage;
  }

  async function readMonth(storage: FakeStorage) {
    return (await readStoredData(storage)).entriesByMonth['2027-01'];
  }

  test('is never overwritten', async () => {
    const storage = await writeToUnreadableMonth([laterFeed]);

    expect(storage.values.get('entries/2027-01')).toBe('[{');
  });

  test('stores new entries', async () => {
    const storage = await writeToUnreadableMonth([laterFeed]);

    expect(await readMonth(storage)).toEqual([laterFeed]);
  });

  test('keeps a second unreadable segment', async () => {
    const storage = await writeToUnreadableMonth([earlierFeed]);
    storage.values.set('entries/2027-01/1', '[');

    await loadAndWriteMonth(storage, [laterFeed]);

    expect(storage.values.get('entries/2027-01/1')).toBe('[');
  });

  test('is merged with the new entries once it is readable', async () => {
    const storage = await writeToUnreadableMonth([laterFeed]);

    storage.values.set('entries/2027-01', JSON.stringify([earlierFeed]));

    expect(await readMonth(storage)).toEqual([earlierFeed, laterFeed]);
  });

  test('keeps the newer version of an entry that is in two segments', async () => {
    const editedFeed = {...earlierFeed, amountMl: 120, updatedAt: laterFeed.updatedAt};
    const storage = await writeToUnreadableMonth([editedFeed]);

    storage.values.set('entries/2027-01', JSON.stringify([earlierFeed]));

    expect(await readMonth(storage)).toEqual([editedFeed]);
  });

  test('does not restore an entry that was deleted after a merge', async () => {
    const storage = await writeToUnreadableMonth([laterFeed]);
    storage.values.set('entries/2027-01', JSON.stringify([earlierFeed]));

    await loadAndWriteMonth(storage, [earlierFeed]);

    expect(await readMonth(storage)).toEqual([earlierFeed]);
  });
});

test('starts a task only after the previous one has settled', async () => {
  const {database} = await loadDatabase();
  const events: string[] = [];

  await Promise.allSettled([
    database.runExclusive(async writer => {
      await writer.write({});
      events.push('first ended');
      throw new Error('Injected failure');
    }),
    database.runExclusive(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

test('refuses a month that Android could not read back', async () => {
  const {database} = await loadDatabase();
  const months = {'2027-01': Array(10_000).fill(buildFeedEntry())};

  await expect(database.runExclusive(writer => writer.write({months}))).rejects.toThrow('exceeds');
});
