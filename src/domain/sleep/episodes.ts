import {millisecondsInMinute} from 'date-fns/constants';
import {mergeIntervals, type Interval} from '../diary/sleepIntervals';
import type {Entry} from '../diary/types';

/** Entries closer than this are one episode: a brief waking, or the second side of a feed. */
const MERGE_THRESHOLD_MINUTES = {feed: 30, sleep: 15, diaper: 10};

type EpisodeType = keyof typeof MERGE_THRESHOLD_MINUTES;

/** A longer time between two sleeps probably holds a sleep that was not logged. */
export const MAX_WAKE_WINDOW_MINUTES = 360;

export function getMinutesBetween(startMs: number, endMs: number): number {
  return (endMs - startMs) / millisecondsInMinute;
}

/** `intervals` must be sorted by `startMs`. */
export function mergeIntoEpisodes(intervals: Interval[], type: EpisodeType): Interval[] {
  return mergeIntervals(intervals, MERGE_THRESHOLD_MINUTES[type] * millisecondsInMinute);
}

/**
 * Returns the completed episodes of `type`, oldest first. `entries` must be sorted by `startAt`.
 * Feeds and diapers count from their start, so their episode ends where its last entry starts.
 */
export function listEpisodes(entries: Entry[], type: EpisodeType): Interval[] {
  const intervals = entries
    .filter(entry => entry.type === type)
    .flatMap(entry => {
      const endAt = type === 'sleep' ? entry.endAt : entry.startAt;
      return endAt ? [{startMs: Date.parse(entry.startAt), endMs: Date.parse(endAt)}] : [];
    });
  return mergeIntoEpisodes(intervals, type);
}
