import {listEntries} from '../../domain/diary/entryQueries';
import {allDataDeleted, babyRemoved} from '../actions';
import {selectEntriesByMonth} from '../selectors/diarySelectors';
import type {AppThunk} from '../types';
import {pickPersistedState, saveChange} from './storageThunks';

/** The profiles go last, so an interrupted deletion is visible and can be repeated. */
export function deleteAllData(): AppThunk {
  return (dispatch, getState, {database, files, photos}) =>
    database.runExclusive(async writer => {
      await Promise.all([files.deleteTemporaryFiles(), photos.deleteAllPhotos()]);
      // The months go before the state is written, which frees the space for it on a full disk.
      await writer.deleteAllMonths();
      dispatch(allDataDeleted());
      await writer.write({state: pickPersistedState(getState())});
    });
}

export function removeBaby(babyId: string): AppThunk {
  return saveChange(state => ({
    deletedIds: listEntries(selectEntriesByMonth(state), babyId).map(entry => entry.id),
    actions: [babyRemoved(babyId)],
  }));
}
