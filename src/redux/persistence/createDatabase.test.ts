import {buildFeedEntry, groupEntriesByMonth} from '../../../test/factories';
import {createFakeStorage} from '../../../test/fakes/createFakeStorage';
import {UnreadableMonthError} from '../../domain/storage/errors';
import {createDatabase} from './createDatabase';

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

test('never overwrites an unreadable month', async () => {
  const {storage, database} = await loadDatabase({'entries/2026-12': '[{'});

  const write = database.runExclusive(writer => writer.write({months: {'2026-12': []}}));

  await expect(write).rejects.toThrow(UnreadableMonthError);
  expect(storage.values.get('entries/2026-12')).toBe('[{');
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
