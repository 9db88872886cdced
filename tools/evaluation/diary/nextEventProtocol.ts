import {bisector, greatest, mean} from 'd3-array';
import {millisecondsInDay, millisecondsInWeek} from 'date-fns/constants';
import {rankReasons} from '../../../src/domain/cry/ranking/rankReasons';
import {NEUTRAL_FEATURES} from '../../../src/domain/cry/ranking/soundTerm';
import {
  NEEDS,
  REASON_BY_NEED,
  type CareSnapshot,
  type Need,
  type ReasonRanking,
} from '../../../src/domain/cry/ranking/types';
import type {CryReason} from '../../../src/domain/cry/types';
import type {Interval} from '../../../src/domain/diary/sleepIntervals';
import {getMinutesBetween} from '../../../src/domain/sleep/episodes';
import {getAgeTableMinutes} from './ageTable';
import {getSnapshotAt, type Diary} from './loadDiaries';

/** The care of type `need` began at `snapshot.now`. */
export type EventSample = {snapshot: CareSnapshot; need: Need; mostOverdueNeed: Need};

export type Outcome = {need: Need; isCorrect: boolean};

export type EventMetrics = {
  sampleCount: number;
  balancedAccuracy: number;
  overdueRatioBalancedAccuracy: number;
  highConfidencePrecision: number;
};

/** Closer events belong to a routine such as wake, diaper, feed. */
const MIN_ELAPSED_MINUTES: Record<Need, number> = {feed: 30, sleep: 15, diaper: 30};

const countEventsBefore = bisector((event: Interval) => event.startMs).left;

function getElapsedMinutes(events: Interval[], timeMs: number): number {
  return getMinutesBetween(events[countEventsBefore(events, timeMs) - 1].endMs, timeMs);
}

/** Every type has been logged for a week and twice in 24 h, and none has just happened. */
function isScored({events}: Diary, timeMs: number): boolean {
  return NEEDS.every(need => {
    const lastDayCount =
      countEventsBefore(events[need], timeMs) -
      countEventsBefore(events[need], timeMs - millisecondsInDay);
    return (
      lastDayCount >= 2 &&
      timeMs >= events[need][0].startMs + millisecondsInWeek &&
      getElapsedMinutes(events[need], timeMs) >= MIN_ELAPSED_MINUTES[need]
    );
  });
}

function findMostOverdueNeed({events}: Diary, timeMs: number): Need {
  const getOverdueRatio = (need: Need): number =>
    getElapsedMinutes(events[need], timeMs) / getAgeTableMinutes(need, timeMs);
  return greatest(NEEDS, getOverdueRatio) ?? 'feed';
}

export function listEventSamples(diary: Diary): EventSample[] {
  return NEEDS.flatMap(need =>
    diary.events[need]
      .filter(({startMs}) => isScored(diary, startMs))
      .map(({startMs}) => ({
        snapshot: getSnapshotAt(diary, startMs),
        need,
        mostOverdueNeed: findMostOverdueNeed(diary, startMs),
      })),
  );
}

export function getOutcome({need}: EventSample, predictedReason: CryReason | undefined): Outcome {
  return {need, isCorrect: predictedReason === REASON_BY_NEED[need]};
}

function computeAccuracy(outcomes: Outcome[]): number {
  return mean(outcomes, outcome => Number(outcome.isCorrect)) ?? NaN;
}

export function computeBalancedAccuracy(outcomes: Outcome[]): number {
  const computeRecall = (need: Need): number =>
    computeAccuracy(outcomes.filter(outcome => outcome.need === need));
  return mean(NEEDS, computeRecall) ?? NaN;
}

export function rankSample({snapshot}: EventSample): ReasonRanking {
  return rankReasons({...snapshot, features: NEUTRAL_FEATURES, feedback: []});
}

/** Colic or attention as the top reason counts as wrong, because neither has an event. */
export function computeEventMetrics(samples: EventSample[]): EventMetrics {
  const rankings = samples.map(rankSample);
  const outcomes = samples.map((sample, index) => getOutcome(sample, rankings[index].topReason));
  return {
    sampleCount: samples.length,
    balancedAccuracy: computeBalancedAccuracy(outcomes),
    overdueRatioBalancedAccuracy: computeBalancedAccuracy(
      samples.map(sample => getOutcome(sample, REASON_BY_NEED[sample.mostOverdueNeed])),
    ),
    highConfidencePrecision: computeAccuracy(
      outcomes.filter((_, index) => rankings[index].confidence === 'likely'),
    ),
  };
}
