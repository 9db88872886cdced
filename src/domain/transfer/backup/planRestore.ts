import {sort} from 'd3-array';
import type {BabyProfile} from '../../babies/types';
import type {EntriesByMonth} from '../../diary/types';
import type {Settings} from '../../settings/types';
import type {PersistedState} from '../../storage/persistedState';
import type {Instant} from '../../time/types';
import type {Backup} from './backupFormat';
import type {BabyMatch} from './matchBabies';
import {type EntryMerge, mergeEntries} from './mergeEntries';

type RestoredSlices = Pick<
  PersistedState,
  'babies' | 'milestones' | 'mixes' | 'cryFeedback' | 'settings'
>;

export type RestorePlan = EntryMerge & {slices: RestoredSlices};

function mergeRecords<Item>(
  localItems: Item[],
  backupItems: Item[],
  getKey: (item: Item) => string,
  resolveConflict: (local: Item, backup: Item) => Item,
): Item[] {
  const itemsByKey = new Map(localItems.map(item => [getKey(item), item]));
  for (const item of backupItems) {
    const local = itemsByKey.get(getKey(item));
    itemsByKey.set(getKey(item), local ? resolveConflict(local, item) : item);
  }
  return Array.from(itemsByKey.values());
}

function pickNewer<Item extends {updatedAt: Instant}>(local: Item, backup: Item): Item {
  return backup.updatedAt > local.updatedAt ? backup : local;
}

/** Of two separately created profiles, the older one supplies the details that the newer one lacks. */
function mergeBaby(local: BabyProfile, backup: BabyProfile): BabyProfile {
  const newer = pickNewer(local, backup);
  if (local.createdAt === backup.createdAt) {
    return newer;
  }
  const older = newer === local ? backup : local;
  return {
    ...newer,
    name: newer.name ?? older.name,
    dueDate: newer.dueDate ?? older.dueDate,
    sex: newer.sex ?? older.sex,
    lastWakeAt: newer.lastWakeAt ?? older.lastWakeAt,
  };
}

/** Settings have no `updatedAt`, so the backup's apply only to a phone with an empty diary. */
function mergeSettings(local: Settings, backup: Backup, isDiaryEmpty: boolean): Settings {
  const hasLaterBackup = local.lastBackup !== null && local.lastBackup.createdAt > backup.createdAt;
  return {
    ...local,
    ...(isDiaryEmpty ? backup.settings : {}),
    disclaimerAcceptedAt: local.disclaimerAcceptedAt ?? backup.settings.disclaimerAcceptedAt,
    lastBackup: hasLaterBackup
      ? local.lastBackup
      : {createdAt: backup.createdAt, entryCount: backup.entries.length},
  };
}

/** Gives each baby that is already on the phone its local id, throughout the backup. */
function applyBabyMatches(backup: Backup, babyMatches: BabyMatch[]): Backup {
  const localIds = new Map(
    babyMatches
      .filter(match => match.isSameBaby)
      .map(({backupBaby, localBaby}) => [backupBaby.id, localBaby.id]),
  );
  const toLocalId = (babyId: string): string => localIds.get(babyId) ?? babyId;
  function reassignBaby<Item extends {babyId: string}>(item: Item): Item {
    return localIds.has(item.babyId) ? {...item, babyId: toLocalId(item.babyId)} : item;
  }
  const {activeBabyId} = backup.settings;
  return {
    ...backup,
    babies: backup.babies.map(baby => ({...baby, id: toLocalId(baby.id)})),
    entries: backup.entries.map(reassignBaby),
    milestones: backup.milestones.map(reassignBaby),
    cryFeedback: backup.cryFeedback.map(reassignBaby),
    settings: {...backup.settings, activeBabyId: activeBabyId && toLocalId(activeBabyId)},
  };
}

/** Computes the merge of a backup into the phone's data. It deletes nothing. */
export function planRestore(
  local: RestoredSlices,
  entriesByMonth: EntriesByMonth,
  originalBackup: Backup,
  babyMatches: BabyMatch[],
): RestorePlan {
  const backup = applyBabyMatches(originalBackup, babyMatches);
  const localEntries = Object.values(entriesByMonth).flat();
  return {
    ...mergeEntries(localEntries, backup.entries),
    slices: {
      babies: mergeRecords(local.babies, backup.babies, baby => baby.id, mergeBaby),
      milestones: mergeRecords(
        local.milestones,
        backup.milestones,
        ({babyId, milestoneId}) => `${babyId}/${milestoneId}`,
        pickNewer,
      ),
      mixes: mergeRecords(local.mixes, backup.mixes, mix => mix.id, pickNewer),
      cryFeedback: sort(
        mergeRecords(
          local.cryFeedback,
          backup.cryFeedback,
          ({babyId, createdAt}) => `${babyId}/${createdAt}`,
          localFeedback => localFeedback,
        ),
        feedback => feedback.createdAt,
      ),
      settings: mergeSettings(local.settings, backup, localEntries.length === 0),
    },
  };
}
