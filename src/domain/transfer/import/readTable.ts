import {type DateOrder, detectDateOrder} from '../cells/times';
import type {ReportProgress} from '../progress';
import {matchBabyTrackerHeader} from './formats/babyTracker';
import {matchHuckleberryHeader} from './formats/huckleberry';
import {matchHushletHeader} from './formats/hushlet';
import {readCsvRecords} from './readCsvRecords';
import {getCellText} from './Row';
import type {CsvRecord, ImportTable, TableLayout} from './types';

const DELIMITERS = [',', ';', '\t'];

/** The header must be within this many characters, which leaves room for title rows. */
const HEADER_SEARCH_LENGTH = 1500;

type Header = {layout: TableLayout; delimiter: string; record: CsvRecord};

function matchHeader(cells: string[]): TableLayout | null {
  if (!cells.some(cell => /start|time/i.test(cell))) {
    return null;
  }
  return (
    matchHushletHeader(cells) ?? matchHuckleberryHeader(cells) ?? matchBabyTrackerHeader(cells)
  );
}

async function findHeader(text: string): Promise<Header | null> {
  for (const delimiter of DELIMITERS) {
    for (const record of await readCsvRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
      const layout = matchHeader(record.cells);
      if (layout) {
        return {layout, delimiter, record};
      }
    }
  }
  return null;
}

function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

/** Content beyond the last column means that an unquoted delimiter has shifted the cells. */
function flagSurplusCells(record: CsvRecord, columnCount: number): CsvRecord {
  const hasSurplus =
    record.cells.length > columnCount && record.cells.slice(columnCount).some(hasContent);
  return hasSurplus ? {...record, isMalformed: true} : record;
}

function scanRecords(
  records: CsvRecord[],
  {columns, startColumn}: TableLayout,
): Pick<ImportTable, 'provenOrders' | 'ambiguousTimes' | 'babyNames'> {
  const provenOrders = new Set<DateOrder>();
  const ambiguousTimes: string[] = [];
  const babyNames = new Set<string>();
  for (const {cells} of records) {
    const timeText = getCellText(cells, columns, startColumn);
    const order = detectDateOrder(timeText);
    if (order === 'ambiguous') {
      ambiguousTimes.push(timeText);
    } else if (order) {
      provenOrders.add(order);
    }
    // A row without a time, such as a totals row, names no baby.
    if (timeText) {
      babyNames.add(getCellText(cells, columns, 'baby'));
    }
  }
  return {
    provenOrders: Array.from(provenOrders),
    ambiguousTimes,
    babyNames: Array.from(babyNames).filter(hasContent),
  };
}

/** Returns null when `text` has no header of a supported format. */
export async function readTable(
  fileName: string,
  text: string,
  reportProgress?: ReportProgress,
): Promise<ImportTable | null> {
  const normalizedText = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const header = await findHeader(normalizedText);
  if (!header) {
    return null;
  }
  const records = (await readCsvRecords(normalizedText, header.delimiter, reportProgress))
    .slice(header.record.rowNumber)
    .filter(({cells}) => cells.some(hasContent))
    .map(record => flagSurplusCells(record, header.record.cells.length));
  return {...header.layout, fileName, records, ...scanRecords(records, header.layout)};
}
