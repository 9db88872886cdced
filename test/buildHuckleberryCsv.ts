import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {lightFormat} from 'date-fns/lightFormat';
import type {Entry} from '../src/domain/diary/types';

export const HUCKLEBERRY_HEADER =
  '"Type","Start","End","Duration","Start Condition","Start Location","End Condition","Notes"';

const DIAPER_VALUES = {
  wet: 'Pee',
  dirty: 'Poo:large',
  mixed: 'Both, pee:medium poo:small',
  dry: 'Dry',
};

function formatMinutes(minutes: number) {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

/** Returns the cells Type, Start Condition, Start Location and End Condition. */
function listActivityCells(entry: Entry) {
  switch (entry.type) {
    case 'sleep':
      return ['Sleep', '', '', ''];
    case 'feed':
      return entry.method === 'bottle'
        ? ['Feed', 'Formula', 'Bottle', `${entry.amountMl}ml`]
        : [
            'Feed',
            `${formatMinutes(entry.rightDurationSeconds! / 60)}R`,
            'Breast',
            `${formatMinutes(entry.leftDurationSeconds! / 60)}L`,
          ];
    case 'diaper':
      return ['Diaper', '', '', entry.kind ? DIAPER_VALUES[entry.kind] : ''];
    case 'temperature':
      return ['Temp', `${entry.celsius}°C`, '', ''];
    case 'weight':
      return ['Growth', `${entry.kg.toFixed(2)}kg`, '', ''];
    default:
      throw new Error(`Expected a type of the sample diary, received ${entry.type}`);
  }
}

function formatRow(entry: Entry) {
  const {startAt, endAt} = entry;
  const [type, ...conditions] = listActivityCells(entry);
  const times = [startAt, endAt].map(time => time && lightFormat(time, 'yyyy-MM-dd HH:mm'));
  const duration = endAt && formatMinutes(differenceInMinutes(endAt, startAt));
  return [type, ...times, duration, ...conditions, '']
    .map(cell => (cell ? `"${cell}"` : ''))
    .join(',');
}

/** Writes the sample diary as Huckleberry would export it. */
export function buildHuckleberryCsv(entries: Entry[]) {
  return [HUCKLEBERRY_HEADER].concat(entries.map(formatRow)).join('\n');
}
