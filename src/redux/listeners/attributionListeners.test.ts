import {allDataDeleted} from '../actions';
import {saveTrackingChoice} from '../thunks/settingsThunks';
import {createTestStore, launchStore} from '../../../test/createTestStore';
import {createFakeServices} from '../../../test/fakes/createFakeServices';

const unasked = {settings: {trackingConsent: 'unasked'}} as const;
const granted = {settings: {trackingConsent: 'granted'}} as const;

beforeEach(() => jest.useFakeTimers());

test('makes no call before the tracking question is answered', async () => {
  const {services} = await createTestStore({state: unasked});

  expect(services.attribution.startCount).toBe(0);
});

test('makes no call after a denial, at the next launch either', async () => {
  const {store, services} = await createTestStore({state: unasked});

  await store.dispatch(saveTrackingChoice(false));
  await launchStore(services);

  expect(services.attribution.startCount).toBe(0);
});

test('starts when consent is given', async () => {
  const {store, services} = await createTestStore({state: unasked});

  await store.dispatch(saveTrackingChoice(true));

  expect(services.attribution.startCount).toBe(1);
});

test('does not report again at the next launch', async () => {
  const {services} = await createTestStore({state: granted});
  await jest.advanceTimersByTimeAsync(100);

  await launchStore(services);

  expect(services.attribution.startCount).toBe(1);
});

test('does not report again after all data is deleted', async () => {
  const {store, services} = await createTestStore({state: granted});
  store.dispatch(allDataDeleted());
  await jest.advanceTimersByTimeAsync(100);

  await launchStore(services);

  expect(services.attribution.startCount).toBe(1);
});

test('retries a failed report at the next launch', async () => {
  const services = createFakeServices();
  services.attribution.isReachable = false;
  await createTestStore({services, state: granted});
  await jest.advanceTimersByTimeAsync(100);

  await launchStore(services);

  expect(services.attribution.startCount).toBe(2);
});
