import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {isEntryOfType, listEntriesInRange} from '../diary/entryQueries';
import {isOverlongSleep} from '../diary/runningSleep';
import type {SleepEntry} from '../diary/types';
import type {DiarySnapshot} from './types';

/** Returns the sleeps that count towards today's total, newest first. */
export function listSleepsToday({baby, entriesByMonth, now}: DiarySnapshot): SleepEntry[] {
  const midnight = startOfDay(now);
  return listEntriesInRange(entriesByMonth, baby.id, addDays(midnight, -1), addDays(midnight, 1))
    .filter(entry => isEntryOfType(entry, 'sleep'))
    .filter(sleep =>
      sleep.endAt ? new Date(sleep.endAt) > midnight : !isOverlongSleep(sleep, now),
    )
    .reverse();
}
