import {z} from 'zod';
import {instantSchema} from '../time/types';

export const settingsSchema = z.object({
  activeBabyId: z.string().nullable(),
  units: z.enum(['metric', 'imperial']),
  napReminder: z.boolean(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  assistantConsentAt: instantSchema.nullable(),
  trackingConsent: z.enum(['granted', 'denied', 'unasked']),
  isInstallReported: z.boolean(),
  lastBackup: z.object({createdAt: instantSchema, entryCount: z.int()}).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
