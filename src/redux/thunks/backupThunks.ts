import {nanoid} from '@reduxjs/toolkit';
import {sum} from 'd3-array';
import type {MilestoneProgress} from '../../domain/milestones/types';
import {toCalendarDate} from '../../domain/time/calendarDate';
import {type Backup, MAX_BACKUP_BYTE_COUNT} from '../../domain/transfer/backup/backupFormat';
import type {BabyMatch} from '../../domain/transfer/backup/matchBabies';
import {planRestore} from '../../domain/transfer/backup/planRestore';
import {readBackup} from '../../domain/transfer/backup/readBackup';
import {writeBackup} from '../../domain/transfer/backup/writeBackup';
import {createProgressReporter, type ReportProgress} from '../../domain/transfer/progress';
import type {Photos} from '../../services/photos/types';
import {persistedSlicesReplaced} from '../actions';
import {selectEntriesByMonth} from '../selectors/diarySelectors';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {deleteOrphanedPhotos} from './milestoneThunks';
import {saveChange} from './storageThunks';

/** A photo whose file no longer exists is left out. */
async function readMilestonePhotos(
  photos: Photos,
  milestones: MilestoneProgress[],
): Promise<Backup['photos']> {
  const contents: Backup['photos'] = new Map();
  for (const fileName of await photos.listPhotoFileNames()) {
    if (milestones.some(({photoUri}) => photoUri === fileName)) {
      contents.set(fileName, await photos.readPhoto(fileName));
    }
  }
  return contents;
}

/** Writes the backup's photos under new names, and returns its milestones with those names. */
async function writeMilestonePhotos(photos: Photos, backup: Backup): Promise<MilestoneProgress[]> {
  const milestones: MilestoneProgress[] = [];
  for (const milestone of backup.milestones) {
    const bytes = backup.photos.get(milestone.photoUri ?? '');
    const fileName = `${nanoid()}.jpg`;
    if (bytes) {
      await photos.writePhoto(fileName, bytes);
    }
    milestones.push({...milestone, photoUri: bytes ? fileName : null});
  }
  return milestones;
}

export function recordBackup(time: Date): AppThunk<void> {
  return (dispatch, getState) => {
    const months = Object.values(selectEntriesByMonth(getState()));
    const entryCount = sum(months, entries => entries.length);
    // A plain dispatch: the backup has succeeded even if this date cannot be written.
    dispatch(settingsChanged({lastBackup: {createdAt: time.toISOString(), entryCount}}));
  };
}

/** Offers a backup of all babies. Resolves to false when the user dismisses the share sheet. */
export function shareBackup(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {photos, sharing}) => {
    const state = getState();
    const now = new Date();
    const entriesByMonth = selectEntriesByMonth(state);
    const content = await writeBackup(
      {state, entriesByMonth, photos: await readMilestonePhotos(photos, state.milestones), now},
      createProgressReporter(),
    );
    const isShared = await sharing.shareFile({
      fileName: `hushlet-backup-${toCalendarDate(now)}.zip`,
      mimeType: 'application/zip',
      content,
    });
    if (isShared) {
      dispatch(recordBackup(now));
    }
    return isShared;
  };
}

/** Resolves to null when the user cancels the picker. */
export function pickBackup(reportProgress?: ReportProgress): AppThunk<Promise<Backup | null>> {
  return async (_dispatch, _getState, {filePicker}) => {
    const bytes = await filePicker.pickFile(MAX_BACKUP_BYTE_COUNT);
    return bytes && readBackup(bytes, reportProgress);
  };
}

/** Merges `backup` in one transaction. When it rejects, nothing has changed. */
export function restoreBackup(backup: Backup, babyMatches: BabyMatch[]): AppThunk {
  return async (dispatch, _getState, {photos}) => {
    try {
      // The photos come first, so that no saved milestone refers to a missing file.
      const milestones = await writeMilestonePhotos(photos, backup);
      await dispatch(
        saveChange(state => {
          const {added, updated, slices} = planRestore(
            state,
            selectEntriesByMonth(state),
            {...backup, milestones},
            babyMatches,
          );
          return {added, updated, actions: [persistedSlicesReplaced(slices)]};
        }),
      );
    } finally {
      await dispatch(deleteOrphanedPhotos());
    }
  };
}
