import {z} from 'zod';
import {type CalendarDate, calendarDateSchema, instantSchema} from '../time/types';

export type Milestone = {
  id: string;
  /** From 1 to 16. */
  stageIndex: number;
  title: string;
  /** The age in months by which at least 75% of babies have the skill. */
  expectedMonth: number;
  description: string;
  /** Something for the parent to try. */
  activity: string;
};

/** Admits no path separator, so a name from a backup cannot leave the photo directory. */
export const photoFileNameSchema = z.string().regex(/^[\w-]+\.\w+$/);

/** Identified by `babyId` and `milestoneId`. */
export const milestoneProgressSchema = z.object({
  babyId: z.string(),
  milestoneId: z.string(),
  /** Null after unmarking. The record stays, so that its `updatedAt` can be compared in a restore. */
  achievedOn: calendarDateSchema.nullable(),
  /** A file name in the photo directory, because iOS container paths change across updates. */
  photoUri: photoFileNameSchema.nullable(),
  note: z.string().nullable(),
  updatedAt: instantSchema,
});
export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;

export type Achievement = Pick<MilestoneProgress, 'photoUri' | 'note'> & {achievedOn: CalendarDate};

/** One baby's achieved stages, keyed by milestone id. */
export type AchievementsById = Partial<Record<string, Achievement>>;
