import {secondsInHour, secondsInMinute} from 'date-fns/constants';
import {parseDecimal, roundDecimal} from '../../units/decimal';
import {rejectRow} from '../errors';

const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const UNIT_PATTERN =
  /^(?:(\d+)\s*h[ours]*[,\s]*)?(?:(\d+)\s*m(?:in[utes]*)?[,\s]*)?(?:(\d+(?:\.\d+)?)\s*s[econds]*)?$/i;

/** Parses "01:15" (hours and minutes), "2 hrs 5 min" or bare minutes. Empty text gives null. */
export function parseDurationSeconds(text: string): number | null {
  if (!text) {
    return null;
  }
  const match = CLOCK_PATTERN.exec(text) ?? UNIT_PATTERN.exec(text);
  if (!match) {
    return Math.round((parseDecimal(text) ?? rejectRow('unreadableValue', text)) * secondsInMinute);
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
}

/** "9 min" or "9 min 20 s". */
export function formatDurationSeconds(durationSeconds: number): string {
  const minutes = Math.floor(durationSeconds / secondsInMinute);
  const seconds = roundDecimal(durationSeconds % secondsInMinute, 3);
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
