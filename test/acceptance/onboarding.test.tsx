import {screen} from '@testing-library/react-native';
import {readStoredData} from '../../src/redux/persistence/readStoredData';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {pressControl, renderApp, restartApp} from '../renderApp';

async function submitBirthDate(services: FakeServices, birthDate: string) {
  await pressControl('Get started');
  services.datePicker.answers.push(`${birthDate}T12:00`);
  await pressControl(/^Birth date/);
  await pressControl('Continue');
}

async function openTrackingStep(services = createFakeServices()) {
  await renderApp({services, isFreshInstall: true});
  await submitBirthDate(services, '2026-11-02');
  await pressControl('I understand');
  return services;
}

async function readSettings(services: FakeServices) {
  return (await readStoredData(services.storage)).state?.settings;
}

test('requires a birth date', async () => {
  await renderApp({isFreshInstall: true});
  await pressControl('Get started');

  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the birth date');
});

test('rejects a future birth date', async () => {
  const {services} = await renderApp({isFreshInstall: true});

  await submitBirthDate(services, '2027-01-15');

  expect(screen.getByRole('alert')).toHaveTextContent("The birth date can't be in the future");
});

test('leads to the Cry tab after the tracking question', async () => {
  await openTrackingStep();

  await pressControl('No thanks');

  expect(screen.getByRole('tab', {name: 'Cry'})).toBeSelected();
});

test('is not repeated after a restart', async () => {
  const services = await openTrackingStep();
  await pressControl('No thanks');

  await restartApp(services);

  expect(screen.getByRole('tab', {name: 'Cry'})).toBeSelected();
});

test('still asks for the disclaimer after a restart that interrupted it', async () => {
  const {services} = await renderApp({isFreshInstall: true});
  await submitBirthDate(services, '2026-11-02');

  await restartApp(services);
  await pressControl('Get started');

  expect(screen.getByText('A guide, not a doctor')).toBeOnTheScreen();
});

test("stores the answer to the system's tracking prompt", async () => {
  const services = createFakeServices();
  services.permissions.hasSystemTrackingPrompt = true;
  services.permissions.grantsTracking = false;
  await openTrackingStep(services);

  await pressControl('Continue');

  expect(await readSettings(services)).toMatchObject({trackingConsent: 'denied'});
});

test("takes the default units from the device's region", async () => {
  const services = createFakeServices();
  services.device.regionSettings.units = 'imperial';

  await openTrackingStep(services);

  expect(await readSettings(services)).toMatchObject({units: 'imperial'});
});
