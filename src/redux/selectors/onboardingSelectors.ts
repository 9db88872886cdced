import {routes} from '../../constants/routes';
import type {RootState} from '../types';

type OnboardingStep =
  typeof routes.BABY_DETAILS | typeof routes.DISCLAIMER | typeof routes.TRACKING;

/** Returns the first incomplete step, or null when onboarding is complete. */
export function selectNextOnboardingStep({babies, settings}: RootState): OnboardingStep | null {
  if (babies.length === 0) {
    return routes.BABY_DETAILS;
  }
  if (settings.disclaimerAcceptedAt === null) {
    return routes.DISCLAIMER;
  }
  return settings.trackingConsent === 'unasked' ? routes.TRACKING : null;
}

export function selectIsOnboarded(state: RootState): boolean {
  return selectNextOnboardingStep(state) === null;
}
