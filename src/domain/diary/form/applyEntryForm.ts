import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {Instant} from '../../time/types';
import {convertPoundsToKg} from '../../units/conversion';
import type {EntryDraft, EntryType} from '../types';
import {type EntryForm, toEntryForm} from './entryForm';
import {
  formatFieldValue,
  type Notation,
  type NumberFieldName,
  parseFieldText,
} from './numberFields';

type FeedDraft = EntryDraft<'feed'>;

const TYPES_WITH_END: EntryType[] = ['sleep', 'feed', 'pumping'];

/** Untouched text keeps `storedValue`, so reopening and saving an entry never rounds it. */
function readNumber(
  form: EntryForm,
  name: NumberFieldName,
  storedValue: number | null,
  notation: Notation,
): number | null {
  const isUnchanged = form[name] === formatFieldValue(name, storedValue, notation);
  return isUnchanged ? storedValue : parseFieldText(name, form[name], notation.units);
}

/** An imported entry can have an end that its editor does not show. A new start removes that end. */
function readEndAt(base: EntryDraft, form: EntryForm): Instant | null {
  return TYPES_WITH_END.includes(base.type) || form.startAt === base.startAt ? form.endAt : null;
}

function readWeightKg(base: EntryDraft<'weight'>, form: EntryForm, notation: Notation): number {
  if (notation.units === 'metric') {
    return readNumber(form, 'kg', base.kg, notation) ?? NaN;
  }
  const {pounds, ounces} = toEntryForm(base, notation);
  if (form.pounds === pounds && form.ounces === ounces) {
    return base.kg;
  }
  return convertPoundsToKg(
    parseFieldText('pounds', form.pounds, notation.units) ?? 0,
    parseFieldText('ounces', form.ounces, notation.units) ?? 0,
  );
}

/** Shortens the side durations to the time from start to end, beginning with the side used last. */
function trimSideDurations(feed: FeedDraft): FeedDraft {
  if (feed.endAt === null) {
    return feed;
  }
  const [firstKey, lastKey] =
    feed.lastSide === 'left'
      ? (['rightDurationSeconds', 'leftDurationSeconds'] as const)
      : (['leftDurationSeconds', 'rightDurationSeconds'] as const);
  const feedSeconds = Math.max(0, differenceInSeconds(feed.endAt, feed.startAt));
  const firstSeconds = feed[firstKey] && Math.min(feed[firstKey], feedSeconds);
  const lastSeconds = feed[lastKey] && Math.min(feed[lastKey], feedSeconds - (firstSeconds ?? 0));
  return {...feed, [firstKey]: firstSeconds, [lastKey]: lastSeconds};
}

function applyFeedFields(feed: FeedDraft, form: EntryForm, notation: Notation): FeedDraft {
  const isBreast = form.method === 'breast';
  return {
    ...feed,
    method: form.method,
    side: isBreast ? form.side : null,
    amountMl: readNumber(form, 'volume', feed.amountMl, notation),
    leftDurationSeconds:
      isBreast && form.side !== 'right'
        ? readNumber(form, 'leftMinutes', feed.leftDurationSeconds, notation)
        : null,
    rightDurationSeconds:
      isBreast && form.side !== 'left'
        ? readNumber(form, 'rightMinutes', feed.rightDurationSeconds, notation)
        : null,
  };
}

/** Returns `base` with the values of `form`. An unreadable number becomes NaN, which fails validation. */
export function applyEntryForm(base: EntryDraft, form: EntryForm, notation: Notation): EntryDraft {
  const draft = {
    ...base,
    startAt: form.startAt,
    endAt: readEndAt(base, form),
    note: form.note.trim() || null,
  };
  switch (draft.type) {
    case 'feed': {
      const feed = applyFeedFields(draft, form, notation);
      const hasSameTimes = form.startAt === base.startAt && form.endAt === base.endAt;
      return hasSameTimes ? feed : trimSideDurations(feed);
    }
    case 'pumping':
      return {
        ...draft,
        side: form.side,
        amountMl: readNumber(form, 'volume', draft.amountMl, notation),
      };
    case 'diaper':
      return {...draft, kind: form.kind};
    case 'solids':
      return {
        ...draft,
        food: form.name.trim(),
        reaction: form.reaction.trim() || null,
        amountG: readNumber(form, 'mass', draft.amountG, notation),
      };
    case 'temperature':
      return {...draft, celsius: readNumber(form, 'temperature', draft.celsius, notation) ?? NaN};
    case 'weight':
      return {...draft, kg: readWeightKg(draft, form, notation)};
    case 'medicine':
      return {...draft, name: form.name.trim(), amount: form.dose.trim() || null};
    default:
      return draft;
  }
}
