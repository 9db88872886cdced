import {act, screen} from '@testing-library/react-native';
import type {FakeBilling, SubscriptionState} from '../../dev/services/createFakeBilling';
import {createFakeServices} from '../fakes/createFakeServices';
import {createPremiumServices} from '../fakes/createPremiumServices';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const TRIAL_LABEL = 'Start 3-day free trial';

async function openMoreTab(state: SubscriptionState, billingOverrides: Partial<FakeBilling> = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billingOverrides).setState(state);
  await renderApp({services});
  await pressControl('More', 'tab');
  return services.billing;
}

async function openPaywall(state: SubscriptionState, billingOverrides?: Partial<FakeBilling>) {
  const billing = await openMoreTab(state, billingOverrides);
  await pressControl(/Hushlet Premium/);
  return billing;
}

describe('after 3 cry checks today', () => {
  const state = {cryUsage: {date: '2027-01-14', checkCount: 3}};

  test('check 10: a free user gets the paywall instead of a recording', async () => {
    const {services} = await renderApp({state});

    await pressControl(/Tap to listen/);

    expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
    expect(screen.getByText('Your 3 free cry checks are back tomorrow.')).toBeOnTheScreen();
    expect(services.recorder.recordingCount).toBe(0);
  });

  test('a subscriber records', async () => {
    const {services} = await renderApp({state, services: createPremiumServices()});

    await pressControl(/Tap to listen/);

    expect(services.recorder.recordingCount).toBe(1);
  });

  test('starting a trial lifts the limit at once', async () => {
    const {services} = await renderApp({state});
    await pressControl(/Tap to listen/);

    await pressControl(TRIAL_LABEL);
    await pressControl('Continue');
    await pressControl(/Tap to listen/);

    expect(services.recorder.recordingCount).toBe(1);
  });
});

test('check 11: restore unlocks an active yearly plan after a reinstall', async () => {
  await openPaywall('restorable');
  expect(screen.queryByText('Premium is on')).toBeNull();

  await pressControl('Restore purchases');

  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
  expect(screen.getByText('Yearly')).toBeOnTheScreen();
});

describe('offer', () => {
  test("shows both plans with the store's prices", async () => {
    await openPaywall('none');

    expect(screen.getByRole('radio', {name: /Weekly.*First 3 days free.*\$4\.99/})).toBeChecked();
    expect(screen.getByRole('radio', {name: /Yearly.*\$0\.77 a week.*\$39\.99/})).not.toBeChecked();
  });

  test('states the price that follows the trial', async () => {
    await openPaywall('none');

    expect(screen.getByText(/^Free for 3 days, then \$4\.99 a week\. Renews/)).toBeOnTheScreen();
  });

  test('offers no trial to an account that has used it', async () => {
    await openPaywall('expired');

    expect(screen.getByRole('button', {name: 'Subscribe for $4.99 a week'})).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  test('offers no plan while the prices load', async () => {
    await openPaywall('none', {latencyMs: 10000});

    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('loads the plans on retry after the store was unreachable', async () => {
    const billing = await openPaywall('none', {isReachable: false});
    expect(screen.getByText("We can't reach the store")).toBeOnTheScreen();

    billing.isReachable = true;
    await pressControl('Retry');

    expect(screen.getByRole('button', {name: TRIAL_LABEL})).toBeOnTheScreen();
  });

  test('links to When to get help while the store is unreachable', async () => {
    await openPaywall('none', {isReachable: false});

    expect(screen.getByRole('link', {name: 'When to get help'})).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('starts the trial and shows when it ends', async () => {
    await openPaywall('none');

    await pressControl(TRIAL_LABEL);

    expect(screen.getByText('Free trial ends')).toBeOnTheScreen();
    expect(screen.getByText('17 January 2027')).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const billing = await openPaywall('none');

    await pressControl(/Yearly/, 'radio');
    await pressControl('Subscribe for $39.99 a year');

    expect(billing.getState()).toBe('yearly');
  });

  test('ignores a second tap while the store is working', async () => {
    const purchase = jest.fn(() => new Promise<never>(() => {}));
    await openPaywall('none', {purchase});

    await pressControl(TRIAL_LABEL);
    await pressControl('Waiting for the store');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('returns to the offer without an error when the user cancels', async () => {
    await openPaywall('none', {purchaseOutcome: 'cancel'});

    await pressControl(TRIAL_LABEL);

    expect(screen.getByRole('button', {name: TRIAL_LABEL})).toBeOnTheScreen();
    expect(screen.queryByText("The purchase didn't go through")).toBeNull();
  });

  test('shows a failure and keeps the offer', async () => {
    await openPaywall('none', {purchaseOutcome: 'fail'});

    await pressControl(TRIAL_LABEL);

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: TRIAL_LABEL})).toBeOnTheScreen();
  });

  test('unlocks a pending purchase when the store confirms it', async () => {
    const billing = await openPaywall('none', {purchaseOutcome: 'pending'});
    await pressControl(TRIAL_LABEL);
    expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();

    await act(() => billing.setState('trial'));

    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('says when the account has nothing to restore', async () => {
    await openPaywall('expired');

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('keeps the subscription when the store is unreachable', async () => {
    const billing = await openPaywall('yearly');
    billing.isReachable = false;

    await pressControl('Restore purchases');

    expect(screen.getByText("We couldn't restore your purchases")).toBeOnTheScreen();
    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
  });
});

describe('subscriber', () => {
  test("opens the store's subscription settings", async () => {
    const openSubscriptionSettings = jest.fn(async () => {});
    await openPaywall('yearly', {openSubscriptionSettings});

    await pressControl('Manage subscription');

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test('sees the plans without a trial after an expiry', async () => {
    const billing = await openPaywall('trial');

    await act(() => billing.setState('expired'));
    await advanceTime(0);

    expect(screen.getByRole('button', {name: 'Subscribe for $4.99 a week'})).toBeOnTheScreen();
  });
});

test.each([
  ['none', 'Try 3 days free'],
  ['expired', 'See plans'],
  ['yearly', 'Your subscription'],
] as const)('with subscription %s the More tab says "%s"', async (state, expectedText) => {
  await openMoreTab(state);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
