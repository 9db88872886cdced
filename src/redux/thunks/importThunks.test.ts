import {buildSampleEntries} from '../../../dev/sampleData/buildSampleEntries';
import {buildHuckleberryCsv} from '../../../test/buildHuckleberryCsv';
import {createTestStore} from '../../../test/createTestStore';
import {BABY_ID} from '../../../test/factories';
import {pickImportSource, prepareImport, saveImport} from './importThunks';

test('writes all months of an import in one transaction, so a kill cannot leave a part', async () => {
  const {store, services} = await createTestStore();
  const entries = buildSampleEntries(BABY_ID, new Date('2025-01-02T12:00'), 4);
  services.filePicker.content = buildHuckleberryCsv(entries);
  const source = await store.dispatch(pickImportSource());
  const preview = await store.dispatch(prepareImport(source!, BABY_ID, {}));
  const setMany = jest.spyOn(services.storage, 'setMany');

  await store.dispatch(saveImport(preview));

  expect(setMany).toHaveBeenCalledWith(
    expect.objectContaining({
      'entries/2024-12': expect.any(String),
      'entries/2025-01': expect.any(String),
    }),
  );
});
