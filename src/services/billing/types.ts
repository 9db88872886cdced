import type {Entitlement, Plan, PlanId} from '../../domain/premium/types';

/** Each promise rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Asks the store without prompting the user. */
  getEntitlement(): Promise<Entitlement>;
  /** Rejects with `IncompletePurchaseError` when the purchase is cancelled or pending. */
  purchase(planId: PlanId): Promise<Entitlement>;
  /** May prompt for the store account. Resolves to null without an active subscription. */
  restore(): Promise<Entitlement | null>;
  /** Reports changes made outside the app, such as a renewal. Returns an unsubscribe function. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
