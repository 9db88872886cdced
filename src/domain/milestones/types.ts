import {z} from 'zod';
import {calendarDateSchema, instantSchema} from '../time/types';

/** Identified by `babyId` and `milestoneId`. */
export const milestoneProgressSchema = z.object({
  babyId: z.string(),
  milestoneId: z.string(),
  achievedOn: calendarDateSchema.nullable(),
  /** A file name in the photo directory, because iOS container paths change across updates. */
  photoUri: z.string().nullable(),
  note: z.string().nullable(),
  updatedAt: instantSchema,
});
export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;
