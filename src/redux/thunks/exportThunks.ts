import {listEntries} from '../../domain/diary/entryQueries';
import {formatDiaryCsv, getCsvFileName} from '../../domain/transfer/export/formatDiaryCsv';
import {createProgressReporter} from '../../domain/transfer/progress';
import {selectActiveBaby} from '../selectors/babySelectors';
import {selectEntriesByMonth} from '../selectors/diarySelectors';
import {selectUnits} from '../selectors/settingsSelectors';
import type {AppThunk} from '../types';

/** Offers the active baby's diary as a CSV file. An empty diary opens no share sheet. */
export function shareDiaryCsv(): AppThunk<Promise<'shared' | 'dismissed' | 'empty'>> {
  return async (_dispatch, getState, {sharing}) => {
    const state = getState();
    const baby = selectActiveBaby(state);
    const entries = listEntries(selectEntriesByMonth(state), baby.id);
    if (entries.length === 0) {
      return 'empty';
    }
    const isShared = await sharing.shareFile({
      fileName: getCsvFileName(baby, new Date()),
      mimeType: 'text/csv',
      content: await formatDiaryCsv(entries, selectUnits(state), createProgressReporter()),
    });
    return isShared || !sharing.isDismissalReliable ? 'shared' : 'dismissed';
  };
}
