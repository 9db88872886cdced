import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {FEED_METHODS, type DiaperKind, type EntryDraft} from '../../../diary/types';
import {parseDurationSeconds} from '../../cells/durations';
import {normalizeKeyword, parseKeyword} from '../../cells/keywords';
import {BODY_WEIGHT, parseQuantity, TEMPERATURE, VOLUME} from '../../cells/quantities';
import {rejectRow} from '../../errors';
import {parseColumns, type Row} from '../Row';
import type {TableLayout} from '../types';
import {
  addDuration,
  buildBottleFeed,
  buildBreastFeed,
  buildDraft,
  type EntryDetails,
  sumSides,
} from './drafts';

// The meaning of these columns depends on the row's type. See docs/import-and-backup.md.
const DURATION = 'duration';
const START_CONDITION = 'startcondition';
const START_LOCATION = 'startlocation';
const END_CONDITION = 'endcondition';

const REQUIRED_COLUMNS = ['type', 'start', 'end', START_CONDITION, START_LOCATION, END_CONDITION];

const DIAPER_KINDS_BY_KEYWORD = new Map<string, DiaperKind>([
  ['pee', 'wet'],
  ['wet', 'wet'],
  ['poo', 'dirty'],
  ['poop', 'dirty'],
  ['dirty', 'dirty'],
  ['both', 'mixed'],
  ['mixed', 'mixed'],
  ['dry', 'dry'],
]);

/** `noteColumns` hold values that the diary has no field for, which are appended to the note. */
type Activity = {details: EntryDetails; noteColumns: string[]};

/** A side is "00:08R" or "00:11L". The case matters: an unused side is "Null r" or "Null l". */
function parseSideSeconds(sideTexts: string[], suffix: 'L' | 'R'): number | null {
  const text = sideTexts.find(sideText => sideText.endsWith(suffix));
  return text ? parseDurationSeconds(text.slice(0, -1).trim()) : null;
}

function parseBreastFeed(row: Row): Activity {
  const sideTexts = [row.getText(START_CONDITION), row.getText(END_CONDITION)];
  const unreadableText = sideTexts.find(text => /\d[^LR]*$/.test(text));
  if (unreadableText) {
    rejectRow('unreadableValue', unreadableText);
  }
  return {
    details: buildBreastFeed(parseSideSeconds(sideTexts, 'L'), parseSideSeconds(sideTexts, 'R')),
    noteColumns: [],
  };
}

function parseBottleFeed(row: Row): Activity {
  // Rows that were converted from another app can hold the amount in another column.
  const columnNames = [END_CONDITION, START_CONDITION];
  const amountColumn = columnNames.find(name => /\d/.test(row.getText(name)));
  return {
    details: buildBottleFeed(amountColumn ? row.getQuantity(amountColumn, VOLUME) : null),
    noteColumns: columnNames.filter(name => name !== amountColumn),
  };
}

function parseFeed(row: Row): Activity {
  // Some files name the method in Start Condition and leave Start Location empty.
  const methodText = row.getText(START_LOCATION) || row.getText(START_CONDITION);
  const method = parseKeyword(methodText, FEED_METHODS);
  return method === 'breast' ? parseBreastFeed(row) : parseBottleFeed(row);
}

/** The kind precedes the optional sizes: "Poo:large", "Both, pee:medium poo:small". */
function parseDiaper(row: Row): Activity {
  const text = row.getText(END_CONDITION);
  const sizesIndex = text.search(/[,:]/);
  const hasSizes = sizesIndex !== -1;
  const keyword = normalizeKeyword(hasSizes ? text.slice(0, sizesIndex) : text);
  const kind = text
    ? (DIAPER_KINDS_BY_KEYWORD.get(keyword) ?? rejectRow('unreadableValue', text))
    : null;
  const noteColumns = [DURATION, START_CONDITION, START_LOCATION];
  return {
    details: {type: 'diaper', kind},
    noteColumns: hasSizes ? [END_CONDITION].concat(noteColumns) : noteColumns,
  };
}

