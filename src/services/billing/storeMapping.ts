import type {StoreOffer, StorePurchase} from '../../../modules/store-billing';
import {PLAN_IDS, type Entitlement, type Plan, type PlanId} from '../../domain/premium/types';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  weekly: 'app.hushlet.premium.weekly',
  yearly: 'app.hushlet.premium.yearly',
};

const DAYS_PER_PERIOD_UNIT: Record<string, number> = {D: 1, W: 7, M: 30, Y: 365};

function getTrialDayCount({pricingPhases}: StoreOffer): number | null {
  const [firstPhase] = pricingPhases;
  const period = /^P(\d+)([DWMY])$/.exec(firstPhase.period);
  if (pricingPhases.length !== 2 || firstPhase.price !== 0 || !period) {
    return null;
  }
  return Number(period[1]) * DAYS_PER_PERIOD_UNIT[period[2]];
}

/** Prefers a free trial to the regular price. The paywall can state no other offer's terms. */
export function selectOffer(offers: StoreOffer[], planId: PlanId): StoreOffer {
  const productId = PRODUCT_IDS[planId];
  const productOffers = offers.filter(offer => offer.productId === productId);
  const selectedOffer =
    productOffers.find(offer => getTrialDayCount(offer) !== null) ??
    productOffers.find(offer => offer.pricingPhases.length === 1);
  if (!selectedOffer) {
    throw new Error(`The store returned no offer for ${productId}`);
  }
  return selectedOffer;
}

export function convertToPlan(offer: StoreOffer, planId: PlanId): Plan {
  const {price, formattedPrice, currencyCode} = offer.pricingPhases[offer.pricingPhases.length - 1];
  return {id: planId, price, formattedPrice, currencyCode, trialDayCount: getTrialDayCount(offer)};
}

/** Returns null without a paid-for plan. With both plans, it returns the longer one. */
export function findEntitlement(purchases: StorePurchase[]): Entitlement | null {
  for (const planId of PLAN_IDS.toReversed()) {
    const purchase = purchases.find(
      ({productId, isPending}) => productId === PRODUCT_IDS[planId] && !isPending,
    );
    if (purchase) {
      const expiresAtMs = purchase.gracePeriodExpiresAtMs ?? purchase.expiresAtMs;
      return {
        premium: true,
        plan: planId,
        expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
        inTrial: purchase.isInTrial,
      };
    }
  }
  return null;
}
