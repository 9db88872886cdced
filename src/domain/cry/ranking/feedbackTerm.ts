import {greatest, rollups, sort} from 'd3-array';
import {subDays} from 'date-fns/subDays';
import type {CryReason} from '../types';
import type {FeedbackEvidence, RankingInput, ReasonWeights} from './types';

const HISTORY_DAYS = 30;
const MAX_ANSWER_COUNT = 10;
/** Ten equal answers triple a reason's weight, so a need that is clearly due still ranks first. */
const WEIGHT_PER_ANSWER = 0.2;

/** Favours those of `reasons` that this baby's recent answers to "What helped?" name. */
export function computeFeedbackTerm(
  {feedback, baby, now}: RankingInput,
  reasons: CryReason[],
): {weights: ReasonWeights; evidence: FeedbackEvidence | null} {
  const earliestAt = subDays(now, HISTORY_DAYS).toISOString();
  const answers = sort(
    feedback.filter(
      ({babyId, createdAt, reason}) =>
        babyId === baby.id && createdAt >= earliestAt && reasons.includes(reason),
    ),
    answer => answer.createdAt,
  )
    .reverse()
    .slice(0, MAX_ANSWER_COUNT);
  const counts = rollups(
    answers,
    group => group.length,
    answer => answer.reason,
  ).map(([reason, helpedCount]) => ({reason, helpedCount, answerCount: answers.length}));

  const weights = {hunger: 1, discomfort: 1, tired: 1, colic: 1, attention: 1};
  for (const {reason, helpedCount} of counts) {
    weights[reason] += WEIGHT_PER_ANSWER * helpedCount;
  }
  return {weights, evidence: greatest(counts, count => count.helpedCount) ?? null};
}
