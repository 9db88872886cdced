import type {Entry, EntryDraft, EntryType} from '../../diary/types';
import type {DateOrder} from '../cells/times';
import type {SkipReason} from '../errors';
import type {Columns, Row} from './Row';

export type FormatName = 'hushlet' | 'huckleberry' | 'baby-tracker';

/** Throws `RowError` for a row that cannot become an entry. */
export type ParseRow = (row: Row) => EntryDraft;

/** How to read the rows under one header. */
export type TableLayout = {
  format: FormatName;
  columns: Columns;
  startColumn: string;
  parseRow: ParseRow;
};

export type CsvRecord = {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
  /** The line has unbalanced quotes, and `cells` holds its raw text. */
  isMalformed: boolean;
};

export type ImportTable = TableLayout & {
  /** Empty for a picked file, whose name the system picker does not give. */
  fileName: string;
  records: CsvRecord[];
  /** The orders that a day above 12 proves. A file that was edited by hand can have both. */
  provenOrders: DateOrder[];
  /** The start times that can be read in both orders. */
  ambiguousTimes: string[];
  /** The distinct values of the baby column. */
  babyNames: string[];
};

export type ImportSource = {tables: ImportTable[]; unrecognizedFileNames: string[]};

export type ImportAnswers = {
  dateOrder?: DateOrder;
  /** The baby whose rows to import. Null imports the rows of every baby. */
  babyName?: string | null;
};

export type ImportQuestion =
  | {kind: 'dateOrder'; timeText: string; readings: {dateOrder: DateOrder; timeMs: number}[]}
  | {kind: 'babyName'; babyNames: string[]};

export type SkippedRow = {
  fileName: string;
  rowNumber: number;
  reason: SkipReason;
  /** The offending cell, or empty when the reason concerns the whole row. */
  value: string;
  /** The start of the row's content. */
  excerpt: string;
};

export type ImportPreview = {
  formats: FormatName[];
  /** The entries that the import would add. */
  entries: Entry[];
  entryCounts: Record<EntryType, number>;
  skippedRows: SkippedRow[];
  unrecognizedFileNames: string[];
};
