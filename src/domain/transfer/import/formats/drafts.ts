import {maxTime, millisecondsInSecond} from 'date-fns/constants';
import type {EntryDraft, Side} from '../../../diary/types';
import {rejectRow} from '../../errors';

type CommonFields = Pick<EntryDraft, 'startAt' | 'endAt' | 'note'>;

/** The fields that depend on the entry's type. */
export type EntryDetails<Draft = EntryDraft> = Draft extends EntryDraft
  ? Omit<Draft, keyof CommonFields>
  : never;

/** An event of zero length has no end. */
export function buildDraft(
  details: EntryDetails,
  startMs: number,
  endMs: number | null,
  note: string,
): EntryDraft {
  const hasEnd = endMs !== null && endMs !== startMs;
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: hasEnd ? new Date(endMs).toISOString() : null,
    note: note || null,
    ...details,
  };
}

export function addDuration(startMs: number, durationSeconds: number | null): number {
  const endMs = startMs + (durationSeconds ?? 0) * millisecondsInSecond;
  return endMs <= maxTime ? endMs : rejectRow('endInFuture');
}

/** `left` and `right` are the duration or the amount of each side. */
export function getUsedSide(left: number | null, right: number | null): Side | null {
  if (left) {
    return right ? 'both' : 'left';
  }
  return right ? 'right' : null;
}

export function buildBottleFeed(amountMl: number | null): EntryDetails {
  return {
    type: 'feed',
    method: 'bottle',
    side: null,
    amountMl,
    leftDurationSeconds: null,
    rightDurationSeconds: null,
  };
}

export function buildBreastFeed(
  leftDurationSeconds: number | null,
  rightDurationSeconds: number | null,
  startSide: Side | null = null,
): EntryDetails {
  return {
    type: 'feed',
    method: 'breast',
    side: getUsedSide(leftDurationSeconds, rightDurationSeconds) ?? startSide,
    amountMl: null,
    leftDurationSeconds,
    rightDurationSeconds,
  };
}

/** Returns null when neither side has a value. */
export function sumSides(left: number | null, right: number | null): number | null {
  return left === null ? right : left + (right ?? 0);
}
