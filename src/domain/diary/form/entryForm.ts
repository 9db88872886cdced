import type {Instant} from '../../time/types';
import {convertKgToPoundsAndOunces} from '../../units/conversion';
import type {DiaperKind, EntryDraft, FeedEntry, Side} from '../types';
import {formatFieldValue, type Notation, type NumberFieldName} from './numberFields';

/** The fields of all editors. A number is the text that the user typed, in the user's units. */
export type EntryForm = Record<NumberFieldName, string> & {
  startAt: Instant;
  endAt: Instant | null;
  note: string;
  method: FeedEntry['method'];
  side: Side | null;
  kind: DiaperKind | null;
  /** The food or the medicine. */
  name: string;
  reaction: string;
  dose: string;
};

const EMPTY_DETAILS: Omit<EntryForm, 'startAt' | 'endAt' | 'note'> = {
  method: 'breast',
  side: null,
  kind: 'wet',
  name: '',
  reaction: '',
  dose: '',
  volume: '',
  mass: '',
  temperature: '',
  kg: '',
  pounds: '',
  ounces: '',
  leftMinutes: '',
  rightMinutes: '',
};

function toDetailFields(draft: EntryDraft, notation: Notation): Partial<EntryForm> {
  switch (draft.type) {
    case 'feed':
      return {
        method: draft.method,
        side: draft.side,
        volume: formatFieldValue('volume', draft.amountMl, notation),
        leftMinutes: formatFieldValue('leftMinutes', draft.leftDurationSeconds, notation),
        rightMinutes: formatFieldValue('rightMinutes', draft.rightDurationSeconds, notation),
      };
    case 'pumping':
      return {side: draft.side, volume: formatFieldValue('volume', draft.amountMl, notation)};
    case 'diaper':
      return {kind: draft.kind};
    case 'solids':
      return {
        name: draft.food,
        reaction: draft.reaction ?? '',
        mass: formatFieldValue('mass', draft.amountG, notation),
      };
    case 'temperature':
      return {temperature: formatFieldValue('temperature', draft.celsius, notation)};
    case 'weight': {
      const {pounds, ounces} = convertKgToPoundsAndOunces(draft.kg);
      return {
        kg: formatFieldValue('kg', draft.kg, notation),
        pounds: formatFieldValue('pounds', pounds, notation),
        ounces: formatFieldValue('ounces', ounces, notation),
      };
    }
    case 'medicine':
      return {name: draft.name, dose: draft.amount ?? ''};
    default:
      return {};
  }
}

export function toEntryForm(draft: EntryDraft, notation: Notation): EntryForm {
  const {startAt, endAt, note} = draft;
  return {startAt, endAt, note: note ?? '', ...EMPTY_DETAILS, ...toDetailFields(draft, notation)};
}
