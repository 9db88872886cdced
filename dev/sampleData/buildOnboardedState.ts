import type {BabyProfile} from '../../src/domain/babies/types';
import {FREE_ENTITLEMENT} from '../../src/domain/premium/entitlement';
import type {Settings} from '../../src/domain/settings/types';
import type {PersistedState} from '../../src/domain/storage/persistedState';
import {initialSettings} from '../../src/redux/slices/settingsSlice';

export type StateOverrides = Partial<Omit<PersistedState, 'settings'>> & {
  settings?: Partial<Settings>;
};

/** Returns the state of a free user who has finished onboarding with `baby`. */
export function buildOnboardedState(
  baby: BabyProfile,
  overrides: StateOverrides = {},
): PersistedState {
  return {
    babies: [baby],
    feedTimers: [],
    cryFeedback: [],
    cryUsage: {date: null, checkCount: 0},
    mixes: [],
    milestones: [],
    chat: [],
    entitlement: {...FREE_ENTITLEMENT, checkedAt: null},
    ...overrides,
    settings: {
      ...initialSettings,
      activeBabyId: baby.id,
      disclaimerAcceptedAt: baby.createdAt,
      trackingConsent: 'denied',
      ...overrides.settings,
    },
  };
}
