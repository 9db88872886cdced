import {z} from 'zod';
import {calendarDateSchema, instantSchema} from '../time/types';

export const CRY_REASONS = ['hunger', 'discomfort', 'tired', 'colic', 'attention'] as const;
export const cryReasonSchema = z.enum(CRY_REASONS);
export type CryReason = z.infer<typeof cryReasonSchema>;

/** One score from 0 to 1 per reason; the scores sum to 1. */
export const reasonScoresSchema = z.record(cryReasonSchema, z.number());
export type ReasonScores = z.infer<typeof reasonScoresSchema>;

/** The features that a cry entry stores. */
export const storedCryFeaturesSchema = z.object({
  /** Loudness in dB relative to full scale. */
  rmsDb: z.number(),
  /** Fraction of the clip's frames that hold crying, breath pauses included. */
  cryRatio: z.number(),
  pauseRateHz: z.number(),
  /** Median fundamental frequency; 0 when no frame has a clear pitch. */
  pitchHz: z.number(),
});

export type CryFeatures = z.infer<typeof storedCryFeaturesSchema> & {
  /** 0 when the clip has no pause. */
  meanPauseSeconds: number;
  /** From 0 (uneven) to 1 (evenly spaced bouts); null with too few bouts to measure. */
  boutRegularity: number | null;
};

export type ClipAnalysis = {isCryDetected: boolean; features: CryFeatures};

/** An answer to "What helped?". */
export const cryFeedbackSchema = z.object({
  babyId: z.string(),
  /** The time of the cry check. With `babyId`, it identifies the answer. */
  createdAt: instantSchema,
  reason: cryReasonSchema,
});
export type CryFeedback = z.infer<typeof cryFeedbackSchema>;

/** The number of checks that named a reason on the local `date`. */
export const cryUsageSchema = z.object({date: calendarDateSchema.nullable(), checkCount: z.int()});
export type CryUsage = z.infer<typeof cryUsageSchema>;
