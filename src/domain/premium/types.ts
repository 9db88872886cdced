import {z} from 'zod';
import {instantSchema} from '../time/types';

export const PLAN_IDS = ['weekly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** A subscription plan as the store offers it to this account. */
export type Plan = {
  id: PlanId;
  price: number;
  formattedPrice: string;
  currencyCode: string;
  /** Null when the plan has no free trial or the account has used it. */
  trialDayCount: number | null;
};

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: instantSchema.nullable(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const cachedEntitlementSchema = entitlementSchema.extend({
  /** The time of the last successful store query. */
  checkedAt: instantSchema.nullable(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
