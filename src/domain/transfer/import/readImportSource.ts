import {sum} from 'd3-array';
import {strFromU8} from 'fflate';
import {MANIFEST_PATH} from '../backup/backupFormat';
import {assertByteCount, TransferError} from '../errors';
import type {ReportProgress} from '../progress';
import {isZip, type NamedFile, readZip} from '../zip';
import {readTable} from './readTable';
import type {ImportSource} from './types';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1_000_000;

/** Baby Tracker exports its CSV files in one ZIP archive. */
function extractCsvFiles(file: NamedFile): NamedFile[] {
  assertByteCount(file.bytes.length, MAX_IMPORT_BYTE_COUNT);
  if (!isZip(file.bytes)) {
    return [file];
  }
  const files = readZip(file.bytes, /\.csv$|^manifest\.json$/i, MAX_IMPORT_BYTE_COUNT);
  if (files.some(({name}) => name === MANIFEST_PATH)) {
    throw new TransferError('isBackup', 'Expected CSV files, received a Hushlet backup');
  }
  return files;
}

/** Splits CSV files, or ZIP archives of them, into tables. Rejects with a `TransferError`. */
export async function readImportSource(
  files: NamedFile[],
  reportProgress?: ReportProgress,
): Promise<ImportSource> {
  const csvFiles = files.flatMap(extractCsvFiles);
  const source: ImportSource = {tables: [], unrecognizedFileNames: []};
  for (const [index, {name, bytes}] of csvFiles.entries()) {
    const table = await readTable(name, strFromU8(bytes), async fraction =>
      reportProgress?.((index + fraction) / csvFiles.length),
    );
    if (table) {
      source.tables.push(table);
    } else {
      source.unrecognizedFileNames.push(name);
    }
  }

  if (source.tables.length === 0 && files.some(({bytes}) => bytes.length > 0)) {
    throw new TransferError(
      'unknownFormat',
      'Expected a UTF-8 CSV file with the header of Hushlet, Huckleberry or Baby Tracker',
    );
  }
  if (sum(source.tables, table => table.records.length) === 0) {
    throw new TransferError('emptyFile', 'Expected at least one data row, received an empty file');
  }
  return source;
}
