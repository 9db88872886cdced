import {z} from 'zod';
import {chatMessageSchema} from '../assistant/types';
import {babyProfileSchema} from '../babies/types';
import {cryFeedbackSchema, cryUsageSchema} from '../cry/types';
import {feedTimerSchema} from '../diary/types';
import {milestoneProgressSchema} from '../milestones/types';
import {cachedEntitlementSchema} from '../premium/types';
import {settingsSchema} from '../settings/types';
import {mixSchema} from '../sounds/types';

/** Everything that is stored apart from diary entries. Each key is a Redux slice. */
export const persistedStateSchema = z.object({
  babies: z.array(babyProfileSchema),
  settings: settingsSchema,
  feedTimers: z.array(feedTimerSchema),
  cryFeedback: z.array(cryFeedbackSchema),
  cryUsage: cryUsageSchema,
  mixes: z.array(mixSchema),
  milestones: z.array(milestoneProgressSchema),
  chat: z.array(chatMessageSchema),
  entitlement: cachedEntitlementSchema,
});
export type PersistedState = z.infer<typeof persistedStateSchema>;

export const PERSISTED_SLICE_NAMES = persistedStateSchema.keyof().options;
