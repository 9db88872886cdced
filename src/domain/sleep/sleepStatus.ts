import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {max} from 'date-fns/max';
import {subDays} from 'date-fns/subDays';
import {isEntryOfType, listEntriesInRange} from '../diary/entryQueries';
import {findLatestPastEntry, getFutureThreshold} from '../diary/futureEntries';
import {findRunningSleep, isOverlongSleep} from '../diary/runningSleep';
import type {SleepEntry} from '../diary/types';
import {getSleepGuideline} from './guideline';
import type {DiarySnapshot} from './types';

export type SleepStatus =
  | {kind: 'asleep' | 'needsEndTime'; entry: SleepEntry}
  | {kind: 'awake' | 'stale'; wakeTime: Date}
  | {kind: 'unlogged'};

/** This long after the nap window closed, an unlogged sleep is likelier than a baby still awake. */
const MAX_OVERDUE_MINUTES = 240;

export function getSleepStatus({baby, entriesByMonth, now}: DiarySnapshot): SleepStatus {
  const entry = findRunningSleep(entriesByMonth, baby.id);
  if (entry) {
    return {kind: isOverlongSleep(entry, now) ? 'needsEndTime' : 'asleep', entry};
  }

  const latestSleep = findLatestPastEntry(entriesByMonth, baby.id, 'sleep', now);
  // Sleeps can overlap, so the one that started last may not be the one that ended last.
  const recentSleeps = listEntriesInRange(entriesByMonth, baby.id, subDays(now, 1), now).filter(
    recentEntry => isEntryOfType(recentEntry, 'sleep'),
  );
  const futureThreshold = getFutureThreshold(now).toISOString();
  const wakeInstants = [baby.lastWakeAt, latestSleep?.endAt ?? null]
    .concat(recentSleeps.map(sleep => sleep.endAt))
    .filter(instant => instant !== null)
    .filter(instant => instant < futureThreshold);
  if (wakeInstants.length === 0) {
    return {kind: 'unlogged'};
  }

  const wakeTime = max(wakeInstants);
  const maxAwakeMinutes = getSleepGuideline(baby, now).wakeMaxMin + MAX_OVERDUE_MINUTES;
  return {kind: differenceInMinutes(now, wakeTime) > maxAwakeMinutes ? 'stale' : 'awake', wakeTime};
}

/** Whether a logged sleep ends after `time`, or is running and started after it. */
export function hasSleepAfter(snapshot: DiarySnapshot, time: Date): boolean {
  const status = getSleepStatus({...snapshot, baby: {...snapshot.baby, lastWakeAt: null}});
  if (status.kind === 'unlogged') {
    return false;
  }
  return ('entry' in status ? new Date(status.entry.startAt) : status.wakeTime) > time;
}
