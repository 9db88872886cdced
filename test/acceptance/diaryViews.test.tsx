import {screen} from '@testing-library/react-native';
import {toMonthStorageKey} from '../../src/domain/storage/storageFormat';
import {openDiary, openNewEditor, pickTime, readStoredEntries} from '../diaryScreen';
import {buildBaby, buildDiaperEntry, buildFeedEntry, buildSleepEntry} from '../factories';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, pressControl, restartApp} from '../renderApp';

test('invites logging in an empty week', async () => {
  await openDiary();

  await pressControl('Week', 'radio');

  expect(screen.getByText('Log a few days to see trends')).toBeOnTheScreen();
});

test('rolls over to an empty day at midnight', async () => {
  await openDiary({now: '2027-01-14T23:59', entries: [buildDiaperEntry()]});

  await advanceTime(60_000);

  expect(screen.getByText('Fri 15 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
});

test.each([
  ['2027-01-09', /^22:00, Night sleep, .*, 2 h$/],
  ['2027-01-10', /^00:00, Night sleep, .*, 20 min$/],
])('lists its part of a sleep across midnight on %s', async (date, rowName) => {
  const sleep = buildSleepEntry({startAt: '2027-01-09T22:00', endAt: '2027-01-10T00:20'});
  const services = await openDiary({entries: [sleep]});

  await pickTime(services, 'Choose a date', `${date}T12:00`);

  expect(screen.getByRole('button', {name: rowName})).toBeOnTheScreen();
});

test('cannot move past today', async () => {
  await openDiary();

  expect(screen.getByRole('button', {name: 'Next day'})).toBeDisabled();
});

test('moves back 7 days in the week view', async () => {
  await openDiary({entries: [buildDiaperEntry({startAt: '2027-01-07T10:00'})]});
  await pressControl('Week', 'radio');

  await pressControl('Previous week');

  expect(screen.getByText('1–7 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Diapers per day.*Thursday 1$/)).toBeOnTheScreen();
});

test.each([
  {width: 820, height: 1180},
  {width: 1180, height: 820},
])('shows the day beside the week at $width × $height', async windowSize => {
  await openDiary({entries: [buildFeedEntry()]}, windowSize);

  expect(screen.getByRole('button', {name: '10:00, Bottle, 90 ml'})).toBeOnTheScreen();
  expect(screen.getByText('Sleep pattern')).toBeOnTheScreen();
});

test('follows imperial units and the 12-hour clock', async () => {
  const services = createFakeServices();
  services.device.regionSettings.uses24HourClock = false;

  await openDiary({
    services,
    state: {settings: {units: 'imperial'}},
    entries: [buildFeedEntry({startAt: '2027-01-14T13:05', amountMl: 120})],
  });

  expect(screen.getByRole('button', {name: '1:05 pm, Bottle, 4.1 oz'})).toBeOnTheScreen();
});

test('names the active twin and lists only their entries', async () => {
  await openDiary({
    state: {
      babies: [buildBaby(), buildBaby({id: 'twin', name: 'Noah'})],
      settings: {activeBabyId: 'twin'},
    },
    entries: [buildFeedEntry()],
  });

  expect(screen.getByRole('button', {name: /Noah/})).toBeOnTheScreen();
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
});

describe('with an unreadable month', () => {
  const storageKey = toMonthStorageKey('2026-12');
  const truncatedJson = '[{"id":';

  async function openDamagedDiary() {
    const services = await openDiary();
    services.storage.values.set(storageKey, truncatedJson);
    await restartApp(services);
    await pressControl('Diary', 'tab');
    return services;
  }

  test('names the month', async () => {
    await openDamagedDiary();

    expect(screen.getByText("We couldn't read December 2026")).toBeOnTheScreen();
  });

  test('saves in another month', async () => {
    const services = await openDamagedDiary();

    await pressControl('Start sleep');

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  test('saves in that month without overwriting the unreadable value', async () => {
    const services = await openDamagedDiary();
    await openNewEditor('Diaper');
    await pickTime(services, 'Time', '2026-12-20T10:00');

    await pressControl('Save');

    expect(await readStoredEntries(services)).toHaveLength(1);
    expect(services.storage.values.get(storageKey)).toBe(truncatedJson);
  });
});
