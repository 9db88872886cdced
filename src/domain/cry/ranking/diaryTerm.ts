import {median, pairs} from 'd3-array';
import {subDays} from 'date-fns/subDays';
import {getCorrectedAgeWeeks} from '../../babies/age';
import {listEntriesInRange} from '../../diary/entryQueries';
import type {Interval} from '../../diary/sleepIntervals';
import {getMinutesBetween, listEpisodes} from '../../sleep/episodes';
import {getSleepGuideline, getTypicalWakeMinutes} from '../../sleep/guideline';
import type {DiarySnapshot} from '../../sleep/types';
import {
  ELAPSED_MINUTES_RANGES,
  estimateNeedRates,
  type KernelParameters,
  type NeedHistory,
} from './estimateNeedRates';
import {getElapsedTimes} from './getElapsedTimes';
import {
  NEEDS,
  REASON_BY_NEED,
  type CareSnapshot,
  type ElapsedTime,
  type Need,
  type NeedEvidence,
  type ReasonWeights,
} from './types';

export type DiaryParameters = KernelParameters & {
  /** Scales the diaper rate, whose peak is flatter than the others' and would rarely rank first. */
  diaperFactor: number;
};

/** Selected by `npm run tune:diary`. */
const DIARY_PARAMETERS: DiaryParameters = {
  ownBandwidth: 0.25,
  sharedBandwidth: 0.8,
  clockConcentration: 1,
  priorMinutes: 60,
  diaperFactor: 1.5,
};

const HISTORY_DAYS = 14;
const MIN_INTERVAL_COUNT = 5;

/** A weight of 1 is a need that is just due, which is one event in this many minutes. */
const MINUTES_PER_DUE_EVENT = 90;
const MAX_OVERDUE_RATIO = 2;
const PRIOR_FACTORS: Record<Need, number> = {feed: 1, sleep: 1, diaper: 0.6};

/** The weights without evidence. A need counts as about halfway to due. */
const BASE_WEIGHTS: ReasonWeights = {
  hunger: 0.6,
  tired: 0.45,
  discomfort: 0.35,
  attention: 0.25,
  colic: 0.12,
};

const TYPICAL_DIAPER_MINUTES = 180;
/** Many parents log only some diapers, so after this many usual intervals one is probably missing. */
const STALE_DIAPER_RATIO = 3;

function getTypicalFeedMinutes(ageWeeks: number): number {
  if (ageWeeks < 4) {
    return 150;
  }
  if (ageWeeks < 22) {
    return 180;
  }
  return ageWeeks < 31 ? 210 : 240;
}

function getTypicalMinutes(need: Need, {baby, now}: DiarySnapshot): number {
  switch (need) {
    case 'feed':
      return getTypicalFeedMinutes(getCorrectedAgeWeeks(baby, now));
    case 'sleep':
      return getTypicalWakeMinutes(getSleepGuideline(baby, now));
    case 'diaper':
      return TYPICAL_DIAPER_MINUTES;
  }
}

function getUsualInterval(
  need: Need,
  episodes: Interval[],
  snapshot: DiarySnapshot,
): Pick<NeedEvidence, 'usualMinutes' | 'usualSource'> {
  const intervals = pairs(episodes, (previous, next) =>
    getMinutesBetween(previous.endMs, next.startMs),
  ).filter(minutes => minutes <= ELAPSED_MINUTES_RANGES[need].max);
  const ownMinutes = intervals.length >= MIN_INTERVAL_COUNT ? median(intervals) : undefined;
  return {
    usualMinutes: Math.round(ownMinutes ?? getTypicalMinutes(need, snapshot)),
    usualSource: ownMinutes === undefined ? 'age' : 'baby',
  };
}

/** A running sleep is no evidence: the baby may be settling, or may have just woken. */
function getUsableMinutes(need: Need, elapsed: ElapsedTime): number | null {
  const isUsable = elapsed.status === 'recent' || (elapsed.status === 'running' && need === 'feed');
  return isUsable ? elapsed.minutes : null;
}

function listNeedHistories(snapshot: CareSnapshot): NeedHistory[] {
  const {baby, entriesByMonth, now} = snapshot;
  const entries = listEntriesInRange(entriesByMonth, baby.id, subDays(now, HISTORY_DAYS), now);
  const elapsedTimes = getElapsedTimes(snapshot);
  return NEEDS.flatMap(need => {
    const elapsedMinutes = getUsableMinutes(need, elapsedTimes[need]);
    if (elapsedMinutes === null) {
      return [];
    }
    const episodes = listEpisodes(entries, need);
    const evidence = {need, elapsedMinutes, ...getUsualInterval(need, episodes, snapshot)};
    const overdueRatio = elapsedMinutes / evidence.usualMinutes;
    if (need === 'diaper' && overdueRatio > STALE_DIAPER_RATIO) {
      return [];
    }
    const priorWeight = PRIOR_FACTORS[need] * Math.min(overdueRatio, MAX_OVERDUE_RATIO);
    return [{evidence, episodes, priorRate: priorWeight / MINUTES_PER_DUE_EVENT}];
  });
}

/** Weighs the time since each logged need against this baby's own rhythm. */
export function computeDiaryTerm(
  snapshot: CareSnapshot,
  parameters = DIARY_PARAMETERS,
): {weights: ReasonWeights; evidence: NeedEvidence[]} {
  const histories = listNeedHistories(snapshot);
  // A need that is rarely logged keeps its prior. Matching on it would discard most of the history.
  const denseHistories = histories.filter(({evidence}) => evidence.usualSource === 'baby');
  const rates = estimateNeedRates(denseHistories, snapshot.now, parameters);

  const weights = {...BASE_WEIGHTS};
  for (const {evidence, priorRate} of histories) {
    const factor = evidence.need === 'diaper' ? parameters.diaperFactor : 1;
    const rate = rates[evidence.need] ?? priorRate;
    weights[REASON_BY_NEED[evidence.need]] = factor * rate * MINUTES_PER_DUE_EVENT;
  }
  return {weights, evidence: histories.map(history => history.evidence)};
}
