import type {Interval} from '../../domain/diary/sleepIntervals';
import type {EntryDraft} from '../../domain/diary/types';
import {describeEntry, type EntryDescription} from '../../i18n/formatEntry';
import {useTimeFormat} from '../useTimeFormat';
import {useUnitFormat} from '../useUnitFormat';

/** Describes `entry` in the user's units and clock format. `day` limits the duration of a sleep. */
export function useEntryDescription(
  entry: EntryDraft,
  now: Date,
  day?: Interval,
): EntryDescription {
  const {formatTime} = useTimeFormat();
  return describeEntry(entry, {...useUnitFormat(), formatTime, now, day});
}
