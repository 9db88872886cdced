import * as fc from 'fast-check';
import {buildOnboardedState} from '../../../dev/sampleData/buildOnboardedState';
import {BABY_ID, buildBaby, groupEntriesByMonth} from '../../../test/factories';
import {buildCsvFile, previewFiles} from '../../../test/transferFixtures';
import {CRY_REASONS} from '../cry/types';
import {listEntries} from '../diary/entryQueries';
import {DIAPER_KINDS, type Entry, SIDES} from '../diary/types';
import {ENTRY_RANGES, MAX_SLEEP_MS} from '../diary/validateEntry';
import {readBackup} from './backup/readBackup';
import {writeBackup} from './backup/writeBackup';
import {formatDiaryCsv} from './export/formatDiaryCsv';

const PARAMETERS = {seed: 9, numRuns: 100};

const buildNumber = (range: {min: number; max: number}) =>
  fc.oneof(
    fc.integer(range),
    fc.double({...range, noNaN: true}),
    fc.nat(997).map(step => range.min + ((range.max - range.min) * step) / 997),
  );

const text = fc
  .string({unit: fc.constantFrom(...'aZ7 ,;:"\'\\\n\t=+-@é交🍼'), minLength: 1})
  .filter(value => value.trim() !== '');
const side = fc.constantFrom(null, ...SIDES);
const amountMl = fc.option(buildNumber(ENTRY_RANGES.amountMl));
const fraction = buildNumber({min: 0, max: 1});

const details = fc.oneof(
  fc.record({type: fc.constant('sleep')}),
  fc.record({
    type: fc.constant('feed'),
    method: fc.constantFrom('breast', 'bottle'),
    side,
    amountMl,
    leftDurationSeconds: fc.option(fc.nat(7200)),
    rightDurationSeconds: fc.option(fc.nat(7200)),
    lastSide: fc.constantFrom(undefined, 'left', 'right'),
  }),
  fc.record({type: fc.constant('diaper'), kind: fc.constantFrom(...DIAPER_KINDS)}),
  fc.record({
    type: fc.constant('solids'),
    food: text,
    amountG: fc.option(buildNumber(ENTRY_RANGES.amountG)),
    reaction: fc.option(text),
  }),
  fc.record({type: fc.constant('temperature'), celsius: buildNumber(ENTRY_RANGES.celsius)}),
  fc.record({type: fc.constant('weight'), kg: buildNumber(ENTRY_RANGES.kg)}),
  fc.record({type: fc.constant('medicine'), name: text, amount: fc.option(text)}),
  fc.record({type: fc.constant('pumping'), side, amountMl}),
  fc.record({
    type: fc.constant('cry'),
    topReason: fc.constantFrom(...CRY_REASONS),
    scores: fc.record(Object.fromEntries(CRY_REASONS.map(reason => [reason, fraction]))),
    features: fc.record({
      rmsDb: buildNumber({min: -90, max: -1}),
      cryRatio: fraction,
      pauseRateHz: fraction,
      pitchHz: buildNumber({min: 0, max: 900}),
    }),
  }),
);

const entry = fc
  .record({
    id: fc.uuid(),
    startMs: fc.integer({min: Date.UTC(2025, 0, 1), max: Date.UTC(2027, 0, 1)}),
    durationMs: fc.integer({min: 1, max: MAX_SLEEP_MS}),
    hasEnd: fc.boolean(),
    // The entry editor trims notes.
    note: fc.option(
      text.map(value => value.trim()),
      {freq: 2},
    ),
    fields: details,
  })
  .map(({id, startMs, durationMs, hasEnd, note, fields}) => {
    const startAt = new Date(startMs).toISOString();
    const endAt =
      hasEnd || fields.type === 'sleep' ? new Date(startMs + durationMs).toISOString() : null;
    return {id, babyId: BABY_ID, startAt, endAt, note, updatedAt: startAt, ...fields} as Entry;
  });

const diary = fc.uniqueArray(entry, {
  minLength: 1,
  maxLength: 30,
  size: 'max',
  selector: ({id}) => id,
});
const unitSystem = fc.constantFrom('metric', 'imperial');
const timeZone = fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu');

/** Matches `original` under a new id, with quantities equal to 8 decimal places. */
function buildEntryMatcher(original: Entry) {
  const fields = Object.entries(original).map(([name, value]) => [
    name,
    typeof value === 'number' ? expect.closeTo(value, 8) : value,
  ]);
  return {...Object.fromEntries(fields), id: expect.any(String), updatedAt: expect.any(String)};
}

test('export then import preserves every entry, in any units and across time zones', async () => {
  await fc.assert(
    fc.asyncProperty(
      diary,
      unitSystem,
      timeZone,
      timeZone,
      async (entries, units, exportZone, importZone) => {
        setTimeZone(exportZone);
        const file = buildCsvFile(await formatDiaryCsv(entries, units));
        setTimeZone(importZone);

        const preview = await previewFiles([file]);

        expect(preview.entries).toEqual(entries.map(buildEntryMatcher));
      },
    ),
    PARAMETERS,
  );
});

test('importing an export into the diary that it came from adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(diary, unitSystem, async (entries, units) => {
      const file = buildCsvFile(await formatDiaryCsv(entries, units));

      const preview = await previewFiles([file], {existingEntries: entries});

      expect(preview.entries).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a backup preserves every entry exactly', async () => {
  const state = buildOnboardedState(buildBaby());
  await fc.assert(
    fc.asyncProperty(diary.map(groupEntriesByMonth), async entriesByMonth => {
      const archive = await writeBackup({
        state,
        entriesByMonth,
        photos: new Map(),
        now: new Date(),
      });

      const backup = await readBackup(archive);

      expect(backup.entries).toEqual(listEntries(entriesByMonth, BABY_ID));
    }),
    PARAMETERS,
  );
});
