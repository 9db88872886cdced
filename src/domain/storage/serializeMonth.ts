import {range} from 'd3-array';
import type {Entry} from '../diary/types';

/** Android cannot read a value above 2 MB. A month of twins is about 0.4 MB. */
const MAX_MONTH_JSON_LENGTH = 1_800_000;

const CHUNK_ENTRY_COUNT = 50;

// Keyed by a chunk's first entry. Entries are immutable, and most saves change only the last chunk.
const chunkCache = new WeakMap<Entry, {entries: Entry[]; json: string}>();

/** Returns the JSON of `entries` without the enclosing brackets. */
function serializeChunk(entries: Entry[]): string {
  const cached = chunkCache.get(entries[0]);
  if (
    cached?.entries.length === entries.length &&
    entries.every((entry, index) => entry === cached.entries[index])
  ) {
    return cached.json;
  }
  const json = JSON.stringify(entries).slice(1, -1);
  chunkCache.set(entries[0], {entries, json});
  return json;
}

/** Returns the same text as `JSON.stringify(entries)`, reusing the chunks that have not changed. */
export function serializeMonth(entries: Entry[]): string {
  const chunks = range(0, entries.length, CHUNK_ENTRY_COUNT).map(start =>
    serializeChunk(entries.slice(start, start + CHUNK_ENTRY_COUNT)),
  );
  const json = `[${chunks.join(',')}]`;
  if (json.length > MAX_MONTH_JSON_LENGTH) {
    throw new Error(`A month of ${json.length} characters exceeds ${MAX_MONTH_JSON_LENGTH}`);
  }
  return json;
}
