import {Linking, Platform} from 'react-native';
import StoreBilling, {type StoreOffer, type StorePurchase} from '../../../modules/store-billing';
import {FREE_ENTITLEMENT} from '../../domain/premium/entitlement';
import {IncompletePurchaseError} from '../../domain/premium/IncompletePurchaseError';
import {PLAN_IDS, type Entitlement, type Plan, type PlanId} from '../../domain/premium/types';
import {convertToPlan, findEntitlement, PRODUCT_IDS, selectOffer} from './storeMapping';
import type {Billing} from './types';

const QUERY_TIMEOUT_MS = 15000;
const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Neither store limits the duration of a query. */
function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Store query exceeded ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Google Play refunds a purchase that is unacknowledged after 3 days. A failure does not withhold
 * the entitlement, because the next query acknowledges the purchase again.
 */
function acknowledgePurchases(purchases: StorePurchase[]): void {
  for (const {isPending, unacknowledgedToken} of purchases) {
    if (unacknowledgedToken && !isPending) {
      StoreBilling.acknowledgePurchase(unacknowledgedToken).catch(() => undefined);
    }
  }
}

function queryOffers(): Promise<StoreOffer[]> {
  return applyTimeout(StoreBilling.getOffers(Object.values(PRODUCT_IDS)));
}

async function queryPurchases(): Promise<StorePurchase[]> {
  const purchases = await applyTimeout(StoreBilling.getPurchases());
  acknowledgePurchases(purchases);
  return purchases;
}

async function getPlans(): Promise<Plan[]> {
  const offers = await queryOffers();
  return PLAN_IDS.map(planId => convertToPlan(selectOffer(offers, planId), planId));
}

async function getEntitlement(): Promise<Entitlement> {
  const entitlement = findEntitlement(await queryPurchases());
  // Offline, the store answers from a cache that misses renewals and cancellations. An answer
  // without an expiry therefore counts only after a product query, which needs the network.
  if (!entitlement?.expiresAt) {
    await queryOffers();
  }
  return entitlement ?? FREE_ENTITLEMENT;
}

/** Returns the entitlement that `purchases` grant, and throws when the only payment is pending. */
function resolvePurchases(purchases: StorePurchase[]): Entitlement | null {
  const entitlement = findEntitlement(purchases);
  if (!entitlement && purchases.some(({isPending}) => isPending)) {
    throw new IncompletePurchaseError('pending');
  }
  return entitlement;
}

async function purchase(planId: PlanId): Promise<Entitlement> {
  // Google Play would bill a second plan beside one that is active or pending.
  const existingEntitlement = resolvePurchases(await queryPurchases());
  if (existingEntitlement) {
    return existingEntitlement;
  }

  const {productId, offerToken} = selectOffer(await queryOffers(), planId);
  const {status, purchases} = await StoreBilling.purchase(productId, offerToken);
  if (status === 'cancelled' || status === 'pending') {
    throw new IncompletePurchaseError(status);
  }

  acknowledgePurchases(purchases);
  const entitlement = resolvePurchases(purchases) ?? resolvePurchases(await queryPurchases());
  if (!entitlement) {
    throw new Error(`No purchase of ${productId} exists after status "${status}"`);
  }
  return entitlement;
}

async function restore(): Promise<Entitlement | null> {
  let entitlement = await getEntitlement();
  if (!entitlement.premium && Platform.OS === 'ios') {
    await StoreBilling.syncPurchases();
    entitlement = await getEntitlement();
  }
  return entitlement.premium ? entitlement : null;
}

function onChange(listener: (entitlement: Entitlement) => void): () => void {
  const subscription = StoreBilling.addListener('onPurchasesChange', () => {
    // After a failed query the cached entitlement applies until the next one.
    getEntitlement().then(listener, () => undefined);
  });
  return () => subscription.remove();
}

async function openSubscriptionSettings(): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
  );
}

export function createBilling(): Billing {
  return {getPlans, getEntitlement, purchase, restore, onChange, openSubscriptionSettings};
}
