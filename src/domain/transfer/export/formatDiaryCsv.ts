import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import Papa from 'papaparse';
import type {BabyProfile} from '../../babies/types';
import type {Entry} from '../../diary/types';
import type {Units} from '../../settings/types';
import {toCalendarDate} from '../../time/calendarDate';
import type {Instant} from '../../time/types';
import {FORMULA_PATTERN} from '../cells/formulaEscaping';
import type {ReportProgress} from '../progress';
import {formatDetails} from './formatDetails';

// Without a byte order mark, Excel does not read the file as UTF-8.
const HEADER_LINE = '\uFEFFtype,start,end,details,note';
const LINE_END = '\r\n';
const BATCH_SIZE = 500;

const offsetLabels = new Map<number, string>();

/** ISO 8601 in the current time zone. It looks the zone up once, which is slow on Hermes. */
function formatLocalTime(instant: Instant): string {
  const time = new Date(instant);
  const offsetMinutes = time.getTimezoneOffset();
  if (!offsetLabels.has(offsetMinutes)) {
    offsetLabels.set(offsetMinutes, format(time, 'xxx'));
  }
  const wallClock = new Date(time.getTime() - offsetMinutes * millisecondsInMinute).toISOString();
  return `${wallClock.slice(0, -'Z'.length)}${offsetLabels.get(offsetMinutes)}`;
}

function formatLine(entry: Entry, units: Units): string {
  const cells = [
    entry.type,
    formatLocalTime(entry.startAt),
    entry.endAt === null ? '' : formatLocalTime(entry.endAt),
    formatDetails(entry, units),
    entry.note ?? '',
  ];
  // Only text that the user typed can need quoting or escaping.
  const hasUserText = entry.note !== null || entry.type === 'solids' || entry.type === 'medicine';
  return hasUserText ? Papa.unparse([cells], {escapeFormulae: FORMULA_PATTERN}) : cells.join(',');
}

export async function formatDiaryCsv(
  entries: Entry[],
  units: Units,
  reportProgress?: ReportProgress,
): Promise<string> {
  const batches = [HEADER_LINE];
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const lines = entries.slice(index, index + BATCH_SIZE).map(entry => formatLine(entry, units));
    batches.push(lines.join(LINE_END));
    await reportProgress?.(index / entries.length);
  }
  return `${batches.join(LINE_END)}${LINE_END}`;
}

/** The name is ASCII, because the share sheet receives it in a URL that is not percent-encoded. */
export function getCsvFileName(baby: BabyProfile, now: Date): string {
  const asciiName = (baby.name ?? '').normalize('NFD').replace(/\W/g, '').toLowerCase();
  return `hushlet-${asciiName || 'diary'}-${toCalendarDate(now)}.csv`;
}
