import {createTestStore, launchStore} from '../../../test/createTestStore';
import {
  BABY_ID,
  buildBaby,
  buildDiaperEntry,
  buildFeedEntry,
  DEFAULT_NOW,
} from '../../../test/factories';
import {createPremiumServices} from '../../../test/fakes/createPremiumServices';
import type {CryFeedback} from '../../domain/cry/types';
import {readStoredData} from '../persistence/readStoredData';
import {settingsChanged} from '../slices/settingsSlice';
import {deleteAllData, removeBaby} from './deletionThunks';
import {saveChange} from './storageThunks';

const twin = buildBaby({id: 'twin', name: 'Noah'});

beforeEach(() => jest.useFakeTimers({now: new Date(DEFAULT_NOW)}));

test('stores nothing from saves that are in flight around a deletion', async () => {
  const {store, services} = await createTestStore({entries: [buildFeedEntry()]});

  store.dispatch(settingsChanged({napReminder: true}));
  await Promise.allSettled([
    store.dispatch(saveChange({added: [buildFeedEntry()]})),
    store.dispatch(deleteAllData()),
    store.dispatch(saveChange({added: [buildDiaperEntry()]})),
  ]);
  await jest.advanceTimersByTimeAsync(1000);

  const {diary, babies, settings} = (await launchStore(services)).getState();
  expect([diary.entriesByMonth, babies, settings.napReminder]).toEqual([{}, [], false]);
});

test('keeps the entitlement and the tracking answer', async () => {
  const {store, services} = await createTestStore({services: createPremiumServices()});
  await jest.advanceTimersByTimeAsync(1000);

  await store.dispatch(deleteAllData());

  expect((await readStoredData(services.storage)).state).toMatchObject({
    entitlement: {premium: true},
    settings: {trackingConsent: 'denied'},
  });
});

test('deletes an unreadable month', async () => {
  const {services} = await createTestStore();
  services.storage.values.set('entries/2026-12', '[{');
  const store = await launchStore(services);

  await store.dispatch(deleteAllData());

  expect(await services.storage.getAllKeys()).toEqual(['formatVersion', 'state']);
});

test("removes one twin's records and keeps the other's", async () => {
  const twinFeed = buildFeedEntry({babyId: twin.id});
  const cryFeedback: CryFeedback[] = [
    {babyId: BABY_ID, createdAt: twinFeed.startAt, reason: 'hunger'},
  ];
  const {store, services} = await createTestStore({
    state: {babies: [buildBaby(), twin], cryFeedback},
    entries: [buildFeedEntry(), twinFeed],
  });

  await store.dispatch(removeBaby(BABY_ID));

  expect(await readStoredData(services.storage)).toMatchObject({
    state: {babies: [twin], cryFeedback: []},
    entriesByMonth: {'2027-01': [twinFeed]},
  });
});

test('a deletion that is killed before its last write keeps the profile, so it can be repeated', async () => {
  const {store, services} = await createTestStore({entries: [buildFeedEntry()]});
  await jest.advanceTimersByTimeAsync(1000);
  services.storage.setMany = () => new Promise(() => {});

  store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(1000);

  const {babies, diary} = (await launchStore(services)).getState();
  expect([babies, diary.entriesByMonth]).toEqual([[buildBaby()], {}]);
});
