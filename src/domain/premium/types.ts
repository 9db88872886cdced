import {z} from 'zod';
import {instantSchema} from '../time/types';

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(['weekly', 'yearly']).nullable(),
  expiresAt: instantSchema.nullable(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const cachedEntitlementSchema = entitlementSchema.extend({
  /** The time of the last successful store query. */
  checkedAt: instantSchema.nullable(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
