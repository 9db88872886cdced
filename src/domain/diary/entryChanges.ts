import {group, sort} from 'd3-array';
import {getMonthKey, listMonthKeys, startBisector} from './entryQueries';
import type {EntriesByMonth, Entry} from './types';

/** A set of changes that is stored in one transaction. */
export type EntryChange = {
  /** New entries. One whose id is already in its month replaces that entry. */
  added?: Entry[];
  /** New versions of stored entries, which may move to another month. */
  updated?: Entry[];
  deletedIds?: string[];
};

/** Returns the months that hold one of `ids`, without those entries. Searches the newest month first. */
function removeEntries(entriesByMonth: EntriesByMonth, ids: Set<string>): EntriesByMonth {
  const changedMonths: EntriesByMonth = {};
  let remainingCount = ids.size;
  for (const monthKey of listMonthKeys(entriesByMonth).reverse()) {
    if (remainingCount <= 0) {
      break;
    }
    const entries = entriesByMonth[monthKey];
    const retainedEntries = entries.filter(entry => !ids.has(entry.id));
    if (retainedEntries.length < entries.length) {
      changedMonths[monthKey] = retainedEntries;
      remainingCount -= entries.length - retainedEntries.length;
    }
  }
  return changedMonths;
}

/** Returns the new content of each month that the change affects, and no other month. */
export function computeChangedMonths(
  entriesByMonth: EntriesByMonth,
  {added = [], updated = [], deletedIds = []}: EntryChange,
): EntriesByMonth {
  const removedIds = new Set(deletedIds.concat(updated.map(entry => entry.id)));
  const changedMonths = removeEntries(entriesByMonth, removedIds);
  const addedIds = new Set(added.map(entry => entry.id));
  const insertionsByMonth = group(added.concat(updated), entry => getMonthKey(entry.startAt));
  insertionsByMonth.forEach((insertions, monthKey) => {
    const storedEntries = changedMonths[monthKey] ?? entriesByMonth[monthKey] ?? [];
    const entries =
      addedIds.size === 0
        ? storedEntries.slice()
        : storedEntries.filter(entry => !addedIds.has(entry.id));
    for (const entry of sort(insertions, insertion => insertion.startAt)) {
      entries.splice(startBisector.right(entries, entry.startAt), 0, entry);
    }
    changedMonths[monthKey] = entries;
  });
  return changedMonths;
}
