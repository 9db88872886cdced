import {millisecondsInMinute} from 'date-fns/constants';

export const TIMER_OPTIONS_MINUTES = [null, 15, 30, 45, 60];
const FADE_DURATION_MS = 10_000;

/** The interval of the native progress events that advance the fade. */
export const PROGRESS_INTERVAL_MS = 250;

export function computeDeadline(timerMinutes: number | null, nowMs: number): number | null {
  return timerMinutes === null ? null : nowMs + timerMinutes * millisecondsInMinute;
}

export function isDeadlineReached(deadlineMs: number | null, nowMs: number): boolean {
  return deadlineMs !== null && nowMs >= deadlineMs;
}

/** Rounds up, so that a running timer never shows 0. */
export function computeRemainingMinutes(deadlineMs: number, nowMs: number): number {
  return Math.ceil((deadlineMs - nowMs) / millisecondsInMinute);
}

/** Falls from 1 to 0 before the deadline. The square keeps the last step to silence inaudible. */
export function computeFadeGain(deadlineMs: number | null, nowMs: number): number {
  if (deadlineMs === null) {
    return 1;
  }
  return Math.min(1, Math.max(0, deadlineMs - nowMs) / FADE_DURATION_MS) ** 2;
}
