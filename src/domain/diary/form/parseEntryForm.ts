import {isOverlongFeedTimer, toFeedDraft} from '../feedTimer';
import {BREAST_SIDES, type EntryDraft, type FeedTimer} from '../types';
import {type EntryError, isInRange, validateEntry} from '../validateEntry';
import {applyEntryForm} from './applyEntryForm';
import {type EntryForm, toEntryForm} from './entryForm';
import {type Notation, SIDE_SECONDS_RANGE} from './numberFields';

export type EntryFormError =
  EntryError | 'endMissing' | 'feedTooLong' | 'leftMinutesOutOfRange' | 'rightMinutesOutOfRange';

/** `draft` can be saved only when `errors` is empty. */
export type ParsedEntryForm = {draft: EntryDraft; errors: EntryFormError[]};

/** The field that shows each error. */
export const ERROR_FIELDS: Record<EntryFormError, keyof EntryForm> = {
  startInFuture: 'startAt',
  endInFuture: 'endAt',
  endNotAfterStart: 'endAt',
  endMissing: 'endAt',
  sleepTooLong: 'endAt',
  feedTooLong: 'endAt',
  amountMlOutOfRange: 'volume',
  amountGOutOfRange: 'mass',
  celsiusOutOfRange: 'temperature',
  kgOutOfRange: 'kg',
  leftMinutesOutOfRange: 'leftMinutes',
  rightMinutesOutOfRange: 'rightMinutes',
  foodMissing: 'name',
  nameMissing: 'name',
  noteTooLong: 'note',
};

function listSideErrors(feed: EntryDraft<'feed'>): EntryFormError[] {
  return BREAST_SIDES.filter(
    side => !isInRange(feed[`${side}DurationSeconds`], SIDE_SECONDS_RANGE),
  ).map(side => `${side}MinutesOutOfRange` as const);
}

export function parseEntryForm(
  base: EntryDraft,
  form: EntryForm,
  notation: Notation,
  now: Date,
): ParsedEntryForm {
  const draft = applyEntryForm(base, form, notation);
  const errors = validateEntry(draft, now).map(error =>
    error === 'sleepTooLong' && draft.endAt === null ? 'endMissing' : error,
  );
  return {draft, errors: draft.type === 'feed' ? [...errors, ...listSideErrors(draft)] : errors};
}

/** The sides come from `timer`. Without an end the feed ends at `now`, unless the timer is overlong. */
export function parseFeedTimerForm(
  timer: FeedTimer,
  form: EntryForm,
  notation: Notation,
  now: Date,
): ParsedEntryForm {
  const base = toFeedDraft(timer, now);
  if (form.endAt === null && isOverlongFeedTimer(timer, now)) {
    return {draft: base, errors: ['endMissing']};
  }
  const {startAt, endAt, note, volume} = form;
  const timedForm = {
    ...toEntryForm(base, notation),
    startAt,
    endAt: endAt ?? base.endAt,
    note,
    volume,
  };
  const isTooLong = isOverlongFeedTimer({...timer, startAt}, endAt ? new Date(endAt) : now);
  return isTooLong
    ? {draft: base, errors: ['feedTooLong']}
    : parseEntryForm(base, timedForm, notation, now);
}
