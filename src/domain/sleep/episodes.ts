import {millisecondsInMinute} from 'date-fns/constants';
import type {Interval} from '../diary/sleepIntervals';
import type {Entry} from '../diary/types';

/** Entries closer than this are one episode: a brief waking, or the second side of a feed. */
const MERGE_THRESHOLD_MINUTES = {feed: 30, sleep: 15, diaper: 10};

/**
 * Returns the completed episodes of `type`, oldest first. `entries` must be sorted by `startAt`.
 * Feeds and diapers count from their start, so their episode ends where its last entry starts.
 */
export function listEpisodes(entries: Entry[], type: 'feed' | 'sleep' | 'diaper'): Interval[] {
  const thresholdMs = MERGE_THRESHOLD_MINUTES[type] * millisecondsInMinute;
  const episodes: Interval[] = [];
  for (const entry of entries) {
    const endAt = type === 'sleep' ? entry.endAt : entry.startAt;
    if (entry.type !== type || endAt === null) {
      continue;
    }
    const episode = {startMs: Date.parse(entry.startAt), endMs: Date.parse(endAt)};
    const previous = episodes.at(-1);
    if (previous && episode.startMs - previous.endMs < thresholdMs) {
      previous.endMs = Math.max(previous.endMs, episode.endMs);
    } else {
      episodes.push(episode);
    }
  }
  return episodes;
}

export function getMinutesBetween(startMs: number, endMs: number): number {
  return (endMs - startMs) / millisecondsInMinute;
}
