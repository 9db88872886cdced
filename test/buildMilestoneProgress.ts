import type {MilestoneProgress} from '../src/domain/milestones/types';
import {BABY_ID} from './factories';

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
