import {buildOnboardedState, type StateOverrides} from '../dev/sampleData/buildOnboardedState';
import type {Seed} from '../dev/sampleData/seedStorage';
import type {Entry} from '../src/domain/diary/types';
import {buildBaby} from './factories';

export type SeedOptions = {
  /** Changes to the state of an onboarded free user with one 10-week-old. */
  state?: StateOverrides;
  entries?: Entry[];
  isFreshInstall?: boolean;
};

export function buildSeed({state, entries = [], isFreshInstall = false}: SeedOptions): Seed {
  return {state: isFreshInstall ? null : buildOnboardedState(buildBaby(), state), entries};
}
