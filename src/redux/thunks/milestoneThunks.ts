import type {MilestoneProgress} from '../../domain/milestones/types';
import {milestoneProgressSaved} from '../slices/milestonesSlice';
import type {AppThunk} from '../types';
import {saveChange} from './storageThunks';

export function saveMilestoneProgress(progress: Omit<MilestoneProgress, 'updatedAt'>): AppThunk {
  return saveChange({
    actions: [milestoneProgressSaved({...progress, updatedAt: new Date().toISOString()})],
  });
}

export function unmarkMilestone(babyId: string, milestoneId: string): AppThunk {
  return saveMilestoneProgress({babyId, milestoneId, achievedOn: null, photoUri: null, note: null});
}

/**
 * Deletes every photo that no saved milestone refers to. It runs after all pending saves and never
 * rejects: the next call retries whatever failed.
 */
export function deleteOrphanedPhotos(): AppThunk {
  return (_dispatch, getState, {database, photos}) =>
    database
      .runExclusive(async () => {
        const fileNames = await photos.listPhotoFileNames();
        const referencedFileNames = new Set(getState().milestones.map(({photoUri}) => photoUri));
        const orphanedFileNames = fileNames.filter(fileName => !referencedFileNames.has(fileName));
        await Promise.all(orphanedFileNames.map(fileName => photos.deletePhoto(fileName)));
        await photos.deletePickerCache();
      })
      .catch(() => {});
}
