import type {CryUsage} from '../cry/types';
import type {CalendarDate} from '../time/types';

export const FREE_CRY_CHECKS_PER_DAY = 3;
const FREE_MILESTONE_COUNT = 4;

/** Everything that can need Premium. Sounds and articles carry their own `premium` flag. */
export type GatedFeature =
  | {type: 'cryCheck'; usage: CryUsage; today: CalendarDate}
  | {type: 'sound' | 'article'; premium: boolean}
  | {type: 'milestone'; stageIndex: number}
  | {type: 'assistant'};

export function countRemainingCryChecks(usage: CryUsage, today: CalendarDate): number {
  const usedCount = usage.date === today ? usage.checkCount : 0;
  return Math.max(0, FREE_CRY_CHECKS_PER_DAY - usedCount);
}

export function requiresPremium(feature: GatedFeature): boolean {
  switch (feature.type) {
    case 'cryCheck':
      return countRemainingCryChecks(feature.usage, feature.today) === 0;
    case 'sound':
    case 'article':
      return feature.premium;
    case 'milestone':
      // stageIndex starts at 1.
      return feature.stageIndex > FREE_MILESTONE_COUNT;
    case 'assistant':
      return true;
  }
}
