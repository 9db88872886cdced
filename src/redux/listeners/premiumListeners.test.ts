import {millisecondsInDay} from 'date-fns/constants';
import type {SubscriptionState} from '../../../dev/services/createFakeBilling';
import {createTestStore, launchStore} from '../../../test/createTestStore';
import {createFakeServices, type FakeServices} from '../../../test/fakes/createFakeServices';
import {flushPromises} from '../../../test/flushPromises';
import {FREE_ENTITLEMENT} from '../../domain/premium/entitlement';
import {appStatusChanged} from '../actions';
import {selectIsPremium} from '../selectors/premiumSelectors';
import {purchasePlan} from '../thunks/premiumThunks';

async function launchWithSubscription(subscriptionState: SubscriptionState) {
  const services = createFakeServices();
  services.billing.setState(subscriptionState);
  const {store} = await createTestStore({services});
  await jest.advanceTimersByTimeAsync(100);
  return {store, services};
}

async function relaunchOffline(services: FakeServices, now: string) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(now));
  services.billing.isReachable = false;
  const store = await launchStore(services);
  await flushPromises();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-14T12:00')});
});

test.each([
  ['weekly', '2027-01-24T11:59', true],
  ['weekly', '2027-01-24T12:00', false],
  ['trial', '2027-01-17T11:59', true],
  ['trial', '2027-01-17T12:00', false],
] as const)(
  'a cached %s plan, launched offline at %s, has premium %s',
  async (state, now, expected) => {
    const {services} = await launchWithSubscription(state);

    const store = await relaunchOffline(services, now);

    expect(selectIsPremium(store.getState())).toBe(expected);
  },
);

test('locks at once when the store reports an expiry', async () => {
  const {store, services} = await launchWithSubscription('yearly');

  services.billing.setState('expired');

  expect(selectIsPremium(store.getState())).toBe(false);
});

test('locks at the offline deadline while the app stays open', async () => {
  const {store, services} = await launchWithSubscription('weekly');
  services.billing.isReachable = false;

  await jest.advanceTimersByTimeAsync(10 * millisecondsInDay);

  expect(selectIsPremium(store.getState())).toBe(false);
});

test('unlocks on return to the foreground once the store is reachable again', async () => {
  const {services} = await launchWithSubscription('weekly');
  const store = await relaunchOffline(services, '2027-02-01T12:00');
  services.billing.isReachable = true;

  store.dispatch(appStatusChanged('active'));
  await flushPromises();

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('ignores a slow answer that predates a purchase', async () => {
  const {store, services} = await launchWithSubscription('none');
  services.billing.getEntitlement = () =>
    new Promise(resolve => setTimeout(() => resolve(FREE_ENTITLEMENT), 1000));

  store.dispatch(appStatusChanged('active'));
  await store.dispatch(purchasePlan('yearly'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectIsPremium(store.getState())).toBe(true);
});
