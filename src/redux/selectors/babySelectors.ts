import type {BabyProfile} from '../../domain/babies/types';
import type {RootState} from '../types';

export function selectBabies(state: RootState): BabyProfile[] {
  return state.babies;
}

export function selectHasSeveralBabies(state: RootState): boolean {
  return state.babies.length > 1;
}

/** Falls back to the first baby when `activeBabyId` names a removed one. Null before onboarding. */
export function selectOptionalActiveBaby({babies, settings}: RootState): BabyProfile | null {
  return babies.find(baby => baby.id === settings.activeBabyId) ?? babies[0] ?? null;
}

/** For code that runs only after onboarding. */
export function selectActiveBaby(state: RootState): BabyProfile {
  const baby = selectOptionalActiveBaby(state);
  if (!baby) {
    throw new Error('Expected a baby profile; selectActiveBaby was called before onboarding');
  }
  return baby;
}
