import {z} from 'zod';
import {calendarDateSchema, instantSchema} from '../time/types';

export const babyProfileSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  birthDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullable(),
  sex: z.enum(['f', 'm']).nullable(),
  /** A wake time that was logged without a sleep entry. */
  lastWakeAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type BabyProfile = z.infer<typeof babyProfileSchema>;
