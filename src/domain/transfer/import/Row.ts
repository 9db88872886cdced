import {normalizeKeyword} from '../cells/keywords';
import {type Dimension, parseOptionalQuantity} from '../cells/quantities';
import {type DateOrder, parseTime} from '../cells/times';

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

/** Reads the cells of one record by column name. A missing column or cell reads as empty. */
export class Row {
  private readonly cells: string[];
  private readonly columns: Columns;
  private readonly dateOrder: DateOrder | null;

  constructor(cells: string[], columns: Columns, dateOrder: DateOrder | null) {
    this.cells = cells;
    this.columns = columns;
    this.dateOrder = dateOrder;
  }

  getText(columnName: string): string {
    const column = this.columns.get(columnName);
    return (column && this.cells[column.index]?.trim()) ?? '';
  }

  getTimeMs(columnName: string): number {
    return parseTime(this.getText(columnName), this.dateOrder);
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
