import {Linking, Platform} from 'react-native';
import StoreBilling, {type StoreOffer, type StorePurchase} from '../../../modules/store-billing';
import {createBilling} from './createBilling';

jest.mock('../../../modules/store-billing', () => ({
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
}));

const WEEKLY_ID = 'app.hushlet.premium.weekly';
const YEARLY_ID = 'app.hushlet.premium.yearly';
const store = jest.mocked(StoreBilling);
const billing = createBilling();

function buildOffer(productId: string, offerToken: string, phases: [string, number][]): StoreOffer {
  const pricingPhases = phases.map(([period, price]) => ({
    period,
    price,
    formattedPrice: `€${price}`,
    currencyCode: 'EUR',
  }));
  return {productId, offerToken, pricingPhases};
}

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: YEARLY_ID,
    isPending: false,
    isInTrial: false,
    expiresAtMs: null,
    gracePeriodExpiresAtMs: null,
    unacknowledgedToken: null,
    ...overrides,
  };
}

function buildIntroductoryOffer(period: string, price: number) {
  return buildOffer(WEEKLY_ID, 'introductory-token', [
    [period, price],
    ['P1W', 4.99],
  ]);
}

const weeklyOffer = buildOffer(WEEKLY_ID, 'weekly-token', [['P1W', 4.99]]);
const yearlyOffer = buildOffer(YEARLY_ID, 'yearly-token', [['P1Y', 39.99]]);

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(store).forEach(method => method.mockReset());
  store.getOffers.mockResolvedValue([yearlyOffer, weeklyOffer, buildIntroductoryOffer('P3D', 0)]);
  store.getPurchases.mockResolvedValue([]);
  store.acknowledgePurchase.mockResolvedValue();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('getPlans', () => {
  test('returns the recurring price and trial of both plans', async () => {
    expect(await billing.getPlans()).toEqual([
      {id: 'weekly', price: 4.99, formattedPrice: '€4.99', currencyCode: 'EUR', trialDayCount: 3},
      {
        id: 'yearly',
        price: 39.99,
        formattedPrice: '€39.99',
        currencyCode: 'EUR',
        trialDayCount: null,
      },
    ]);
  });

  test.each([
    ['no introductory offer', [], null],
    ['a paid introductory offer', [buildIntroductoryOffer('P1W', 0.99)], null],
    ['a free week', [buildIntroductoryOffer('P1W', 0)], 7],
  ])('reads the trial length from %s', async (_name, offers, expectedDayCount) => {
    store.getOffers.mockResolvedValue([...offers, weeklyOffer, yearlyOffer]);

    const [weeklyPlan] = await billing.getPlans();

    expect(weeklyPlan.trialDayCount).toBe(expectedDayCount);
  });

  test('rejects when the store omits a product', async () => {
    store.getOffers.mockResolvedValue([weeklyOffer]);

    await expect(billing.getPlans()).rejects.toThrow(`no offer for ${YEARLY_ID}`);
  });

  test('rejects when the store does not answer in 15 s', async () => {
    store.getOffers.mockReturnValue(new Promise(() => {}));

    const plans = billing.getPlans();
    jest.advanceTimersByTime(15000);

    await expect(plans).rejects.toThrow('exceeded 15000 ms');
  });
});

describe('getEntitlement', () => {
  test('reports a trial with its expiry', async () => {
    const expiresAtMs = Date.parse('2027-01-12T10:00Z');
    store.getPurchases.mockResolvedValue([
      buildPurchase({productId: WEEKLY_ID, isInTrial: true, expiresAtMs}),
    ]);

    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      plan: 'weekly',
      expiresAt: '2027-01-12T10:00:00.000Z',
      inTrial: true,
    });
  });

  test('extends the expiry to the end of a billing grace period', async () => {
    store.getPurchases.mockResolvedValue([
      buildPurchase({
        expiresAtMs: Date.parse('2027-01-01'),
        gracePeriodExpiresAtMs: Date.parse('2027-01-17'),
      }),
    ]);

    expect((await billing.getEntitlement()).expiresAt).toBe('2027-01-17T00:00:00.000Z');
  });

  test.each([
    ['a pending purchase', {isPending: true}],
    ['another product', {productId: 'app.hushlet.other'}],
  ])('grants nothing for %s', async (_name, overrides) => {
    store.getPurchases.mockResolvedValue([buildPurchase(overrides)]);

    expect((await billing.getEntitlement()).premium).toBe(false);
  });

  test('rejects instead of reporting an expiry while offline', async () => {
    store.getOffers.mockRejectedValue(new Error('Network error'));

    await expect(billing.getEntitlement()).rejects.toThrow('Network error');
  });

  test("rejects instead of confirming Google Play's cached purchase while offline", async () => {
    store.getPurchases.mockResolvedValue([buildPurchase({expiresAtMs: null})]);
    store.getOffers.mockRejectedValue(new Error('Network error'));

    await expect(billing.getEntitlement()).rejects.toThrow('Network error');
  });

  test('acknowledges a paid purchase, but not a pending one', async () => {
    store.getPurchases.mockResolvedValue([
      buildPurchase({unacknowledgedToken: 'paid'}),
      buildPurchase({unacknowledgedToken: 'pending', isPending: true}),
    ]);

    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });
});

describe('purchase', () => {
  beforeEach(() => {
    const purchases = [buildPurchase({productId: WEEKLY_ID, unacknowledgedToken: 'paid'})];
    store.purchase.mockResolvedValue({status: 'completed', purchases});
  });

  test('buys the trial offer that getPlans advertised', async () => {
    await billing.purchase('weekly');

    expect(store.purchase).toHaveBeenCalledWith(WEEKLY_ID, 'introductory-token');
  });

  test('grants the plan even when its acknowledgement fails', async () => {
    store.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect(await billing.purchase('weekly')).toMatchObject({premium: true, plan: 'weekly'});
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('paid');
  });

  test('buys no second plan beside an active one', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.purchase('weekly')).toMatchObject({plan: 'yearly'});
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('buys no second plan beside a pending one', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase({isPending: true})]);

    await expect(billing.purchase('weekly')).rejects.toMatchObject({reason: 'pending'});
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('grants an owned plan that the device cache was missing', async () => {
    store.purchase.mockResolvedValue({status: 'alreadyOwned', purchases: []});
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([buildPurchase()]);

    expect(await billing.purchase('yearly')).toMatchObject({premium: true, plan: 'yearly'});
  });

  test.each([
    ['cancelled', 'cancelled', []],
    ['pending', 'pending', []],
    ['pending', 'completed', [buildPurchase({isPending: true})]],
  ] as const)('rejects as %s after an unpaid %s result', async (reason, status, purchases) => {
    store.purchase.mockResolvedValue({status, purchases: [...purchases]});

    await expect(billing.purchase('yearly')).rejects.toMatchObject({reason});
  });
});

describe('restore', () => {
  test('does not prompt for credentials when the device knows the subscription', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.restore()).toMatchObject({plan: 'yearly'});
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('finds a subscription that an App Store sync delivers', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toMatchObject({plan: 'yearly'});
  });

  test('returns null on Android without a sync', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await billing.restore()).toBeNull();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

test('onChange reports the entitlement after a store event', async () => {
  const entitlement = new Promise(resolve => billing.onChange(resolve));
  store.getPurchases.mockResolvedValue([buildPurchase()]);

  const [, emitChange] = store.addListener.mock.calls[0];
  emitChange();

  expect(await entitlement).toMatchObject({premium: true, plan: 'yearly'});
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)('opens the subscription settings on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