/** A single amount is the total of the session, so it names no side. */
function parsePumping(row: Row): EntryDetails {
  const firstAmountMl = row.getQuantity(START_CONDITION, VOLUME);
  const secondAmountMl = row.getQuantity(END_CONDITION, VOLUME);
  return {
    type: 'pumping',
    side: firstAmountMl && secondAmountMl ? 'both' : null,
    amountMl: sumSides(firstAmountMl, secondAmountMl),
  };
}

/** The dose precedes the name. A row with only one of them is named after it. */
function parseMedicine(row: Row): EntryDetails {
  const dose = row.getText(START_CONDITION);
  const name = row.getText(START_LOCATION);
  return {type: 'medicine', name: name || dose, amount: name && dose ? dose : null};
}

function parseActivity(row: Row): Activity {
  switch (normalizeKeyword(row.getText('type'))) {
    case 'sleep':
      return {
        details: {type: 'sleep'},
        noteColumns: [START_CONDITION, START_LOCATION, END_CONDITION],
      };
    case 'feed':
      return parseFeed(row);
    case 'diaper':
      return parseDiaper(row);
    case 'solids': {
      const food = row.getText(START_CONDITION) || row.getText('type');
      const reaction = row.getText(END_CONDITION) || null;
      return {details: {type: 'solids', food, amountG: null, reaction}, noteColumns: []};
    }
    case 'growth': {
      const kg = row.getQuantity(START_CONDITION, BODY_WEIGHT) ?? rejectRow('weightMissing');
      return {details: {type: 'weight', kg}, noteColumns: [START_LOCATION, END_CONDITION]};
    }
    case 'temp':
    case 'temperature': {
      const celsius = parseQuantity(row.getText(START_CONDITION), TEMPERATURE);
      return {details: {type: 'temperature', celsius}, noteColumns: []};
    }
    case 'pump':
      return {details: parsePumping(row), noteColumns: [START_LOCATION]};
    case 'meds':
    case 'medicine':
      return {details: parseMedicine(row), noteColumns: [END_CONDITION]};
    default:
      return rejectRow('unsupportedType', row.getText('type'));
  }
}

/**
 * `Duration` is often a minute shorter than `End` - `Start`, so the times win. When the two differ
 * by an hour, the clocks changed and the wall-clock times mislead.
 */
function getEndMs(row: Row, startMs: number): number | null {
  const endMs = row.getOptionalTimeMs('end');
  const durationText = row.getText(DURATION);
  if (endMs === null) {
    return addDuration(startMs, parseDurationSeconds(durationText));
  }
  if (!/^\d+:[0-5]\d$/.test(durationText)) {
    return endMs;
  }
  const endByDurationMs = addDuration(startMs, parseDurationSeconds(durationText));
  const differenceMs = Math.abs(endByDurationMs - endMs);
  const isClockChange = Math.abs(differenceMs - millisecondsInHour) <= millisecondsInMinute;
  return isClockChange ? endByDurationMs : endMs;
}

function parseRow(row: Row): EntryDraft {
  const {details, noteColumns} = parseActivity(row);
  const startMs = row.getTimeMs('start');
  // A diaper's Duration column holds the stool colour.
  const endMs = details.type === 'diaper' ? null : getEndMs(row, startMs);
  const noteParts = ['notes'].concat(noteColumns).map(name => row.getText(name));
  return buildDraft(details, startMs, endMs, noteParts.filter(Boolean).join(' · '));
}

export function matchHuckleberryHeader(header: string[]): TableLayout | null {
  const columns = parseColumns(header);
  const isMatch = REQUIRED_COLUMNS.every(name => columns.has(name));
  return isMatch ? {format: 'huckleberry', columns, startColumn: 'start', parseRow} : null;
}
