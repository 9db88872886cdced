import {group} from 'd3-array';
import {normalizeName} from '../../text/normalizeName';
import {createTimeParser, DATE_ORDERS, type DateOrder} from '../cells/times';
import {RowError} from '../errors';
import type {ImportAnswers, ImportQuestion, ImportSource, ImportTable} from './types';

/** Uses the evidence of `table`, or else of the other tables. Null when it is absent or conflicts. */
export function inferDateOrder(table: ImportTable, tables: ImportTable[]): DateOrder | null {
  const orders =
    table.provenOrders.length > 0
      ? table.provenOrders
      : tables.flatMap(({provenOrders}) => provenOrders);
  return new Set(orders).size === 1 ? orders[0] : null;
}

function findDateOrderQuestion(tables: ImportTable[]): ImportQuestion | null {
  const ambiguousTimes = tables
    .filter(table => inferDateOrder(table, tables) === null)
    .flatMap(table => table.ambiguousTimes);
  for (const timeText of ambiguousTimes) {
    try {
      const readings = DATE_ORDERS.map(dateOrder => ({
        dateOrder,
        timeMs: createTimeParser(dateOrder)(timeText),
      }));
      return {kind: 'dateOrder', timeText, readings};
    } catch (error) {
      // The preview lists an unreadable time; the question needs a readable example.
      if (!(error instanceof RowError)) {
        throw error;
      }
    }
  }
  return null;
}

function findBabyNameQuestion(tables: ImportTable[]): ImportQuestion | null {
  const spellingsByName = group(
    tables.flatMap(table => table.babyNames),
    normalizeName,
  );
  const babyNames = Array.from(spellingsByName.values(), spellings => spellings[0]);
  return babyNames.length > 1 ? {kind: 'babyName', babyNames} : null;
}

/** Returns what the user must still answer before the preview. */
export function listOpenQuestions(
  {tables}: ImportSource,
  answers: ImportAnswers,
): ImportQuestion[] {
  return [
    answers.dateOrder === undefined ? findDateOrderQuestion(tables) : null,
    answers.babyName === undefined ? findBabyNameQuestion(tables) : null,
  ].filter(question => question !== null);
}
