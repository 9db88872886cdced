import {screen} from '@testing-library/react-native';
import {openDiary, readStoredEntries} from '../diaryScreen';
import {buildFeedEntry} from '../factories';
import {pressControl, renderApp} from '../renderApp';

const SAVE_ERROR = "We couldn't save that. Free up some storage and try again.";

async function openMore() {
  const {services} = await renderApp({entries: [buildFeedEntry()]});
  await pressControl('More', 'tab');
  return services;
}

test('onboarding reports the failure and keeps the typed name', async () => {
  const {services, user} = await renderApp({isFreshInstall: true});
  await pressControl('Get started');
  await user.paste(screen.getByLabelText('Name'), 'Mila');
  services.datePicker.answers.push('2026-11-02T12:00');
  await pressControl(/^Birth date/);
  services.storage.isWriteFailing = true;

  await pressControl('Continue');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mila');
});

test('a feed timer that cannot be saved keeps running', async () => {
  const services = await openDiary();
  await pressControl('Log a feed');
  await pressControl(/^Start left/);
  services.storage.isWriteFailing = true;

  await pressControl('Stop feed timer');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Stop feed timer'})).toBeEnabled();
});

test('a failed Undo is reported and keeps the entry', async () => {
  const services = await openDiary();
  await pressControl('Start sleep');
  services.storage.isWriteFailing = true;

  await pressControl('Undo');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toHaveLength(1);
});

test('a failed export is reported', async () => {
  const services = await openMore();
  services.sharing.outcome = 'failure';

  await pressControl(/^Export/);

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
});

test('a failed backup is reported and does not count as the last backup', async () => {
  const services = await openMore();
  await pressControl(/^Import and backup/);
  services.sharing.outcome = 'failure';

  await pressControl('Save a backup');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('a failed deletion of all data is reported', async () => {
  const services = await openMore();
  await pressControl('Delete all data');
  services.storage.isWriteFailing = true;

  await pressControl('Delete everything');

  expect(screen.getByText(/We couldn't delete everything/)).toBeOnTheScreen();
});
