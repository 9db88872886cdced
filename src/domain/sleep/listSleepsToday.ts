import {isOverlongSleep} from '../diary/runningSleep';
import {computeDaySummary} from '../diary/summaries';
import {listTimelineEntries} from '../diary/timeline';
import type {SleepEntry} from '../diary/types';
import {toCalendarDate} from '../time/calendarDate';
import type {DiarySnapshot} from './types';

/** Returns the sleeps that count towards today's total, newest first. */
export function listSleepsToday({baby, entriesByMonth, now}: DiarySnapshot): SleepEntry[] {
  const today = computeDaySummary(entriesByMonth, baby.id, toCalendarDate(now), now);
  return listTimelineEntries(entriesByMonth, baby.id, today, now)
    .filter(entry => entry.type === 'sleep')
    .filter(sleep => !isOverlongSleep(sleep, now));
}
