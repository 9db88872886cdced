import {screen} from '@testing-library/react-native';
import {seedStorage} from '../../dev/sampleData/seedStorage';
import {buildSeed} from '../buildSeed';
import {buildFeedEntry, DEFAULT_NOW} from '../factories';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeStorage} from '../fakes/createFakeStorage';
import {advanceTime, launchApp, pressControl} from '../renderApp';

async function createSeededServices() {
  const services = createFakeServices();
  await seedStorage(services.storage, buildSeed({entries: [buildFeedEntry()]}));
  return services;
}

const faults: [name: string, injectFault: (storage: FakeStorage) => void, message: string][] = [
  ['a failed read', storage => (storage.isReadFailing = true), "We couldn't open your diary"],
  [
    'a truncated state',
    storage => storage.values.set('state', '{"babies": ['),
    "We couldn't open your diary",
  ],
  ['a newer format', storage => storage.values.set('formatVersion', '2'), 'Please update Hushlet'],
  [
    'a read that hangs',
    storage => (storage.getItem = () => new Promise(() => {})),
    'This is taking longer than usual',
  ],
];

beforeEach(() => jest.useFakeTimers({now: new Date(DEFAULT_NOW)}));

test.each(faults)('explains %s at launch', async (_name, injectFault, message) => {
  const services = await createSeededServices();
  injectFault(services.storage);

  await launchApp(services);
  await advanceTime(10_000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each(faults)('writes nothing after %s', async (_name, injectFault) => {
  const services = await createSeededServices();
  injectFault(services.storage);
  const valuesBeforeLaunch = new Map(services.storage.values);

  await launchApp(services);
  await advanceTime(60_000);

  expect(services.storage.values).toEqual(valuesBeforeLaunch);
});

test('opens the stored data when a retry succeeds', async () => {
  const services = await createSeededServices();
  services.storage.isReadFailing = true;
  await launchApp(services);

  services.storage.isReadFailing = false;
  await pressControl('Retry');

  expect(screen.getByRole('tab', {name: 'Cry'})).toBeSelected();
});

test('reports a failed background write until a retry succeeds', async () => {
  const services = await createSeededServices();
  services.storage.isWriteFailing = true;
  await launchApp(services);
  await screen.findByText("Hushlet can't save right now");

  services.storage.isWriteFailing = false;
  await pressControl('Retry', 'link');

  expect(screen.queryByText("Hushlet can't save right now")).toBeNull();
});
