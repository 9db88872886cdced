import type {SeedOptions} from '../../../test/buildSeed';
import {createTestStore, launchStore} from '../../../test/createTestStore';
import {BABY_ID, buildBaby, buildDiaperEntry} from '../../../test/factories';
import {readFixture} from '../../../test/transferFixtures';
import {listEntries} from '../../domain/diary/entryQueries';
import {matchBabies} from '../../domain/transfer/backup/matchBabies';
import type {AppStore} from '../store';
import {pickBackup, restoreBackup, shareBackup} from './backupThunks';
import {deleteAllData} from './deletionThunks';
import {unmarkMilestone} from './milestoneThunks';

const onboardedBaby = buildBaby({
  id: 'new-phone',
  sex: null,
  createdAt: '2027-01-14T09:00:00.000Z',
  updatedAt: '2027-01-14T09:00:00.000Z',
});

/** Creates a store whose file picker returns the backup fixture. */
async function setUpStore(options?: SeedOptions) {
  const {store, services} = await createTestStore(options);
  services.filePicker.content = readFixture('backup/version-1.zip').bytes;
  return {store, services};
}

async function restorePickedFile(store: AppStore) {
  const backup = (await store.dispatch(pickBackup()))!;
  await store.dispatch(restoreBackup(backup, matchBabies(backup.babies, store.getState().babies)));
}

test('backup, delete all and restore gives back everything, photos included', async () => {
  const {store, services} = await setUpStore({
    state: {
      babies: [buildBaby(), buildBaby({id: 'twin', name: 'Theo'})],
      settings: {units: 'imperial'},
    },
    entries: [buildDiaperEntry({babyId: 'twin'})],
  });
  await restorePickedFile(store);
  await store.dispatch(shareBackup());
  const {babies, diary, milestones, mixes, cryFeedback, settings} = store.getState();
  const photo = await services.photos.readPhoto(milestones[0].photoUri!);

  await store.dispatch(deleteAllData());
  services.filePicker.content = services.sharing.sharedFiles[0].content;
  await restorePickedFile(store);

  const restored = (await launchStore(services)).getState();
  expect(restored).toMatchObject({babies, diary, mixes, cryFeedback, settings});
  expect(restored.milestones).toEqual([{...milestones[0], photoUri: expect.any(String)}]);
  expect(await services.photos.readPhoto(restored.milestones[0].photoUri!)).toEqual(photo);
});

test('merges into the profile that was onboarded on the new phone', async () => {
  const {store} = await setUpStore({
    state: {babies: [onboardedBaby]},
    entries: [buildDiaperEntry({babyId: onboardedBaby.id})],
  });

  await restorePickedFile(store);

  const {babies, diary, milestones} = store.getState();
  expect(babies).toMatchObject([{id: 'new-phone', sex: 'f'}]);
  expect(listEntries(diary.entriesByMonth, 'new-phone')).toHaveLength(10);
  expect(milestones).toMatchObject([{babyId: 'new-phone'}]);
});

test('a second restore changes nothing', async () => {
  const {store, services} = await setUpStore({state: {babies: [onboardedBaby]}});
  await restorePickedFile(store);
  const storedValues = new Map(services.storage.values);
  const storedFiles = new Map(services.files.contentsByPath);

  await restorePickedFile(store);

  expect(services.storage.values).toEqual(storedValues);
  expect(services.files.contentsByPath).toEqual(storedFiles);
});

test('keeps a milestone change that is newer than the backup', async () => {
  jest.useFakeTimers({now: new Date('2027-01-14T12:00:00Z'), advanceTimers: true});
  const {store} = await setUpStore();
  await restorePickedFile(store);
  await store.dispatch(unmarkMilestone(BABY_ID, store.getState().milestones[0].milestoneId));

  await restorePickedFile(store);

  expect(store.getState().milestones).toMatchObject([{achievedOn: null, photoUri: null}]);
});

test.each([
  ['an empty diary', 'imperial', []],
  ['a diary in use', 'metric', [buildDiaperEntry()]],
])('with %s, the units after a restore are %s', async (_case, expected, entries) => {
  const {store} = await setUpStore({entries});

  await restorePickedFile(store);

  expect(store.getState().settings.units).toBe(expected);
});

test('a failed write leaves no entry, record or photo behind', async () => {
  const {store, services} = await setUpStore();
  services.storage.isWriteFailing = true;

  await expect(restorePickedFile(store)).rejects.toThrow('Injected write failure');

  expect(store.getState().diary.entriesByMonth).toEqual({});
  expect(store.getState().milestones).toEqual([]);
  expect(await services.photos.listPhotoFileNames()).toEqual([]);
});

test('a dismissed share sheet does not count as a backup', async () => {
  const {store, services} = await setUpStore();
  services.sharing.outcome = 'dismissed';

  await store.dispatch(shareBackup());

  expect(store.getState().settings.lastBackup).toBeNull();
});

test('backs up a milestone whose photo file is missing', async () => {
  const {store, services} = await setUpStore();
  await restorePickedFile(store);
  await services.photos.deleteAllPhotos();

  await expect(store.dispatch(shareBackup())).resolves.toBe(true);
});

test('a backup omits entries of a removed baby, so it stays restorable', async () => {
  const diaper = buildDiaperEntry();
  const {store, services} = await setUpStore({
    entries: [diaper, buildDiaperEntry({babyId: 'removed'})],
  });

  await store.dispatch(shareBackup());

  services.filePicker.content = services.sharing.sharedFiles[0].content;
  expect(await store.dispatch(pickBackup())).toMatchObject({entries: [diaper]});
});

test('a restore recovers the entries of an unreadable month', async () => {
  const diaper = buildDiaperEntry();
  const {store, services} = await setUpStore({entries: [diaper]});
  await store.dispatch(shareBackup());
  services.filePicker.content = services.sharing.sharedFiles[0].content;
  services.storage.values.set('entries/2027-01', '[{');

  await restorePickedFile(await launchStore(services));

  const {diary} = (await launchStore(services)).getState();
  expect(listEntries(diary.entriesByMonth, BABY_ID)).toEqual([diaper]);
});
