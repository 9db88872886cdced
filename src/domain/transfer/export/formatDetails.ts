import {CRY_REASONS} from '../../cry/types';
import type {CryEntry, Entry} from '../../diary/types';
import type {Units} from '../../settings/types';
import {formatDurationSeconds} from '../cells/durations';
import {
  BODY_WEIGHT,
  type Dimension,
  FOOD_MASS,
  formatQuantity,
  TEMPERATURE,
  VOLUME,
} from '../cells/quantities';

/** `name: value`, or null for a value that is not set. */
type Field = string | null;

function formatKeywordField(name: string, keyword: string | null | undefined): Field {
  return keyword ? `${name}: ${keyword}` : null;
}

/** Text that would be misread as the end of the field is written as a JSON string. */
function formatTextField(name: string, text: string | null): Field {
  if (!text) {
    return null;
  }
  return `${name}: ${/[;"\r\n]|^\s|\s$/.test(text) ? JSON.stringify(text) : text}`;
}

function formatDurationField(name: string, seconds: number | null): Field {
  return seconds === null ? null : `${name}: ${formatDurationSeconds(seconds)}`;
}

function formatAmountField(amount: number | null, dimension: Dimension, units: Units): Field {
  return amount === null ? null : `amount: ${formatQuantity(amount, dimension, units)}`;
}

function listCryFields({topReason, scores, features}: CryEntry): Field[] {
  return [
    `reason: ${topReason}`,
    ...CRY_REASONS.map(reason => `${reason}: ${scores[reason]}`),
    ...Object.entries(features).map(([name, value]) => `${name}: ${value}`),
  ];
}

function listFields(entry: Entry, units: Units): Field[] {
  switch (entry.type) {
    case 'sleep':
      return [];
    case 'feed':
      return [
        formatKeywordField('method', entry.method),
        formatKeywordField('side', entry.side),
        formatAmountField(entry.amountMl, VOLUME, units),
        formatDurationField('left', entry.leftDurationSeconds),
        formatDurationField('right', entry.rightDurationSeconds),
        formatKeywordField('last side', entry.lastSide),
      ];
    case 'diaper':
      return [formatKeywordField('kind', entry.kind)];
    case 'solids':
      return [
        formatTextField('food', entry.food),
        formatAmountField(entry.amountG, FOOD_MASS, units),
        formatTextField('reaction', entry.reaction),
      ];
    case 'temperature':
      return [`temperature: ${formatQuantity(entry.celsius, TEMPERATURE, units)}`];
    case 'weight':
      return [`weight: ${formatQuantity(entry.kg, BODY_WEIGHT, units)}`];
    case 'medicine':
      return [formatTextField('name', entry.name), formatTextField('amount', entry.amount)];
    case 'pumping':
      return [
        formatKeywordField('side', entry.side),
        formatAmountField(entry.amountMl, VOLUME, units),
      ];
    case 'cry':
      return listCryFields(entry);
  }
}

/** Returns the `details` cell, such as "method: bottle; amount: 90 ml". */
export function formatDetails(entry: Entry, units: Units): string {
  return listFields(entry, units).filter(Boolean).join('; ');
}
