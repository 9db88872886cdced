import {subMinutes} from 'date-fns/subMinutes';
import {getSleepGuideline} from './guideline';
import {getNapCountdown} from './napCountdown';
import {getSleepStatus} from './sleepStatus';
import type {DiarySnapshot} from './types';

export const REMINDER_LEAD_MINUTES = 10;

/** No reminder fires from the local hour `start` until `end`. */
export const QUIET_HOURS = {start: 21, end: 6};

/** Returns when the next nap reminder fires, or null when none is due in the future. */
export function getReminderTime(snapshot: DiarySnapshot): Date | null {
  const {baby, now} = snapshot;
  const status = getSleepStatus(snapshot);
  if (status.kind !== 'awake') {
    return null;
  }
  const {openTime} = getNapCountdown(status.wakeTime, getSleepGuideline(baby, now), now);
  const time = subMinutes(openTime, REMINDER_LEAD_MINUTES);
  const isInQuietHours = time.getHours() >= QUIET_HOURS.start || time.getHours() < QUIET_HOURS.end;
  return time > now && !isInQuietHours ? time : null;
}
