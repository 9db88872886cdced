import {minutesInHour, secondsInHour, secondsInMinute} from 'date-fns/constants';
import {i18n} from '.';

/** A number and its unit, which the Quantity component sets in different sizes. */
export type QuantityPart = {value: string; unit?: string};

export function joinQuantityParts(parts: QuantityPart[]): string {
  return parts.map(({value, unit}) => (unit ? `${value} ${unit}` : value)).join(' ');
}

/** Appends the later parts to the first one's unit, so that only the first number is large. */
export function collapseQuantityParts([firstPart, ...otherParts]: QuantityPart[]): QuantityPart[] {
  return [
    {value: firstPart.value, unit: `${firstPart.unit} ${joinQuantityParts(otherParts)}`.trim()},
  ];
}

/** "45 min", "3 h" or "3 h 10 min", rounded to the minute. */
export function getDurationParts(durationMinutes: number): QuantityPart[] {
  const totalMinutes = Math.max(0, Math.round(durationMinutes));
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const hoursPart = {value: String(hours), unit: i18n.t('common.time.hours')};
  const minutesPart = {value: String(minutes), unit: i18n.t('common.time.minutes')};
  if (hours === 0) {
    return [minutesPart];
  }
  return minutes === 0 ? [hoursPart] : [hoursPart, minutesPart];
}

/** A running timer: "24 min 08 s", and "1 h 5 min" from one hour. */
export function getTimerParts(durationSeconds: number): QuantityPart[] {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const parts = getDurationParts(Math.floor(totalSeconds / secondsInMinute));
  if (totalSeconds >= secondsInHour) {
    return parts;
  }
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return [...parts, {value: seconds, unit: i18n.t('common.time.seconds')}];
}

export function formatDuration(durationMinutes: number): string {
  return joinQuantityParts(getDurationParts(durationMinutes));
}
