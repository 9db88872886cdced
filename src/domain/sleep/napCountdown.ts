import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {SleepGuideline} from './guideline';

export type NapPhase = 'tooEarly' | 'windowOpen' | 'pastWindow';

export type NapCountdown = {
  phase: NapPhase;
  /** Minutes until the window opens, until it closes, or since it closed. Never 0. */
  minutes: number;
  wakeTime: Date;
  openTime: Date;
  closeTime: Date;
};

export function getNapCountdown(
  wakeTime: Date,
  {wakeMinMin, wakeMaxMin}: SleepGuideline,
  now: Date,
): NapCountdown {
  const awakeMinutes = Math.max(0, differenceInMinutes(now, wakeTime));
  const times = {
    wakeTime,
    openTime: addMinutes(wakeTime, wakeMinMin),
    closeTime: addMinutes(wakeTime, wakeMaxMin),
  };
  if (awakeMinutes < wakeMinMin) {
    return {phase: 'tooEarly', minutes: wakeMinMin - awakeMinutes, ...times};
  }
  if (awakeMinutes < wakeMaxMin) {
    return {phase: 'windowOpen', minutes: wakeMaxMin - awakeMinutes, ...times};
  }
  return {phase: 'pastWindow', minutes: Math.max(1, awakeMinutes - wakeMaxMin), ...times};
}
