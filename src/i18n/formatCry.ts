import {getConfidence} from '../domain/cry/ranking/rankReasons';
import type {CryReason} from '../domain/cry/types';
import {i18n} from '.';

/** "Likely hungry" from a score of 0.5, otherwise "Possibly hungry". */
export function formatCryHeadline(reason: CryReason, score: number): string {
  return i18n.t(`cry.result.${getConfidence(score)}`, {reason: i18n.t(`cry.reasons.${reason}`)});
}
