import {z} from 'zod';
import {cryReasonSchema, reasonScoresSchema, storedCryFeaturesSchema} from '../cry/types';
import {instantSchema} from '../time/types';

const baseEntrySchema = z.object({
  id: z.string(),
  babyId: z.string(),
  startAt: instantSchema,
  /** On a sleep entry, null means that its timer is running. */
  endAt: instantSchema.nullable(),
  note: z.string().nullable(),
  updatedAt: instantSchema,
});

export const FEED_METHODS = ['breast', 'bottle'] as const;

export const BREAST_SIDES = ['left', 'right'] as const;
const breastSideSchema = z.enum(BREAST_SIDES);
export type BreastSide = z.infer<typeof breastSideSchema>;

export const SIDES = [...BREAST_SIDES, 'both'] as const;
const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;

export const DIAPER_KINDS = ['wet', 'dirty', 'mixed', 'dry'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

export const entrySchema = z.discriminatedUnion('type', [
  baseEntrySchema.extend({type: z.literal('sleep')}),
  baseEntrySchema.extend({
    type: z.literal('feed'),
    method: z.enum(FEED_METHODS),
    side: sideSchema.nullable(),
    amountMl: z.number().nullable(),
    leftDurationSeconds: z.number().nullable(),
    rightDurationSeconds: z.number().nullable(),
    /** The side on which a timed feed ended. */
    lastSide: breastSideSchema.optional(),
  }),
  baseEntrySchema.extend({
    type: z.literal('diaper'),
    /** Null when an imported row named no kind. */
    kind: z.enum(DIAPER_KINDS).nullable(),
  }),
  baseEntrySchema.extend({
    type: z.literal('solids'),
    food: z.string(),
    amountG: z.number().nullable(),
    reaction: z.string().nullable(),
  }),
  baseEntrySchema.extend({type: z.literal('temperature'), celsius: z.number()}),
  baseEntrySchema.extend({type: z.literal('weight'), kg: z.number()}),
  baseEntrySchema.extend({
    type: z.literal('medicine'),
    name: z.string(),
    /** Free text, as the user typed it. */
    amount: z.string().nullable(),
  }),
  baseEntrySchema.extend({
    type: z.literal('pumping'),
    side: sideSchema.nullable(),
    amountMl: z.number().nullable(),
  }),
  baseEntrySchema.extend({
    type: z.literal('cry'),
    topReason: cryReasonSchema,
    scores: reasonScoresSchema,
    features: storedCryFeaturesSchema,
  }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type EntryType = Entry['type'];
export type EntryOfType<Type extends EntryType> = Extract<Entry, {type: Type}>;
export type SleepEntry = EntryOfType<'sleep'>;
export type FeedEntry = EntryOfType<'feed'>;
export type TemperatureEntry = EntryOfType<'temperature'>;
export type WeightEntry = EntryOfType<'weight'>;
export type MedicineEntry = EntryOfType<'medicine'>;
export type CryEntry = EntryOfType<'cry'>;

/** An entry without the fields that saving assigns. */
export type EntryDraft<Type extends EntryType = EntryType> = Type extends EntryType
  ? Omit<EntryOfType<Type>, 'id' | 'babyId' | 'updatedAt'>
  : never;

/** The UTC month of an entry's `startAt`, `yyyy-MM`. */
export type MonthKey = string;

/** The entries of all babies. Each month is sorted by `startAt`, oldest first. */
export type EntriesByMonth = Record<MonthKey, Entry[]>;

/** A running breast feed, at most one per baby. It becomes an entry when it stops. */
export const feedTimerSchema = z.object({
  babyId: z.string(),
  startAt: instantSchema,
  /** Null while paused. */
  activeSide: breastSideSchema.nullable(),
  activeSideStartAt: instantSchema.nullable(),
  /** The latest `activeSide`, which a pause does not clear. */
  lastSide: breastSideSchema.optional(),
  /** The durations exclude the time since `activeSideStartAt`. */
  leftDurationSeconds: z.number(),
  rightDurationSeconds: z.number(),
});
export type FeedTimer = z.infer<typeof feedTimerSchema>;
