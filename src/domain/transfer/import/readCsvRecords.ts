import Papa from 'papaparse';
import type {ReportProgress} from '../progress';
import type {CsvRecord} from './types';

/** Far longer than any valid record. */
const CHUNK_LENGTH = 16_384;

type Chunk = {rows: string[][]; isMalformed: boolean; nextOffset: number};

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index === -1 ? text.length : index;
}

/** Parses the records from `offset` up to the first one with a quoting error, or that line alone. */
function parseChunk(text: string, offset: number, delimiter: string): Chunk {
  const chunkEnd = findLineEnd(text, offset + CHUNK_LENGTH);
  const chunk = text.slice(offset, chunkEnd);
  const config = {delimiter, newline: '\n'} as const;
  const {data, errors} = Papa.parse<string[]>(chunk, config);
  if (errors.length === 0) {
    return {rows: data, isMalformed: false, nextOffset: chunkEnd + 1};
  }
  // The error may be a multi-line cell that the chunk's end cut, so the next chunk starts there.
  const validRowCount = errors[0].row ?? 0;
  if (validRowCount > 0) {
    const prefix = Papa.parse<string[]>(chunk, {...config, preview: validRowCount});
    return {rows: prefix.data, isMalformed: false, nextOffset: offset + prefix.meta.cursor};
  }
  const lineEnd = findLineEnd(text, offset);
  return {rows: [[text.slice(offset, lineEnd)]], isMalformed: true, nextOffset: lineEnd + 1};
}

/** Parses `text`, which has LF line ends. An unclosed quote affects its own line and no other. */
export async function readCsvRecords(
  text: string,
  delimiter: string,
  reportProgress?: ReportProgress,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let offset = 0;
  while (offset < text.length) {
    const {rows, isMalformed, nextOffset} = parseChunk(text, offset, delimiter);
    rows.forEach(cells => records.push({rowNumber: records.length + 1, cells, isMalformed}));
    await reportProgress?.(offset / text.length);
    offset = nextOffset;
  }
  return records;
}
