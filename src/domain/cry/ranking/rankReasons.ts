import {sort, sum} from 'd3-array';
import {addMonths} from 'date-fns/addMonths';
import {getAgeWeeks} from '../../babies/age';
import type {BabyProfile} from '../../babies/types';
import {getDayStart} from '../../time/calendarDate';
import {CRY_REASONS, type CryReason, type ReasonScores} from '../types';
import {computeDiaryTerm} from './diaryTerm';
import {computeFeedbackTerm} from './feedbackTerm';
import {computeSoundTerm} from './soundTerm';
import {REASON_BY_NEED, type NeedEvidence, type RankingInput, type ReasonRanking} from './types';

const LIKELY_SCORE = 0.5;
const MAX_UNSUPPORTED_SCORE = 0.49;

const COLIC_END_MONTHS = 5;
const COLIC_PEAK = {minAgeWeeks: 2, maxAgeWeeks: 12, startHour: 16, factor: 2.5};

function mapReasons(getScore: (reason: CryReason) => number): ReasonScores {
  return Object.fromEntries(CRY_REASONS.map(reason => [reason, getScore(reason)])) as ReasonScores;
}

function listOfferedReasons(baby: BabyProfile, now: Date): CryReason[] {
  const isColicOffered = now < addMonths(getDayStart(baby.birthDate), COLIC_END_MONTHS);
  return CRY_REASONS.filter(reason => reason !== 'colic' || isColicOffered);
}

/** Crying without a cause clusters in the late afternoon and evening of the first three months. */
function isInColicPeak(baby: BabyProfile, now: Date): boolean {
  const ageWeeks = getAgeWeeks(baby, now);
  return (
    ageWeeks >= COLIC_PEAK.minAgeWeeks &&
    ageWeeks <= COLIC_PEAK.maxAgeWeeks &&
    now.getHours() >= COLIC_PEAK.startHour
  );
}

/** Only a reason with its own diary evidence can be "likely", which excludes colic and attention. */
function isSupportedByDiary(reason: CryReason, needs: NeedEvidence[]): boolean {
  return needs.some(({need}) => REASON_BY_NEED[need] === reason);
}

/** Moves the scores towards equality until `topScore` equals the cap. Order and sum are kept. */
function capScores(scores: ReasonScores, topScore: number, reasons: CryReason[]): ReasonScores {
  const meanScore = 1 / reasons.length;
  const scale = (MAX_UNSUPPORTED_SCORE - meanScore) / (topScore - meanScore);
  return mapReasons(reason =>
    reasons.includes(reason) ? meanScore + scale * (scores[reason] - meanScore) : 0,
  );
}

export function getConfidence(topScore: number): ReasonRanking['confidence'] {
  return topScore >= LIKELY_SCORE ? 'likely' : 'possibly';
}

/** Scores the reasons for a cry from its sound, the diary and what helped before. */
export function rankReasons(input: RankingInput): ReasonRanking {
  const reasons = listOfferedReasons(input.baby, input.now);
  const isColicPeak = isInColicPeak(input.baby, input.now);
  const sound = computeSoundTerm(input.features);
  const diary = computeDiaryTerm(input);
  const feedback = computeFeedbackTerm(input, reasons);

  const weights = mapReasons(reason =>
    reasons.includes(reason)
      ? sound.weights[reason] * diary.weights[reason] * feedback.weights[reason]
      : 0,
  );
  if (isColicPeak) {
    weights.colic *= COLIC_PEAK.factor;
  }
  const totalWeight = sum(Object.values(weights));
  const [topReason, secondReason] = sort(reasons, reason => -weights[reason]);

  let scores = mapReasons(reason => weights[reason] / totalWeight);
  if (scores[topReason] > MAX_UNSUPPORTED_SCORE && !isSupportedByDiary(topReason, diary.evidence)) {
    scores = capScores(scores, scores[topReason], reasons);
  }

  return {
    scores,
    topReason,
    secondReason,
    confidence: getConfidence(scores[topReason]),
    evidence: {
      sound: sound.evidence,
      needs: sort(diary.evidence, ({need}) => -weights[REASON_BY_NEED[need]]),
      feedback: feedback.evidence,
      isColicPeak,
    },
  };
}
