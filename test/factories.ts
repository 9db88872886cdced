import type {ChatMessage} from '../src/domain/assistant/types';
import type {BabyProfile} from '../src/domain/babies/types';
import {computeChangedMonths} from '../src/domain/diary/entryChanges';
import type {
  EntriesByMonth,
  Entry,
  EntryOfType,
  EntryType,
  SleepEntry,
} from '../src/domain/diary/types';
import type {MilestoneProgress} from '../src/domain/milestones/types';
import type {Mix} from '../src/domain/sounds/types';

export const BABY_ID = 'baby-1';

/** The default current time of tests, as local time. The default baby is then 10 weeks old. */
export const DEFAULT_NOW = '2027-01-14T14:20';

let entryCount = 0;
let messageCount = 0;

/** Converts a local time such as `2027-01-09T22:00`, or a time with an offset, to a UTC instant. */
export function toInstant(time: string): string {
  return new Date(time).toISOString();
}

export function buildBaby(overrides: Partial<BabyProfile> = {}): BabyProfile {
  return {
    id: BABY_ID,
    name: 'Mila',
    birthDate: '2026-11-02',
    dueDate: null,
    sex: 'f',
    lastWakeAt: null,
    createdAt: '2026-11-10T09:00:00.000Z',
    updatedAt: '2026-11-10T09:00:00.000Z',
    ...overrides,
  };
}

/** The builders accept local times for `startAt` and `endAt`. */
function createEntryBuilder<Type extends EntryType>(
  type: Type,
  details: Omit<EntryOfType<Type>, keyof SleepEntry>,
) {
  return (overrides: Partial<EntryOfType<Type>> = {}) => {
    entryCount += 1;
    const startAt = toInstant(overrides.startAt ?? '2027-01-14T10:00');
    return {
      id: `entry-${entryCount}`,
      babyId: BABY_ID,
      type,
      note: null,
      updatedAt: startAt,
      ...details,
      ...overrides,
      startAt,
      endAt: overrides.endAt ? toInstant(overrides.endAt) : null,
    } as unknown as EntryOfType<Type>;
  };
}

export const buildSleepEntry = createEntryBuilder('sleep', {});
export const buildFeedEntry = createEntryBuilder('feed', {
  method: 'bottle',
  side: null,
  amountMl: 90,
  leftDurationSeconds: null,
  rightDurationSeconds: null,
});
export const buildDiaperEntry = createEntryBuilder('diaper', {kind: 'wet'});
export const buildSolidsEntry = createEntryBuilder('solids', {
  food: 'Carrot',
  amountG: null,
  reaction: null,
});
export const buildTemperatureEntry = createEntryBuilder('temperature', {celsius: 36.8});
export const buildWeightEntry = createEntryBuilder('weight', {kg: 5.5});
export const buildMedicineEntry = createEntryBuilder('medicine', {name: 'Vitamin D', amount: null});
export const buildPumpingEntry = createEntryBuilder('pumping', {side: 'both', amountMl: 100});
export const buildCryEntry = createEntryBuilder('cry', {
  topReason: 'hunger',
  scores: {hunger: 0.6, discomfort: 0.1, tired: 0.2, colic: 0.02, attention: 0.08},
  features: {rmsDb: -20, cryRatio: 0.9, pauseRateHz: 0.8, pitchHz: 450},
});

export function groupEntriesByMonth(entries: Entry[]): EntriesByMonth {
  return computeChangedMonths({}, {added: entries});
}

export const CONSENT_SETTINGS = {assistantConsentAt: '2027-01-10T09:00:00.000Z'};

/** Accepts a local time for `createdAt`. */
export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  messageCount += 1;
  return {
    id: `message-${messageCount}`,
    babyId: BABY_ID,
    role: 'user',
    text: 'Is she sleeping enough?',
    status: 'sent',
    ...overrides,
    createdAt: toInstant(overrides.createdAt ?? '2027-01-14T14:10'),
  };
}

export function buildMix(overrides: Partial<Mix> = {}): Mix {
  return {
    id: 'mix-1',
    name: 'Bedtime',
    layers: [
      {soundId: 'sea', volume: 0.8},
      {soundId: 'pink-noise', volume: 0.2},
    ],
    createdAt: '2027-01-10T19:00:00.000Z',
    updatedAt: '2027-01-10T19:00:00.000Z',
    ...overrides,
  };
}

export function buildMilestoneProgress(
  overrides: Partial<MilestoneProgress> = {},
): MilestoneProgress {
  return {
    babyId: BABY_ID,
    milestoneId: 'smiles-back',
    achievedOn: '2026-12-20',
    photoUri: null,
    note: null,
    updatedAt: '2026-12-20T09:00:00.000Z',
    ...overrides,
  };
}
