import {mean, median, pairs} from 'd3-array';
import {millisecondsInWeek} from 'date-fns/constants';
import {getMinutesBetween} from '../../../src/domain/sleep/episodes';
import {getSleepGuideline, getTypicalWakeMinutes} from '../../../src/domain/sleep/guideline';
import {predictNextNap, type NapParameters} from '../../../src/domain/sleep/napPrediction';
import type {DiarySnapshot} from '../../../src/domain/sleep/types';
import {getAgeTableMinutes} from './ageTable';
import {getSnapshotAt, type Diary} from './loadDiaries';

/** `snapshot.now` is the wake time, and the next nap began `windowMinutes` later. */
export type NapSample = {snapshot: DiarySnapshot; windowMinutes: number};

export type NapMetrics = {sampleCount: number; maeMinutes: number; ageTableMaeMinutes: number};

/** Returns the wakings from 06:00 to 16:00 that a nap followed, after the first week of the diary. */
export function listNapSamples(diary: Diary): NapSample[] {
  const sleeps = diary.events.sleep;
  return pairs(sleeps).flatMap(([{endMs: wakeMs}, nap]) => {
    const wakeHour = new Date(wakeMs).getHours();
    const windowMinutes = getMinutesBetween(wakeMs, nap.startMs);
    const isScored =
      wakeHour >= 6 &&
      wakeHour < 16 &&
      nap.startMs < new Date(wakeMs).setHours(19, 0, 0, 0) &&
      windowMinutes <= 360 &&
      getMinutesBetween(nap.startMs, nap.endMs) <= 240 &&
      wakeMs >= sleeps[0].startMs + millisecondsInWeek;
    return isScored ? [{snapshot: getSnapshotAt(diary, wakeMs), windowMinutes}] : [];
  });
}

/** Where the app shows no prediction, the middle of its guideline window is scored. */
export function computeNapError(sample: NapSample, parameters?: NapParameters): number {
  const {baby, now} = sample.snapshot;
  const prediction = predictNextNap(sample.snapshot, now, parameters);
  const predictedMinutes = prediction
    ? getMinutesBetween(now.getTime(), prediction.time.getTime())
    : getTypicalWakeMinutes(getSleepGuideline(baby, now));
  return Math.abs(predictedMinutes - sample.windowMinutes);
}

function computeAgeTableError({snapshot, windowMinutes}: NapSample): number {
  return Math.abs(getAgeTableMinutes('sleep', snapshot.now.getTime()) - windowMinutes);
}

export function computeNapMetrics(samples: NapSample[]): NapMetrics {
  return {
    sampleCount: samples.length,
    maeMinutes: mean(samples, sample => computeNapError(sample)) ?? NaN,
    ageTableMaeMinutes: mean(samples, computeAgeTableError) ?? NaN,
  };
}

/** Measures how often a prediction is shown, how often its range holds the nap, and its width. */
export function computeRangeMetrics(samples: NapSample[]): Record<string, number> {
  const ranges = samples.flatMap(({snapshot, windowMinutes}) => {
    const prediction = predictNextNap(snapshot, snapshot.now);
    if (!prediction) {
      return [];
    }
    const low = getMinutesBetween(snapshot.now.getTime(), prediction.earliestTime.getTime());
    const high = getMinutesBetween(snapshot.now.getTime(), prediction.latestTime.getTime());
    return [{widthMinutes: high - low, isCovered: windowMinutes >= low && windowMinutes <= high}];
  });
  return {
    shownFraction: ranges.length / samples.length,
    rangeCoverage: mean(ranges, range => Number(range.isCovered)) ?? NaN,
    medianRangeMinutes: median(ranges, range => range.widthMinutes) ?? NaN,
  };
}
