import {screen} from '@testing-library/react-native';
import {readStoredData} from '../../src/redux/persistence/readStoredData';
import {
  buildChatMessage,
  buildFeedEntry,
  buildMilestoneProgress,
  buildMix,
  buildWeightEntry,
  CONSENT_SETTINGS,
} from '../factories';
import {createFakeServices} from '../fakes/createFakeServices';
import {pressControl, renderApp, type RenderOptions} from '../renderApp';

async function openDeleteConfirmation() {
  const services = createFakeServices();
  await services.photos.writePhoto('photo-1.jpg', Uint8Array.of(1));
  await renderApp({
    services,
    entries: [buildFeedEntry()],
    state: {
      milestones: [buildMilestoneProgress({photoUri: 'photo-1.jpg'})],
      mixes: [buildMix()],
      chat: [buildChatMessage()],
    },
  });
  await pressControl('More', 'tab');
  await pressControl(/^Export/);
  await pressControl('Delete all data');
  return services;
}

async function openPrivacy(options: RenderOptions = {}) {
  const {services} = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl('Privacy choices');
  return services;
}

test('check 9: delete all returns to onboarding with every list empty', async () => {
  const services = await openDeleteConfirmation();

  await pressControl('Delete everything');

  const {state, entriesByMonth} = await readStoredData(services.storage);
  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  expect(state).toMatchObject({babies: [], milestones: [], mixes: [], chat: []});
  expect(entriesByMonth).toEqual({});
  expect(services.files.contentsByPath.size).toBe(0);
});

test('deletes nothing when the confirmation is declined', async () => {
  const services = await openDeleteConfirmation();

  await pressControl('Keep my data');

  expect((await readStoredData(services.storage)).entriesByMonth['2027-01']).toHaveLength(1);
});

test('shows the latest weight in the chosen units', async () => {
  await renderApp({entries: [buildWeightEntry({kg: 5.5})]});
  await pressControl('More', 'tab');

  await pressControl('Imperial', 'radio');

  expect(screen.getByText('12 lb 2 oz')).toBeOnTheScreen();
});

test('withdraws the tracking consent', async () => {
  const services = await openPrivacy({state: {settings: {trackingConsent: 'granted'}}});

  await pressControl('Ad measurement', 'switch');

  expect((await readStoredData(services.storage)).state?.settings.trackingConsent).toBe('denied');
});

test('keeps ad measurement off when the system refuses tracking', async () => {
  const services = await openPrivacy();
  services.permissions.grantsTracking = false;

  await pressControl('Ad measurement', 'switch');

  expect(screen.getByRole('switch', {name: 'Ad measurement'})).not.toBeChecked();
});

test("withdraws the assistant's consent", async () => {
  const services = await openPrivacy({state: {settings: CONSENT_SETTINGS}});

  await pressControl('Withdraw consent for the assistant');

  expect((await readStoredData(services.storage)).state?.settings.assistantConsentAt).toBeNull();
});
