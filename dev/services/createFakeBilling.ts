import {addDays} from 'date-fns/addDays';
import {FREE_ENTITLEMENT} from '../../src/domain/premium/entitlement';
import {IncompletePurchaseError} from '../../src/domain/premium/IncompletePurchaseError';
import type {Entitlement, Plan, PlanId} from '../../src/domain/premium/types';
import type {Billing} from '../../src/services/billing/types';

/** `restorable` is an active yearly plan that this device learns of only through `restore()`. */
export const SUBSCRIPTION_STATES = [
  'none',
  'trial',
  'weekly',
  'yearly',
  'expired',
  'restorable',
] as const;
export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'fail', 'pending'] as const;

export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export type FakeBilling = Billing & {
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  isReachable: boolean;
  latencyMs: number;
  getState(): SubscriptionState;
  /** Changes the store account's subscription, and reports it while the store is reachable. */
  setState(state: SubscriptionState): void;
};

const TRIAL_DAY_COUNT = 3;
const ACTIVE_STATES: Partial<Record<SubscriptionState, {plan: PlanId; dayCount: number}>> = {
  trial: {plan: 'weekly', dayCount: TRIAL_DAY_COUNT},
  weekly: {plan: 'weekly', dayCount: 7},
  yearly: {plan: 'yearly', dayCount: 365},
};

/** An active subscription always has a full period left. */
function buildEntitlement(state: SubscriptionState): Entitlement {
  const subscription = ACTIVE_STATES[state];
  if (!subscription) {
    return FREE_ENTITLEMENT;
  }
  const expiresAt = addDays(new Date(), subscription.dayCount).toISOString();
  return {premium: true, plan: subscription.plan, expiresAt, inTrial: state === 'trial'};
}

function buildPlans(state: SubscriptionState): Plan[] {
  const trialDayCount = state === 'none' ? TRIAL_DAY_COUNT : null;
  return [
    {id: 'weekly', price: 4.99, formattedPrice: '$4.99', currencyCode: 'USD', trialDayCount},
    {
      id: 'yearly',
      price: 39.99,
      formattedPrice: '$39.99',
      currencyCode: 'USD',
      trialDayCount: null,
    },
  ];
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let state: SubscriptionState = 'none';

  async function simulateRequest(): Promise<void> {
    if (billing.latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, billing.latencyMs));
    }
    if (!billing.isReachable) {
      throw new Error('The fake store is unreachable');
    }
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'succeed',
    isReachable: true,
    latencyMs: 0,
    getState: () => state,
    setState(newState) {
      state = newState;
      if (billing.isReachable) {
        listeners.forEach(listener => listener(buildEntitlement(state)));
      }
    },
    async getPlans() {
      await simulateRequest();
      return buildPlans(state);
    },
    async getEntitlement() {
      await simulateRequest();
      return buildEntitlement(state);
    },
    async purchase(planId) {
      await simulateRequest();
      switch (billing.purchaseOutcome) {
        case 'cancel':
          throw new IncompletePurchaseError('cancelled');
        case 'pending':
          throw new IncompletePurchaseError('pending');
        case 'fail':
          throw new Error('The fake store declined the payment');
        case 'succeed':
          billing.setState(planId === 'weekly' && state === 'none' ? 'trial' : planId);
          return buildEntitlement(state);
      }
    },
    async restore() {
      await simulateRequest();
      if (state === 'restorable') {
        billing.setState('yearly');
      }
      const entitlement = buildEntitlement(state);
      return entitlement.premium ? entitlement : null;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: simulateRequest,
  };
  return billing;
}
