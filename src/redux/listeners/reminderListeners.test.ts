import type {SeedOptions} from '../../../test/buildSeed';
import {createTestStore} from '../../../test/createTestStore';
import {BABY_ID, buildBaby, buildSleepEntry, DEFAULT_NOW, toInstant} from '../../../test/factories';
import {flushPromises} from '../../../test/flushPromises';
import {allDataDeleted, appStatusChanged, babyRemoved, persistedSlicesReplaced} from '../actions';
import {deleteEntry, startSleep, updateEntry} from '../thunks/diaryThunks';
import {saveReminderSetting} from '../thunks/reminderThunks';
import {saveWakeTime} from '../thunks/sleepThunks';
import type {AppThunk} from '../types';

const nap = buildSleepEntry({startAt: '2027-01-14T12:40', endAt: '2027-01-14T13:50'});
const twin = buildBaby({id: 'twin', name: 'Theo', lastWakeAt: toInstant('2027-01-14T14:10')});

async function createReminderStore(state: SeedOptions['state'] = {}) {
  const {store, services} = await createTestStore({
    entries: [nap],
    state: {settings: {napReminder: true}, ...state},
  });
  await flushPromises();

  async function listScheduledTimes() {
    await flushPromises();
    return services.reminders.scheduledReminders.map(({time}) => time.toTimeString().slice(0, 5));
  }
  return {store, reminders: services.reminders, listScheduledTimes};
}

beforeEach(() => jest.useFakeTimers({now: new Date(DEFAULT_NOW)}));

test('schedules the reminder at launch, 10 minutes before the window opens', async () => {
  const {reminders} = await createReminderStore();

  expect(reminders.scheduledReminders).toMatchObject([
    {time: new Date('2027-01-14T14:40'), title: "Mila's nap window opens at 14:50"},
  ]);
});

test.each([
  ['the sleep is edited', () => updateEntry(nap, {...nap, endAt: toInstant('2027-01-14T14:05')})],
  ['a wake time is logged', () => saveWakeTime(BABY_ID, new Date('2027-01-14T14:05'))],
])('reschedules when %s', async (_name, createThunk) => {
  const {store, listScheduledTimes} = await createReminderStore();

  await store.dispatch(createThunk());

  expect(await listScheduledTimes()).toEqual(['14:55']);
});

test.each<[string, () => AppThunk<Promise<unknown>>]>([
  ['the baby falls asleep', () => startSleep(BABY_ID)],
  ['the sleep is deleted', () => deleteEntry(nap.id)],
  ['the reminder is turned off', () => saveReminderSetting(false)],
])('cancels when %s', async (_name, createThunk) => {
  const {store, listScheduledTimes} = await createReminderStore();

  await store.dispatch(createThunk());

  expect(await listScheduledTimes()).toEqual([]);
});

test('cancels when all data is deleted', async () => {
  const {store, listScheduledTimes} = await createReminderStore();

  store.dispatch(allDataDeleted());

  expect(await listScheduledTimes()).toEqual([]);
});

test('schedules one reminder per baby', async () => {
  const {listScheduledTimes} = await createReminderStore({babies: [buildBaby(), twin]});

  expect(await listScheduledTimes()).toEqual(['14:40', '15:00']);
});

test("cancels only a removed baby's reminder", async () => {
  const {store, listScheduledTimes} = await createReminderStore({babies: [buildBaby(), twin]});

  store.dispatch(babyRemoved(BABY_ID));

  expect(await listScheduledTimes()).toEqual(['15:00']);
});

test('schedules when a restore turns the setting on', async () => {
  const {store, listScheduledTimes} = await createReminderStore({settings: {napReminder: false}});
  const settings = {...store.getState().settings, napReminder: true};

  store.dispatch(persistedSlicesReplaced({settings}));

  expect(await listScheduledTimes()).toEqual(['14:40']);
});

test('detects a revoked permission on returning to the app', async () => {
  const {store, reminders} = await createReminderStore();
  reminders.grantsPermission = false;

  store.dispatch(appStatusChanged('active'));
  await flushPromises();

  expect(store.getState().reminders.problem).toBe('permissionDenied');
});

test('does not let a slow scheduling call outlive a later cancellation', async () => {
  const {store, reminders, listScheduledTimes} = await createReminderStore();
  jest.spyOn(reminders, 'replaceReminders').mockImplementationOnce(async dueReminders => {
    await new Promise(resolve => setTimeout(resolve, 60000));
    reminders.scheduledReminders = dueReminders;
  });
  store.dispatch(appStatusChanged('active'));
  await flushPromises();

  await store.dispatch(startSleep(BABY_ID));
  await jest.advanceTimersByTimeAsync(60000);

  expect(await listScheduledTimes()).toEqual([]);
});
