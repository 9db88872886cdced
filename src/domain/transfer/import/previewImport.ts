import {rollup, sum} from 'd3-array';
import {isRunningSleep} from '../../diary/runningSleep';
import type {Entry, EntryDraft} from '../../diary/types';
import {validateEntry} from '../../diary/validateEntry';
import {normalizeName} from '../../text/normalizeName';
import {createTimeParser, type ParseTime} from '../cells/times';
import {getContentKey} from '../contentKey';
import {RowError, type SkipReason} from '../errors';
import type {ReportProgress} from '../progress';
import {inferDateOrder} from './questions';
import {Row} from './Row';
import type {
  CsvRecord,
  ImportAnswers,
  ImportPreview,
  ImportSource,
  ImportTable,
  SkippedRow,
} from './types';

export type ImportOptions = {
  babyId: string;
  /** The diary of `babyId`. */
  existingEntries: Entry[];
  answers: ImportAnswers;
  now: Date;
};

type Rejection = {reason: SkipReason; value?: string};

const BATCH_SIZE = 250;
const MAX_EXCERPT_LENGTH = 120;

/**
 * Returns a function that turns a draft into an entry unless the diary already has it. The id
 * derives from the content, so an imported entry is still recognized after the user has edited it.
 * Repeated rows are counted: a file with two equal rows adds two entries, once.
 */
function createDeduplicator(options: ImportOptions): (draft: EntryDraft) => Entry | Rejection {
  const {babyId, existingEntries, now} = options;
  const updatedAt = now.toISOString();
  const existingIds = new Set(existingEntries.map(entry => entry.id));
  const existingCounts = rollup(existingEntries, entries => entries.length, getContentKey);
  const occurrenceCounts = new Map<string, number>();
  return draft => {
    const key = getContentKey(draft);
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    const id = `${babyId}/${key}/${occurrence}`;
    const isInDiary = existingIds.has(id) || occurrence <= (existingCounts.get(key) ?? 0);
    return isInDiary ? {reason: 'alreadyInDiary'} : Object.assign(draft, {id, babyId, updatedAt});
  };
}

function isOtherBaby(row: Row, {babyName}: ImportAnswers): boolean {
  if (!babyName || !row.getText('baby')) {
    return false;
  }
  return normalizeName(row.getText('baby')) !== normalizeName(babyName);
}

function parseRecord(
  record: CsvRecord,
  table: ImportTable,
  parseTime: ParseTime,
  {answers, now}: ImportOptions,
): EntryDraft | Rejection {
  if (record.isMalformed) {
    return {reason: 'malformedRow'};
  }
  const row = new Row(record.cells, table.columns, parseTime);
  if (isOtherBaby(row, answers)) {
    return {reason: 'otherBaby'};
  }
  try {
    const draft = table.parseRow(row);
    const reason = isRunningSleep(draft) ? 'unfinishedSleep' : validateEntry(draft, now)[0];
    return reason ? {reason} : draft;
  } catch (error) {
    if (error instanceof RowError) {
      return error;
    }
    throw error;
  }
}

function buildSkippedRow(
  fileName: string,
  {rowNumber, cells}: CsvRecord,
  {reason, value = ''}: Rejection,
): SkippedRow {
  const content = cells
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(', ');
  return {
    fileName,
    rowNumber,
    reason,
    value: value.slice(0, MAX_EXCERPT_LENGTH),
    excerpt: content.slice(0, MAX_EXCERPT_LENGTH),
  };
}

function countEntriesByType(entries: Entry[]): ImportPreview['entryCounts'] {
  const counts = {
    sleep: 0,
    feed: 0,
    diaper: 0,
    solids: 0,
    temperature: 0,
    weight: 0,
    medicine: 0,
    pumping: 0,
    cry: 0,
  };
  entries.forEach(({type}) => counts[type]++);
  return counts;
}

/** Turns every row of `source` into either an entry or a skipped row. */
export async function previewImport(
  {tables, unrecognizedFileNames}: ImportSource,
  options: ImportOptions,
  reportProgress?: ReportProgress,
): Promise<ImportPreview> {
  const rowCount = sum(tables, table => table.records.length);
  const deduplicate = createDeduplicator(options);
  const entries: Entry[] = [];
  const skippedRows: SkippedRow[] = [];

  function addRecords(table: ImportTable, records: CsvRecord[]): void {
    const dateOrder = inferDateOrder(table, tables) ?? options.answers.dateOrder ?? null;
    const parseTime = createTimeParser(dateOrder);
    for (const record of records) {
      const draft = parseRecord(record, table, parseTime, options);
      const result = 'reason' in draft ? draft : deduplicate(draft);
      if ('reason' in result) {
        skippedRows.push(buildSkippedRow(table.fileName, record, result));
      } else {
        entries.push(result);
      }
    }
  }

  for (const table of tables) {
    for (let index = 0; index < table.records.length; index += BATCH_SIZE) {
      addRecords(table, table.records.slice(index, index + BATCH_SIZE));
      await reportProgress?.((entries.length + skippedRows.length) / rowCount);
    }
  }

  return {
    formats: Array.from(new Set(tables.map(table => table.format))),
    entries,
    entryCounts: countEntriesByType(entries),
    skippedRows,
    unrecognizedFileNames,
  };
}
