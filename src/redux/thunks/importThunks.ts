import {listEntries} from '../../domain/diary/entryQueries';
import {previewImport} from '../../domain/transfer/import/previewImport';
import {
  MAX_IMPORT_BYTE_COUNT,
  readImportSource,
} from '../../domain/transfer/import/readImportSource';
import type {ImportAnswers, ImportPreview, ImportSource} from '../../domain/transfer/import/types';
import type {ReportProgress} from '../../domain/transfer/progress';
import {selectEntriesByMonth} from '../selectors/diarySelectors';
import type {AppThunk} from '../types';
import {saveChange} from './storageThunks';

/** Resolves to null when the user cancels the picker. */
export function pickImportSource(
  reportProgress?: ReportProgress,
): AppThunk<Promise<ImportSource | null>> {
  return async (_dispatch, _getState, {filePicker}) => {
    const bytes = await filePicker.pickFile(MAX_IMPORT_BYTE_COUNT);
    return bytes && readImportSource([{name: '', bytes}], reportProgress);
  };
}

export function prepareImport(
  source: ImportSource,
  babyId: string,
  answers: ImportAnswers,
  reportProgress?: ReportProgress,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState) => {
    const existingEntries = listEntries(selectEntriesByMonth(getState()), babyId);
    return previewImport(
      source,
      {babyId, existingEntries, answers, now: new Date()},
      reportProgress,
    );
  };
}

/** Adds all entries in one transaction. */
export function saveImport({entries}: ImportPreview): AppThunk {
  return saveChange({added: entries});
}
