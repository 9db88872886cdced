import {act, screen} from '@testing-library/react-native';
import {openDiary, readStoredEntries} from '../diaryScreen';
import {buildFeedEntry, buildSleepEntry} from '../factories';
import type {FakeServices} from '../fakes/createFakeServices';
import {pressControl, renderApp, restartApp} from '../renderApp';

const FUTURE_ENTRY_TITLE = 'An entry is dated in the future';

/** Sets the clock while the app is in the background, as a visit to the system settings does. */
async function setClock({device}: FakeServices, time: string) {
  await act(async () => device.emitAppStatus('background'));
  jest.setSystemTime(new Date(time));
  await act(async () => device.emitAppStatus('active'));
}

afterEach(() => setTimeZone('UTC'));

describe('after the clock is set back', () => {
  test('a running sleep is saved with an end after its start', async () => {
    const services = await openDiary({entries: [buildSleepEntry({startAt: '2027-01-14T14:00'})]});
    await setClock(services, '2027-01-14T13:20');

    await pressControl('Stop sleep timer');

    expect(await readStoredEntries(services)).toMatchObject([{endAt: '2027-01-14T14:00:01.000Z'}]);
  });

  test('the diary reports an entry that is now in the future', async () => {
    const services = await openDiary({entries: [buildFeedEntry()]});

    await setClock(services, '2027-01-12T14:20');

    expect(screen.getByText(FUTURE_ENTRY_TITLE)).toBeOnTheScreen();
  });

  test('an entry on a future date can be deleted', async () => {
    const services = await openDiary({entries: [buildFeedEntry()]});
    await setClock(services, '2027-01-12T14:20');

    await pressControl('Edit the entry', 'link');
    await pressControl('Delete');
    await pressControl('Delete feed');

    expect(await readStoredEntries(services)).toEqual([]);
  });

  test('a correction of one minute is not reported', async () => {
    const services = await openDiary({entries: [buildFeedEntry({startAt: '2027-01-14T14:20'})]});

    await setClock(services, '2027-01-14T14:19');

    expect(screen.queryByText(FUTURE_ENTRY_TITLE)).toBeNull();
  });
});

describe('after a time-zone change', () => {
  test('a running sleep keeps its duration and shows its start in the new zone', async () => {
    const {services} = await renderApp({entries: [buildSleepEntry({startAt: '2027-01-14T12:50'})]});

    setTimeZone('America/New_York');
    await restartApp(services);
    await pressControl('Diary', 'tab');

    expect(screen.getByRole('button', {name: /Asleep since 07:50/})).toHaveTextContent(
      /1 h 30 min/,
    );
  });

  test('the reminder keeps its instant and names the time in the new zone', async () => {
    const {services} = await renderApp({
      state: {settings: {napReminder: true}},
      entries: [buildSleepEntry({startAt: '2027-01-14T13:00', endAt: '2027-01-14T14:00'})],
    });

    setTimeZone('America/New_York');
    await restartApp(services);

    expect(services.reminders.scheduledReminders).toMatchObject([
      {title: "Mila's nap window opens at 10:00", time: new Date('2027-01-14T14:50Z')},
    ]);
  });
});
