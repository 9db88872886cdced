import {min, range} from 'd3-array';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {Interval} from '../../diary/sleepIntervals';
import {getMinutesBetween, MAX_WAKE_WINDOW_MINUTES} from '../../sleep/episodes';
import {MAX_CARE_INTERVAL_MINUTES} from './getElapsedTimes';
import type {Need, NeedEvidence} from './types';

export type NeedHistory = {
  evidence: NeedEvidence;
  episodes: Interval[];
  /** Events per minute to assume where the history holds no similar moment. */
  priorRate: number;
};

export type KernelParameters = {
  /** The bandwidth of the log ratio of elapsed times, for the need whose rate is estimated. */
  ownBandwidth: number;
  /** The same for every logged need, so that a feed is compared at a similar time awake. */
  sharedBandwidth: number;
  /** The concentration of the von Mises kernel over the time of day. */
  clockConcentration: number;
  /** The weight of `priorRate`, in minutes of history. */
  priorMinutes: number;
};

/**
 * A past moment counts only inside these ranges. Below them, care is part of a routine such as
 * wake, diaper, feed. Above them, an entry is probably missing.
 */
export const ELAPSED_MINUTES_RANGES: Record<Need, {min: number; max: number}> = {
  feed: {min: 30, max: MAX_CARE_INTERVAL_MINUTES},
  sleep: {min: 15, max: MAX_WAKE_WINDOW_MINUTES},
  diaper: {min: 30, max: MAX_CARE_INTERVAL_MINUTES},
};

const SAMPLE_MINUTES = 5;

/** Returns ln(past elapsed time / current one)² at each of the ascending `timesMs`, or Infinity. */
function listSquaredDistances({evidence, episodes}: NeedHistory, timesMs: number[]): number[] {
  const limits = ELAPSED_MINUTES_RANGES[evidence.need];
  let nextIndex = 0;
  let lastEndMs = -Infinity;
  return timesMs.map(timeMs => {
    while (nextIndex < episodes.length && episodes[nextIndex].startMs < timeMs) {
      lastEndMs = episodes[nextIndex].endMs;
      nextIndex += 1;
    }
    const pastMinutes = getMinutesBetween(lastEndMs, timeMs);
    if (pastMinutes < limits.min || pastMinutes > limits.max) {
      return Infinity;
    }
    const distance = Math.log(pastMinutes / Math.max(evidence.elapsedMinutes, 1));
    return distance * distance;
  });
}

/** Returns, per history, the total similarity between the moments `timesMs` and `nowMs`. */
function sumWeights(
  histories: NeedHistory[],
  timesMs: number[],
  nowMs: number,
  {ownBandwidth, sharedBandwidth, clockConcentration}: KernelParameters,
): number[] {
  const distancesByNeed = histories.map(history => listSquaredDistances(history, timesMs));
  const sums = histories.map(() => 0);
  timesMs.forEach((timeMs, timeIndex) => {
    const totalDistance = distancesByNeed.reduce((sum, distances) => sum + distances[timeIndex], 0);
    if (totalDistance === Infinity) {
      return;
    }
    const clockAngle = (2 * Math.PI * (nowMs - timeMs)) / millisecondsInDay;
    const sharedLogWeight =
      clockConcentration * (Math.cos(clockAngle) - 1) - totalDistance / (2 * sharedBandwidth ** 2);
    distancesByNeed.forEach((distances, needIndex) => {
      sums[needIndex] += Math.exp(sharedLogWeight - distances[timeIndex] / (2 * ownBandwidth ** 2));
    });
  });
  return sums;
}

/**
 * Returns the hazard of each need in events per minute: how often that care started in past
 * moments like this one, divided by the time spent in such moments.
 */
export function estimateNeedRates(
  histories: NeedHistory[],
  now: Date,
  parameters: KernelParameters,
): Partial<Record<Need, number>> {
  const nowMs = now.getTime();
  const firstMs = min(histories, ({episodes}) => episodes[0]?.startMs) ?? nowMs;
  const stepMs = SAMPLE_MINUTES * millisecondsInMinute;
  const sampleTimesMs = range(firstMs + stepMs / 2, nowMs, stepMs);
  const sampleCounts = sumWeights(histories, sampleTimesMs, nowMs, parameters);

  const rates = histories.map(({evidence, episodes, priorRate}, index) => {
    const eventTimesMs = episodes.map(episode => episode.startMs);
    const eventCount = sumWeights(histories, eventTimesMs, nowMs, parameters)[index];
    const exposureMinutes = sampleCounts[index] * SAMPLE_MINUTES;
    const {priorMinutes} = parameters;
    const rate = (eventCount + priorMinutes * priorRate) / (exposureMinutes + priorMinutes);
    return [evidence.need, rate];
  });
  return Object.fromEntries(rates);
}
