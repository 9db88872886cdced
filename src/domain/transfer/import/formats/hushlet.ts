import {CRY_REASONS} from '../../../cry/types';
import {
  BREAST_SIDES,
  DIAPER_KINDS,
  FEED_METHODS,
  SIDES,
  type EntryDraft,
  type Side,
} from '../../../diary/types';
import {parseDurationSeconds} from '../../cells/durations';
import {unescapeFormula} from '../../cells/formulaEscaping';
import {normalizeKeyword, parseKeyword} from '../../cells/keywords';
import {
  BODY_WEIGHT,
  FOOD_MASS,
  parseOptionalQuantity,
  parseQuantity,
  TEMPERATURE,
  VOLUME,
} from '../../cells/quantities';
import {rejectRow} from '../../errors';
import {parseColumns, type Row} from '../Row';
import type {TableLayout} from '../types';
import {buildDraft, type EntryDetails} from './drafts';

/** Returns the value of a field of the `details` cell by normalized name, or an empty string. */
type GetField = (name: string) => string;

/** `name: value`, where the value is a JSON string or runs to the next semicolon. */
const FIELD_PATTERN = /([^:;]+):\s*("(?:[^"\\]|\\.)*"|[^;]*);?\s*/y;

function parseFieldValue(text: string): string {
  try {
    return text.startsWith('"') ? JSON.parse(text) : text.trim();
  } catch {
    return rejectRow('unreadableValue', text);
  }
}

function parseFields(details: string): GetField {
  const fields = new Map<string, string>();
  FIELD_PATTERN.lastIndex = 0;
  while (FIELD_PATTERN.lastIndex < details.length) {
    const match = FIELD_PATTERN.exec(details) ?? rejectRow('unreadableValue', details);
    fields.set(normalizeKeyword(match[1]), parseFieldValue(match[2]));
  }
  return name => fields.get(name) ?? '';
}

function parseSide(text: string): Side | null {
  return text ? parseKeyword(text, SIDES) : null;
}

function parseFeed(getField: GetField): EntryDetails {
  const lastSide = getField('lastside');
  return {
    type: 'feed',
    method: parseKeyword(getField('method'), FEED_METHODS),
    side: parseSide(getField('side')),
    amountMl: parseOptionalQuantity(getField('amount'), VOLUME),
    leftDurationSeconds: parseDurationSeconds(getField('left')),
    rightDurationSeconds: parseDurationSeconds(getField('right')),
    lastSide: lastSide ? parseKeyword(lastSide, BREAST_SIDES) : undefined,
  };
}

function parseCry(getField: GetField): EntryDetails {
  function getNumber(name: string): number {
    const text = getField(name);
    return text && Number.isFinite(Number(text))
      ? Number(text)
      : rejectRow('unreadableValue', text);
  }
  return {
    type: 'cry',
    topReason: parseKeyword(getField('reason'), CRY_REASONS),
    scores: {
      hunger: getNumber('hunger'),
      discomfort: getNumber('discomfort'),
      tired: getNumber('tired'),
      colic: getNumber('colic'),
      attention: getNumber('attention'),
    },
    features: {
      rmsDb: getNumber('rmsdb'),
      cryRatio: getNumber('cryratio'),
      pauseRateHz: getNumber('pauseratehz'),
      pitchHz: getNumber('pitchhz'),
    },
  };
}

function parseDetails(type: string, getField: GetField): EntryDetails {
  switch (normalizeKeyword(type)) {
    case 'sleep':
      return {type: 'sleep'};
    case 'feed':
      return parseFeed(getField);
    case 'diaper':
      return {
        type: 'diaper',
        kind: getField('kind') ? parseKeyword(getField('kind'), DIAPER_KINDS) : null,
      };
    case 'solids':
      return {
        type: 'solids',
        food: getField('food'),
        amountG: parseOptionalQuantity(getField('amount'), FOOD_MASS),
        reaction: getField('reaction') || null,
      };
    case 'temperature':
      return {type: 'temperature', celsius: parseQuantity(getField('temperature'), TEMPERATURE)};
    case 'weight':
      return {type: 'weight', kg: parseQuantity(getField('weight'), BODY_WEIGHT)};
    case 'medicine':
      return {type: 'medicine', name: getField('name'), amount: getField('amount') || null};
    case 'pumping':
      return {
        type: 'pumping',
        side: parseSide(getField('side')),
        amountMl: parseOptionalQuantity(getField('amount'), VOLUME),
      };
    case 'cry':
      return parseCry(getField);
    default:
      return rejectRow('unsupportedType', type);
  }
}

function parseRow(row: Row): EntryDraft {
  return buildDraft(
    parseDetails(row.getText('type'), parseFields(row.getText('details'))),
    row.getTimeMs('start'),
    row.getOptionalTimeMs('end'),
    unescapeFormula(row.getText('note')),
  );
}

export function matchHushletHeader(header: string[]): TableLayout | null {
  const columns = parseColumns(header);
  const isMatch = ['type', 'start', 'end', 'details'].every(name => columns.has(name));
  return isMatch ? {format: 'hushlet', columns, startColumn: 'start', parseRow} : null;
}
