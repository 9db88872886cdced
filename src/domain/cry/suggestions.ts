import type {CryReason} from './types';

export type Suggestion =
  'feed' | 'nap' | 'diaper' | 'comfort' | 'burp' | 'rocking' | 'cuddle' | 'sound';

const SUGGESTIONS_BY_REASON: Record<CryReason, Suggestion[]> = {
  hunger: ['feed'],
  tired: ['nap'],
  discomfort: ['diaper', 'comfort'],
  colic: ['burp', 'rocking'],
  attention: ['cuddle'],
};

/** Returns three or four suggestions: those of the top reason, one for the second, and a sound. */
export function listSuggestions(topReason: CryReason, secondReason: CryReason): Suggestion[] {
  return [...SUGGESTIONS_BY_REASON[topReason], SUGGESTIONS_BY_REASON[secondReason][0], 'sound'];
}
