import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {isDeepStrictEqual} from 'node:util';
import {buildDiaperEntry} from '../../../../test/factories';
import {readFixture} from '../../../../test/transferFixtures';
import {TransferError} from '../errors';
import {computeChecksum} from './backupFormat';
import {readBackup} from './readBackup';

// Users hold files in this format, so the fixture is never regenerated.
const archive = readFixture('backup/version-1.zip').bytes;
const files = unzipSync(archive);
const manifest = JSON.parse(strFromU8(files['manifest.json']));
const records = JSON.parse(strFromU8(files['records.json']));
const diaper = buildDiaperEntry();

/** Returns the fixture with one JSON file replaced and a matching checksum. */
function replaceFile(path: string, value: unknown) {
  const bytes = strToU8(JSON.stringify(value));
  const checksums = {...manifest.checksums, [path]: computeChecksum(bytes)};
  const manifestBytes = strToU8(JSON.stringify({...manifest, checksums}));
  return zipSync({...files, 'manifest.json': manifestBytes, [path]: bytes});
}

function removeFile(path: string) {
  return zipSync(Object.fromEntries(Object.entries(files).filter(([name]) => name !== path)));
}

test('opens a version 1 backup', async () => {
  expect(await readBackup(archive)).toMatchObject({
    createdAt: '2027-01-03T18:00:00.000Z',
    babies: [{name: 'Mila', birthDate: '2026-11-02'}],
    settings: {units: 'imperial'},
    milestones: [{photoUri: 'smile.jpg', note: 'At breakfast'}],
    mixes: [{name: 'Bedtime'}],
    cryFeedback: [{reason: 'tired'}],
    photos: new Map([['smile.jpg', files['photos/smile.jpg']]]),
    entries: [
      {type: 'sleep', endAt: '2026-12-31T11:15:00.000Z'},
      {type: 'feed', amountMl: 90, note: 'Sleepy 🍼'},
      {type: 'diaper', kind: 'dry'},
      {type: 'solids', food: 'Carrot'},
      {type: 'temperature', celsius: 36.8},
      {type: 'weight', kg: 5.5},
      {type: 'medicine', name: 'Vitamin D'},
      {type: 'pumping', amountMl: 100},
      {type: 'cry', topReason: 'hunger'},
    ],
  });
});

test('opens a backup that was unpacked and zipped again', async () => {
  const rezippedArchive = zipSync({'hushlet-backup': files});

  expect(await readBackup(rezippedArchive)).toEqual(await readBackup(archive));
});

test.each([
  ['a CSV file', 'notBackup', strToU8('type,start,end,details,note')],
  ['an archive without a manifest', 'notBackup', removeFile('manifest.json')],
  ['a truncated archive', 'corruptArchive', archive.slice(0, -100)],
  ['a missing month', 'corruptArchive', removeFile('entries/2027-01.json')],
  ['a missing photo', 'corruptArchive', removeFile('photos/smile.jpg')],
  [
    'an invalid entry',
    'corruptArchive',
    replaceFile('entries/2027-01.json', [{...diaper, startAt: 'noon'}]),
  ],
  [
    'an entry without a baby',
    'corruptArchive',
    replaceFile('entries/2027-01.json', [{...diaper, babyId: 'x'}]),
  ],
  ['a repeated entry id', 'corruptArchive', replaceFile('entries/2027-01.json', [diaper, diaper])],
  [
    'a photo name with a path',
    'corruptArchive',
    replaceFile('records.json', {
      ...records,
      milestones: [{...records.milestones[0], photoUri: '../a.jpg'}],
    }),
  ],
  [
    'a later version',
    'newerVersion',
    replaceFile('manifest.json', {format: 'hushlet-backup', version: 2}),
  ],
  ['a file over 100 MB', 'tooLarge', new Uint8Array(100_000_001)],
])('refuses %s as %s', async (_fault, code, bytes) => {
  await expect(readBackup(bytes)).rejects.toMatchObject({code});
});

test('a flipped bit in any byte is either refused or has no effect', async () => {
  const expected = await readBackup(archive);
  const misreadOffsets: number[] = [];

  for (let offset = 0; offset < archive.length; offset++) {
    const damagedArchive = archive.slice();
    damagedArchive[offset] += damagedArchive[offset] % 2 === 0 ? 1 : -1;
    const result = await readBackup(damagedArchive).catch(error => error);
    if (!(result instanceof TransferError) && !isDeepStrictEqual(result, expected)) {
      misreadOffsets.push(offset);
    }
  }

  expect(misreadOffsets).toEqual([]);
});

test('ignores an entitlement and a tracking consent that were added to a backup', async () => {
  const editedArchive = replaceFile('records.json', {
    ...records,
    entitlement: {premium: true},
    settings: {...records.settings, trackingConsent: 'granted'},
  });

  expect(await readBackup(editedArchive)).toEqual(await readBackup(archive));
});
