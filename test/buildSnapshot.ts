import type {BabyProfile} from '../src/domain/babies/types';
import type {CareSnapshot} from '../src/domain/cry/ranking/types';
import {createFeedTimer} from '../src/domain/diary/feedTimer';
import type {Entry} from '../src/domain/diary/types';
import {addCalendarDays} from '../src/domain/time/calendarDate';
import {BABY_ID, buildBaby, DEFAULT_NOW, groupEntriesByMonth, toInstant} from './factories';

/** All times are local. */
export type SnapshotOptions = {
  entries?: Entry[];
  baby?: Partial<BabyProfile>;
  lastWakeAt?: string;
  feedTimerStartAt?: string;
  now?: string;
};

export function buildSnapshot({
  entries = [],
  baby,
  lastWakeAt,
  feedTimerStartAt,
  now = DEFAULT_NOW,
}: SnapshotOptions = {}): CareSnapshot {
  return {
    baby: buildBaby({...baby, lastWakeAt: lastWakeAt ? toInstant(lastWakeAt) : null}),
    entriesByMonth: groupEntriesByMonth(entries),
    feedTimer: feedTimerStartAt
      ? createFeedTimer(BABY_ID, 'left', new Date(feedTimerStartAt))
      : null,
    now: new Date(now),
  };
}

/** Returns the `count` dates before the default current date, newest first. */
export function listPastDates(count: number) {
  return Array.from({length: count}, (_, index) => addCalendarDays('2027-01-13', -index));
}
