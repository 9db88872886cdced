import {minutesInHour} from 'date-fns/constants';
import {getCorrectedAgeWeeks} from '../babies/age';
import type {BabyProfile} from '../babies/types';
import {computeWeekSummary} from '../diary/summaries';
import type {EntriesByMonth} from '../diary/types';
import {toCalendarDate} from '../time/calendarDate';
import {roundDecimal} from '../units/decimal';
import type {DiaryContext} from './types';

export function buildDiaryContext(
  entriesByMonth: EntriesByMonth,
  baby: BabyProfile,
  now: Date,
): DiaryContext {
  const {days, totals} = computeWeekSummary(entriesByMonth, baby.id, toCalendarDate(now), now);
  const lastReading = days
    .flatMap(day => day.entries)
    .findLast(entry => entry.type === 'temperature');
  return {
    ageWeeks: getCorrectedAgeWeeks(baby, now),
    summary: {
      sleepHoursPerDay: days.map(({sleepMinutes}) =>
        sleepMinutes > 0 ? roundDecimal(sleepMinutes / minutesInHour, 1) : null,
      ),
      feedCount: totals.feedCount,
      diaperCount: totals.diaperCount,
      lastTempC: lastReading ? roundDecimal(lastReading.celsius, 1) : null,
    },
  };
}
