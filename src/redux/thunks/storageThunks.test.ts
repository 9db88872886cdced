import {createTestStore} from '../../../test/createTestStore';
import {buildFeedEntry} from '../../../test/factories';
import {readStoredData} from '../persistence/readStoredData';
import {settingsChanged} from '../slices/settingsSlice';
import {saveChange, writeState} from './storageThunks';

const change = {added: [buildFeedEntry()], actions: [settingsChanged({units: 'imperial'})]};

beforeEach(() => jest.useFakeTimers());

test('has stored entries and slices when the save resolves', async () => {
  const {store, services} = await createTestStore();

  await store.dispatch(saveChange(change));

  expect(await readStoredData(services.storage)).toMatchObject({
    entriesByMonth: {'2027-01': change.added},
    state: {settings: {units: 'imperial'}},
  });
});

test('leaves the store unchanged when the write fails', async () => {
  const {store, services} = await createTestStore();
  services.storage.isWriteFailing = true;

  await expect(store.dispatch(saveChange(change))).rejects.toThrow('Injected write failure');

  expect(store.getState().diary.entriesByMonth).toEqual({});
  expect(store.getState().settings.units).toBe('metric');
});

test('does not let a queued background write undo a save', async () => {
  const {store, services} = await createTestStore();

  await Promise.all([store.dispatch(saveChange(change)), store.dispatch(writeState())]);

  expect((await readStoredData(services.storage)).state?.settings.units).toBe('imperial');
});

test('writes a plain dispatch in the background', async () => {
  const {store, services} = await createTestStore();

  store.dispatch(settingsChanged({units: 'imperial'}));
  await jest.advanceTimersByTimeAsync(100);

  expect((await readStoredData(services.storage)).state?.settings.units).toBe('imperial');
});
