import {group} from 'd3-array';
import {isRunningSleep} from '../../diary/runningSleep';
import type {Entry} from '../../diary/types';
import {getContentKey} from '../contentKey';

export type EntryMerge = {
  added: Entry[];
  updated: Entry[];
  /** Entries of which the phone has the same or a newer version. */
  unchangedCount: number;
  /** Running sleeps that are left out because the baby has another one. */
  omittedSleepCount: number;
};

type Candidate = {entry: Entry; isUpdate: boolean};

function getBabyContentKey(entry: Entry): string {
  return `${entry.babyId}/${getContentKey(entry)}`;
}

/** Returns the backup's entries that the phone lacks or has in an older version. */
function listCandidates(localEntries: Entry[], backupEntries: Entry[]): Candidate[] {
  const backupIds = new Set(backupEntries.map(entry => entry.id));
  const localById = new Map(localEntries.map(entry => [entry.id, entry]));
  // An entry that reached this phone in a CSV file has another id.
  const localByContent = group(
    localEntries.filter(entry => !backupIds.has(entry.id)),
    getBabyContentKey,
  );

  const candidates: Candidate[] = [];
  for (const entry of backupEntries) {
    let local = localById.get(entry.id);
    if (!local && localByContent.size > 0) {
      local = localByContent.get(getBabyContentKey(entry))?.shift();
    }
    if (!local) {
      candidates.push({entry, isUpdate: false});
    } else if (entry.updatedAt > local.updatedAt) {
      candidates.push({entry: {...entry, id: local.id, babyId: local.babyId}, isUpdate: true});
    }
  }
  return candidates;
}

/** Merges by id; the newer `updatedAt` wins. No baby ends up with two running sleeps. */
export function mergeEntries(localEntries: Entry[], backupEntries: Entry[]): EntryMerge {
  const candidates = listCandidates(localEntries, backupEntries);
  const retainedRunningSleeps = localEntries
    .filter(isRunningSleep)
    .filter(sleep => candidates.every(({entry}) => entry.id !== sleep.id));
  const accepted = candidates.filter(
    ({entry}) =>
      !isRunningSleep(entry) || retainedRunningSleeps.every(({babyId}) => babyId !== entry.babyId),
  );
  return {
    added: accepted.filter(({isUpdate}) => !isUpdate).map(({entry}) => entry),
    updated: accepted.filter(({isUpdate}) => isUpdate).map(({entry}) => entry),
    unchangedCount: backupEntries.length - candidates.length,
    omittedSleepCount: candidates.length - accepted.length,
  };
}
