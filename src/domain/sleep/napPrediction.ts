import {sum} from 'd3-array';
import {addMinutes} from 'date-fns/addMinutes';
import {millisecondsInHour, minutesInDay} from 'date-fns/constants';
import {subDays} from 'date-fns/subDays';
import {weightedMean, weightedQuantile} from 'simple-statistics';
import {listEntriesInRange} from '../diary/entryQueries';
import type {Interval} from '../diary/sleepIntervals';
import {getMinutesBetween, listEpisodes, MAX_WAKE_WINDOW_MINUTES} from './episodes';
import {getSleepGuideline, getTypicalWakeMinutes} from './guideline';
import type {DiarySnapshot} from './types';

/** `earliestTime` and `latestTime` are the 10th and the 90th percentile of similar wake windows. */
export type NapPrediction = {time: Date; earliestTime: Date; latestTime: Date};

export type NapParameters = {
  /** The difference in the time of day that divides a weight by e. */
  clockScaleMinutes: number;
  /** The difference in recent sleep that divides a weight by e. */
  recentSleepScaleMinutes: number;
  /** The weight of the age's typical wake window, where an identical past window weighs 1. */
  guidelineWeight: number;
};

/** Selected by `npm run tune:diary`. */
const NAP_PARAMETERS: NapParameters = {
  clockScaleMinutes: 70,
  recentSleepScaleMinutes: 60,
  guidelineWeight: 0.5,
};

const HISTORY_DAYS = 14;
const HALF_LIFE_MINUTES = 7 * minutesInDay;
const RECENT_SLEEP_MS = 5 * millisecondsInHour;

/** A prediction needs `count` past sleeps within `clockMinutes` of this time of day. */
const MIN_HISTORY = {count: 5, clockMinutes: 180};

const NAP_LIMITS = {firstWakeHour: 6, lastWakeHour: 15, lastStartHour: 18, maxMinutes: 240};

type WakeWindow = {wakeMs: number; recentSleepMinutes: number; nextSleep: Interval};

function listSleepsBefore({baby, entriesByMonth}: DiarySnapshot, time: Date): Interval[] {
  const start = subDays(time, HISTORY_DAYS);
  return listEpisodes(listEntriesInRange(entriesByMonth, baby.id, start, time), 'sleep');
}

/** Returns the minutes slept in the 5 hours before `wakeMs`, in the sleeps up to `lastIndex`. */
function sumRecentSleep(sleeps: Interval[], lastIndex: number, wakeMs: number): number {
  const earliestMs = wakeMs - RECENT_SLEEP_MS;
  let minutes = 0;
  for (let index = lastIndex; index >= 0 && sleeps[index].endMs > earliestMs; index--) {
    minutes += getMinutesBetween(Math.max(sleeps[index].startMs, earliestMs), sleeps[index].endMs);
  }
  return minutes;
}

function getWindowMinutes({wakeMs, nextSleep}: WakeWindow): number {
  return getMinutesBetween(wakeMs, nextSleep.startMs);
}

function listWakeWindows(sleeps: Interval[]): WakeWindow[] {
  return sleeps
    .slice(0, -1)
    .map(({endMs}, index) => ({
      wakeMs: endMs,
      recentSleepMinutes: sumRecentSleep(sleeps, index, endMs),
      nextSleep: sleeps[index + 1],
    }))
    .filter(window => getWindowMinutes(window) <= MAX_WAKE_WINDOW_MINUTES);
}

function isNap({startMs, endMs}: Interval): boolean {
  return (
    getMinutesBetween(startMs, endMs) <= NAP_LIMITS.maxMinutes &&
    new Date(startMs).getHours() <= NAP_LIMITS.lastStartHour
  );
}

/** Ignores the time zone, as a baby's rhythm does in the days after a clock change. */
function getClockDistanceMinutes(pastMs: number, time: Date): number {
  const minutes = getMinutesBetween(pastMs, time.getTime()) % minutesInDay;
  return Math.min(minutes, minutesInDay - minutes);
}

function hasEnoughHistory(pastTimesMs: number[], time: Date): boolean {
  const nearbyTimesMs = pastTimesMs.filter(
    pastMs => getClockDistanceMinutes(pastMs, time) <= MIN_HISTORY.clockMinutes,
  );
  return nearbyTimesMs.length >= MIN_HISTORY.count;
}

/** Favours recent days and a similar time of day. */
function getTimeWeight(pastMs: number, time: Date, {clockScaleMinutes}: NapParameters): number {
  const recency = 0.5 ** (getMinutesBetween(pastMs, time.getTime()) / HALF_LIFE_MINUTES);
  return recency * Math.exp(-getClockDistanceMinutes(pastMs, time) / clockScaleMinutes);
}

/** Predicts when a baby who woke at `wakeTime` falls asleep. Null without enough history. */
export function predictNextNap(
  snapshot: DiarySnapshot,
  wakeTime: Date,
  parameters = NAP_PARAMETERS,
): NapPrediction | null {
  const sleeps = listSleepsBefore(snapshot, wakeTime);
  const wakeHour = wakeTime.getHours();
  const isNapNext = wakeHour >= NAP_LIMITS.firstWakeHour && wakeHour <= NAP_LIMITS.lastWakeHour;
  const windows = listWakeWindows(sleeps).filter(({nextSleep}) => !isNapNext || isNap(nextSleep));
  const wakeTimesMs = windows.map(window => window.wakeMs);
  if (!hasEnoughHistory(wakeTimesMs, wakeTime)) {
    return null;
  }

  // After a wake time that was logged without its sleep, the amount of recent sleep is unknown.
  const isSleepLogged = sleeps[sleeps.length - 1].endMs === wakeTime.getTime();
  const recentSleepMinutes = sumRecentSleep(sleeps, sleeps.length - 1, wakeTime.getTime());
  const weights = windows.map(window => {
    const difference = isSleepLogged ? Math.abs(window.recentSleepMinutes - recentSleepMinutes) : 0;
    return (
      getTimeWeight(window.wakeMs, wakeTime, parameters) *
      Math.exp(-difference / parameters.recentSleepScaleMinutes)
    );
  });
  const [lowMinutes, medianMinutes, highMinutes] = weightedQuantile(
    windows.map(getWindowMinutes),
    weights,
    [0.1, 0.5, 0.9],
  );
  const typicalMinutes = getTypicalWakeMinutes(getSleepGuideline(snapshot.baby, wakeTime));
  const minutes = weightedMean(
    [medianMinutes, typicalMinutes],
    [sum(weights), isNapNext ? parameters.guidelineWeight : 0],
  );
  return {
    time: addMinutes(wakeTime, Math.round(minutes)),
    earliestTime: addMinutes(wakeTime, Math.floor(Math.min(lowMinutes, minutes))),
    latestTime: addMinutes(wakeTime, Math.ceil(Math.max(highMinutes, minutes))),
  };
}

/** Returns the usual length of a sleep that starts at `startTime`. Null without enough history. */
export function getUsualSleepMinutes(snapshot: DiarySnapshot, startTime: Date): number | null {
  const sleeps = listSleepsBefore(snapshot, startTime);
  const startTimesMs = sleeps.map(sleep => sleep.startMs);
  if (!hasEnoughHistory(startTimesMs, startTime)) {
    return null;
  }
  const durations = sleeps.map(({startMs, endMs}) => getMinutesBetween(startMs, endMs));
  const weights = startTimesMs.map(startMs => getTimeWeight(startMs, startTime, NAP_PARAMETERS));
  return Math.round(weightedQuantile(durations, weights, 0.5));
}
