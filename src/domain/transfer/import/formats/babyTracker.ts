import {DIAPER_KINDS, type EntryDraft, SIDES} from '../../../diary/types';
import {parseDurationSeconds} from '../../cells/durations';
import {normalizeKeyword, parseKeyword} from '../../cells/keywords';
import {BODY_WEIGHT, TEMPERATURE, VOLUME} from '../../cells/quantities';
import {rejectRow} from '../../errors';
import {type Columns, parseColumns, type Row} from '../Row';
import type {TableLayout} from '../types';
import {
  addDuration,
  buildBottleFeed,
  buildBreastFeed,
  buildDraft,
  type EntryDetails,
  getUsedSide,
  sumSides,
} from './drafts';

type ParseDetails = (row: Row) => EntryDetails;

/** Other titles of a column, and the name that this module reads it by. */
const COLUMN_ALIASES = {
  name: 'baby',
  total: 'duration',
  totalduration: 'duration',
  medicationname: 'medication',
};

const BOTTLE_COLUMNS = ['', 'baby', 'name', 'time', 'amount', 'note'];

function getSeconds(row: Row, columnName: string): number | null {
  return parseDurationSeconds(row.getText(columnName));
}

function parseNursing(row: Row): EntryDetails {
  const startSide = normalizeKeyword(row.getText('startside'));
  return buildBreastFeed(
    getSeconds(row, 'leftduration'),
    getSeconds(row, 'rightduration'),
    SIDES.find(side => side === startSide),
  );
}

function parsePumping(row: Row): EntryDetails {
  const leftAmountMl = row.getQuantity('leftamount', VOLUME);
  const rightAmountMl = row.getQuantity('rightamount', VOLUME);
  return {
    type: 'pumping',
    side: getUsedSide(leftAmountMl, rightAmountMl),
    amountMl: row.getQuantity('totalamount', VOLUME) ?? sumSides(leftAmountMl, rightAmountMl),
  };
}

function parseDiaper(row: Row): EntryDetails {
  const status = row.getText('status');
  return {type: 'diaper', kind: status ? parseKeyword(status, DIAPER_KINDS) : null};
}

function parseGrowth(row: Row): EntryDetails {
  return {type: 'weight', kg: row.getQuantity('weight', BODY_WEIGHT) || rejectRow('weightMissing')};
}

function parseTemperature(row: Row): EntryDetails {
  const celsius = row.getQuantity('temperature', TEMPERATURE) ?? rejectRow('unreadableValue');
  return {type: 'temperature', celsius};
}

function parseMedication(row: Row): EntryDetails {
  const amount = `${row.getText('amount')} ${row.getText('unit')}`.trim();
  return {type: 'medicine', name: row.getText('medication'), amount: amount || null};
}

function parseBottle(row: Row): EntryDetails {
  return buildBottleFeed(row.getQuantity('amount', VOLUME));
}

function rejectActivity(row: Row): never {
  return rejectRow('unsupportedType', row.getText('otheractivity'));
}

/** The column that identifies each activity. Several activities have durations, so the order matters. */
const PARSERS_BY_COLUMN: [string, ParseDetails][] = [
  ['otheractivity', rejectActivity],
  ['medication', parseMedication],
  ['totalamount', parsePumping],
  ['leftamount', parsePumping],
  ['leftduration', parseNursing],
  ['startside', parseNursing],
  ['status', parseDiaper],
  ['weight', parseGrowth],
  ['temperature', parseTemperature],
];

function findParser(columns: Columns): ParseDetails | null {
  const match = PARSERS_BY_COLUMN.find(([columnName]) => columns.has(columnName));
  if (match) {
    return match[1];
  }
  const amountColumn = columns.get('amount');
  if (amountColumn) {
    // An amount without a unit, beside other columns, is of something other than milk.
    const hasOtherColumns = Array.from(columns.keys()).some(name => !BOTTLE_COLUMNS.includes(name));
    return amountColumn.unit || !hasOtherColumns ? parseBottle : null;
  }
  return columns.has('duration') ? () => ({type: 'sleep'}) : null;
}

function parseHeader(header: string[]): Columns {
  // In "Name,Time, , Duration,Note" of older exports, the blank title has no cell in the rows.
  const columns = parseColumns(header.filter(title => title !== ' '));
  for (const [alias, name] of Object.entries(COLUMN_ALIASES)) {
    const column = columns.get(alias);
    if (column && !columns.has(name)) {
      columns.set(name, column);
    }
  }
  return columns;
}

function parseRow(row: Row, parseDetails: ParseDetails): EntryDraft {
  const details = parseDetails(row);
  const startMs = row.getTimeMs('time');
  const durationSeconds =
    getSeconds(row, 'duration') ??
    sumSides(getSeconds(row, 'leftduration'), getSeconds(row, 'rightduration'));
  return buildDraft(details, startMs, addDuration(startMs, durationSeconds), row.getText('note'));
}

/** Each file holds one activity, which its header identifies. */
export function matchBabyTrackerHeader(header: string[]): TableLayout | null {
  const columns = parseHeader(header);
  const parseDetails = findParser(columns);
  // The pump file has no baby column, and the milestone and vaccine files have no parser.
  const indicators = [columns.has('baby'), columns.has('note'), parseDetails !== null];
  if (!columns.has('time') || indicators.filter(Boolean).length < 2) {
    return null;
  }
  return {
    format: 'baby-tracker',
    columns,
    startColumn: 'time',
    parseRow: row => parseRow(row, parseDetails ?? rejectActivity),
  };
}
