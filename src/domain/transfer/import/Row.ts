import {normalizeKeyword} from '../cells/keywords';
import {type Dimension, parseOptionalQuantity} from '../cells/quantities';
import type {ParseTime} from '../cells/times';

/** Keyed by normalized name: "Left duration (min)" is `leftduration`, with the unit `min`. */
export type Columns = Map<string, {index: number; unit: string}>;

export function parseColumns(header: string[]): Columns {
  const columns: Columns = new Map();
  header.forEach((title, index) => {
    const [name, unit = ''] = title.normalize('NFKC').split('(').map(normalizeKeyword);
    if (!columns.has(name)) {
      columns.set(name, {index, unit});
    }
  });
  return columns;
}

/** A missing column or cell reads as empty. */
export function getCellText(cells: string[], columns: Columns, columnName: string): string {
  const column = columns.get(columnName);
  const cell = column && cells[column.index];
  return cell ? cell.trim() : '';
}

/** Reads the cells of one record by column name. */
export class Row {
  private readonly cells: string[];
  private readonly columns: Columns;
  private readonly parseTime: ParseTime;

  constructor(cells: string[], columns: Columns, parseTime: ParseTime) {
    this.cells = cells;
    this.columns = columns;
    this.parseTime = parseTime;
  }

  getText(columnName: string): string {
    return getCellText(this.cells, this.columns, columnName);
  }

  getTimeMs(columnName: string): number {
    return this.parseTime(this.getText(columnName));
  }

  getOptionalTimeMs(columnName: string): number | null {
    return this.getText(columnName) ? this.getTimeMs(columnName) : null;
  }

  /** Returns the metric value. The unit is in the cell or in the column's title. */
  getQuantity(columnName: string, dimension: Dimension): number | null {
    const unit = this.columns.get(columnName)?.unit;
    return parseOptionalQuantity(this.getText(columnName), dimension, unit);
  }
}
