import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {millisecondsInDay} from 'date-fns/constants';
import Papa from 'papaparse';
import {z} from 'zod';
import type {BabyProfile} from '../../../src/domain/babies/types';
import {NEEDS, type CareSnapshot, type Need} from '../../../src/domain/cry/ranking/types';
import {computeChangedMonths} from '../../../src/domain/diary/entryChanges';
import {getMonthKey} from '../../../src/domain/diary/entryQueries';
import type {Interval} from '../../../src/domain/diary/sleepIntervals';
import type {EntriesByMonth, Entry} from '../../../src/domain/diary/types';
import {mergeIntoEpisodes} from '../../../src/domain/sleep/episodes';

// The files hold wall-clock times without daylight saving, and the app's rules read local time.
process.env.TZ = 'UTC';

export type Diary = {
  name: string;
  rowCount: number;
  /** A feed or a diaper ends where it starts. */
  events: Record<Need, Interval[]>;
  entriesByMonth: EntriesByMonth;
};

const BIRTH_AT = '2024-01-01T00:00:00.000Z';
export const BIRTH_MS = Date.parse(BIRTH_AT);
const END_MS = BIRTH_MS + 365 * millisecondsInDay;

export const BABY: BabyProfile = {
  id: 'baby',
  name: null,
  birthDate: '2024-01-01',
  dueDate: null,
  sex: null,
  lastWakeAt: null,
  createdAt: BIRTH_AT,
  updatedAt: BIRTH_AT,
};

/** The predictions read only an entry's type and times. */
const ENTRY_DETAILS = {
  sleep: {type: 'sleep'},
  diaper: {type: 'diaper', kind: 'wet'},
  feed: {
    type: 'feed',
    method: 'bottle',
    side: null,
    amountMl: null,
    leftDurationSeconds: null,
    rightDurationSeconds: null,
  },
} as const;

const timeSchema = z.iso.datetime({local: true}).transform(Date.parse);
const rowsSchema = z.array(
  z.object({type: z.enum(NEEDS), start: timeSchema, end: timeSchema.or(z.literal(''))}),
);
type Rows = z.infer<typeof rowsSchema>;

function readRows(filePath: string): Rows {
  const {data} = Papa.parse(readFileSync(filePath, 'utf8'), {header: true, skipEmptyLines: true});
  const result = rowsSchema.safeParse(data);
  if (!result.success) {
    const [rowIndex, column] = result.error.issues[0].path;
    throw new Error(`${filePath}: invalid ${String(column)} in data row ${Number(rowIndex) + 1}`);
  }
  return result.data;
}

function listEvents(rows: Rows, need: Need): Interval[] {
  const intervals = rows
    .filter(row => row.type === need && row.start < END_MS)
    .map(({start, end}) => ({startMs: start, endMs: Math.max(start, end || start)}))
    .filter(({startMs, endMs}) => need !== 'sleep' || endMs > startMs);
  const episodes = mergeIntoEpisodes(intervals, need);
  return need === 'sleep' ? episodes : episodes.map(({startMs}) => ({startMs, endMs: startMs}));
}

export function buildEntry(need: Need, {startMs, endMs}: Interval): Entry {
  const startAt = new Date(startMs).toISOString();
  return {
    ...ENTRY_DETAILS[need],
    id: `${need}-${startAt}`,
    babyId: BABY.id,
    startAt,
    endAt: need === 'sleep' ? new Date(endMs).toISOString() : null,
    note: null,
    updatedAt: startAt,
  };
}

function loadDiary(filePath: string): Diary {
  const rows = readRows(filePath);
  const events = {
    feed: listEvents(rows, 'feed'),
    sleep: listEvents(rows, 'sleep'),
    diaper: listEvents(rows, 'diaper'),
  };
  const added = NEEDS.flatMap(need => events[need].map(event => buildEntry(need, event)));
  return {
    name: path.basename(filePath),
    rowCount: rows.length,
    events,
    entriesByMonth: computeChangedMonths({}, {added}),
  };
}

/** Loads every CSV file of `directory`. `docs/predictions.md` describes the format. */
export function loadDiaries(directory: string): Diary[] {
  const fileNames = globSync('*.csv', {cwd: directory}).sort();
  if (fileNames.length === 0) {
    throw new Error(`Expected CSV files in ${directory}, found none`);
  }
  return fileNames.map(fileName => loadDiary(path.join(directory, fileName)));
}

/** Returns what the app would hold at `timeMs`: the entries that start strictly before it. */
export function getSnapshotAt(diary: Diary, timeMs: number): CareSnapshot {
  const now = new Date(timeMs);
  const nowAt = now.toISOString();
  const currentKey = getMonthKey(nowAt);
  const entriesByMonth = {
    ...Object.fromEntries(Object.entries(diary.entriesByMonth).filter(([key]) => key < currentKey)),
    [currentKey]: (diary.entriesByMonth[currentKey] ?? []).filter(entry => entry.startAt < nowAt),
  };
  return {baby: BABY, entriesByMonth, feedTimer: null, now};
}
