import {createFakeStorage} from '../../../test/fakes/createFakeStorage';
import versionOne from '../../../test/fixtures/storage/version-1.json';
import {entrySchema} from '../../domain/diary/types';
import {readStoredData} from './readStoredData';

test('opens format version 1 whole', async () => {
  const storage = createFakeStorage();
  Object.entries(versionOne).forEach(([key, value]) =>
    storage.values.set(key, JSON.stringify(value)),
  );

  expect(await readStoredData(storage)).toEqual({
    state: versionOne.state,
    entriesByMonth: {
      '2026-12': versionOne['entries/2026-12'],
      '2027-01': versionOne['entries/2027-01'],
    },
    unreadableMonths: [],
    writableKeysByMonth: {'2026-12': ['entries/2026-12'], '2027-01': ['entries/2027-01']},
  });
});

test("accepts every version 1 entry with today's schema", () => {
  const entries = [...versionOne['entries/2026-12'], ...versionOne['entries/2027-01']];

  expect(entries.map(entry => entrySchema.parse(entry))).toEqual(entries);
});
