import {act, screen, userEvent} from '@testing-library/react-native';
import {buildSampleEntries} from '../../dev/sampleData/buildSampleEntries';
import {readStoredEntries} from '../diaryScreen';
import {BABY_ID, buildBaby, buildSleepEntry, DEFAULT_NOW} from '../factories';
import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTime, pressControl, renderApp, type RenderOptions} from '../renderApp';

const MINUTE_MS = 60000;
const lastNap = buildSleepEntry({startAt: '2027-01-14T12:40', endAt: '2027-01-14T13:50'});
const runningNap = buildSleepEntry({startAt: '2027-01-14T14:02'});
const sampleEntries = buildSampleEntries(BABY_ID, new Date(DEFAULT_NOW), 14);

async function openSleepTab(options?: RenderOptions) {
  const {services} = await renderApp(options);
  await pressControl('Sleep', 'tab');
  return services;
}

describe('countdown', () => {
  test('check 6: counts down the wake minimum minus the 30 minutes awake', async () => {
    await openSleepTab({entries: [lastNap]});

    expect(screen.getByText('60–120 min')).toBeOnTheScreen();
    expect(
      screen.getByRole('timer', {name: /Too early. Nap window opens in 30 min/}),
    ).toHaveTextContent(/30 min/);
  });

  test.each([
    [38, /Window open. Window closes in 52 min/],
    [102, /Past window. Past the window by 12 min/],
  ])('moves on after %i minutes on screen', async (minutes, expectedName) => {
    await openSleepTab({entries: [lastNap]});

    await advanceTime(minutes * MINUTE_MS);

    expect(screen.getByRole('timer', {name: expectedName})).toBeOnTheScreen();
  });

  test('shows a personal prediction with its range once there is history', async () => {
    await openSleepTab({entries: sampleEntries});

    expect(screen.getByText('Mila will probably be sleepy around 15:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Most days 14:50–15:10/)).toBeOnTheScreen();
  });

  test('says that the guide covers the first 12 months for an older child', async () => {
    await openSleepTab({state: {babies: [buildBaby({birthDate: '2025-12-01'})]}});

    expect(screen.getByText('This guide covers the first 12 months.')).toBeOnTheScreen();
  });
});

describe('wake time', () => {
  test('counts down from a logged wake time without inventing a sleep', async () => {
    const services = await openSleepTab();

    await pressControl('15 min ago', 'radio');
    await pressControl('Log wake time');

    expect(screen.getByRole('timer', {name: /opens in 45 min/})).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  test('reads 23:50, picked at 00:15, as yesterday', async () => {
    const services = await openSleepTab({now: '2027-01-14T00:15'});
    services.datePicker.answers.push('2027-01-14T23:50');

    await pressControl('Pick another time');

    expect(screen.getByRole('timer', {name: /opens in 35 min/})).toBeOnTheScreen();
  });

  test('refuses a wake time before the end of a logged sleep', async () => {
    const services = await openSleepTab({entries: [lastNap]});
    services.datePicker.answers.push('2027-01-14T13:00');

    await pressControl('Change the last wake time');

    expect(screen.getByText(/^A sleep is logged after 13:00/)).toBeOnTheScreen();
  });

  test('asks again when the last sleep is too old to count from', async () => {
    await openSleepTab({entries: [lastNap], now: '2027-01-15T09:00'});

    expect(screen.getByText(/Yesterday 13:50. That's too long ago/)).toBeOnTheScreen();
  });
});

describe('sleep timer', () => {
  test('"Start nap" creates a running sleep entry', async () => {
    const services = await openSleepTab({entries: [lastNap]});

    await pressControl('Start nap');

    expect(await readStoredEntries(services)).toMatchObject([
      lastNap,
      {type: 'sleep', endAt: null},
    ]);
  });

  test('does not end a nap with the second half of a double tap', async () => {
    const services = await openSleepTab({entries: [lastNap]});

    await userEvent.press(screen.getByRole('button', {name: 'Start nap'}));
    await pressControl('Mila woke up');

    expect(await readStoredEntries(services)).toMatchObject([lastNap, {endAt: null}]);
  });

  test('shows how long a sleep that began before the launch has run', async () => {
    await openSleepTab({entries: [runningNap]});

    expect(screen.getByRole('timer')).toHaveTextContent(/Mila has been asleep for18 min 00 s/);
  });

  test('starts a new countdown when the baby wakes', async () => {
    await openSleepTab({entries: [runningNap]});

    await pressControl('Mila woke up');

    expect(screen.getByRole('timer', {name: /opens in 1 h. Woke 14:20/})).toBeOnTheScreen();
  });

  test('asks for an end time instead of counting a sleep past 14 h', async () => {
    await openSleepTab({entries: [runningNap], now: '2027-01-15T09:00'});

    expect(screen.getByRole('button', {name: 'Set end time or discard'})).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('reminder', () => {
  async function turnReminderOn(overrides: Partial<FakeServices['reminders']> = {}) {
    const services = await openSleepTab({entries: [lastNap]});
    Object.assign(services.reminders, overrides);
    await pressControl('Remind me', 'switch');
    return services;
  }

  test('does not ask for permission before the toggle', async () => {
    const {reminders} = await openSleepTab({entries: [lastNap]});

    expect(reminders.permissionRequestCount).toBe(0);
  });

  test('asks for permission and schedules when turned on', async () => {
    const {reminders} = await turnReminderOn();

    expect(reminders).toMatchObject({
      permissionRequestCount: 1,
      scheduledReminders: [{time: new Date('2027-01-14T14:40')}],
    });
  });

  test('keeps the switch off and explains a denied permission', async () => {
    await turnReminderOn({grantsPermission: false});

    expect(screen.getByRole('switch', {name: 'Remind me'})).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('turns on when the permission is granted in the system settings', async () => {
    const {device, reminders} = await turnReminderOn({grantsPermission: false});
    await pressControl('Open settings');

    reminders.grantsPermission = true;
    await act(async () => device.emitAppStatus('active'));

    expect(screen.getByRole('switch', {name: 'Remind me'})).toBeChecked();
  });

  test('offers the alarm settings when reminders may arrive late', async () => {
    const {reminders} = await turnReminderOn({allowsExactAlarm: false});

    await pressControl('Open settings');

    expect(reminders.alarmSettingsOpenCount).toBe(1);
  });

  test('schedules on a retry after a failure', async () => {
    const {reminders} = await turnReminderOn({failsScheduling: true});
    reminders.failsScheduling = false;

    await pressControl('Retry');

    expect(reminders.scheduledReminders).toHaveLength(1);
  });
});

test("lists only today's part of a sleep across midnight, as the total counts it", async () => {
  const nightSleep = buildSleepEntry({startAt: '2027-01-13T19:30', endAt: '2027-01-14T06:30'});

  await openSleepTab({entries: [nightSleep]});

  expect(screen.getByRole('button', {name: /Night sleep/})).toHaveTextContent(/6 h 30 min/);
});
