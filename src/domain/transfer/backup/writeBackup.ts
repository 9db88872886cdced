import {strToU8} from 'fflate';
import {listMonthKeys} from '../../diary/entryQueries';
import type {EntriesByMonth} from '../../diary/types';
import type {PersistedState} from '../../storage/persistedState';
import {assertByteCount} from '../errors';
import type {ReportProgress} from '../progress';
import {type ChecksummedFile, writeZip} from '../zip';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupRecordsSchema,
  computeChecksum,
  ENTRY_DIRECTORY,
  type Manifest,
  MANIFEST_PATH,
  MAX_BACKUP_BYTE_COUNT,
  PHOTO_DIRECTORY,
  RECORDS_PATH,
} from './backupFormat';

export type BackupSource = {
  state: PersistedState;
  entriesByMonth: EntriesByMonth;
  photos: Backup['photos'];
  now: Date;
};

function createFile(name: string, bytes: Uint8Array): ChecksummedFile {
  return {name, bytes, crc32: computeChecksum(bytes)};
}

function createJsonFile(name: string, value: unknown): ChecksummedFile {
  return createFile(name, strToU8(JSON.stringify(value)));
}

/** Returns the ZIP archive. Rejects with the `TransferError` `tooLarge` if a restore would refuse it. */
export async function writeBackup(
  {state, entriesByMonth, photos, now}: BackupSource,
  reportProgress?: ReportProgress,
): Promise<Uint8Array> {
  const records = backupRecordsSchema.parse({...state, createdAt: now.toISOString()});
  const files = [createJsonFile(RECORDS_PATH, records)];
  const babyIds = new Set(state.babies.map(baby => baby.id));
  const monthKeys = listMonthKeys(entriesByMonth);
  const fileCount = files.length + monthKeys.length + photos.size;
  for (const monthKey of monthKeys) {
    // A month that was unreadable when a baby was removed keeps entries that a restore would reject.
    const entries = entriesByMonth[monthKey].filter(entry => babyIds.has(entry.babyId));
    files.push(createJsonFile(`${ENTRY_DIRECTORY}${monthKey}.json`, entries));
    await reportProgress?.(files.length / fileCount);
  }
  for (const [fileName, bytes] of photos) {
    files.push(createFile(`${PHOTO_DIRECTORY}${fileName}`, bytes));
    await reportProgress?.(files.length / fileCount);
  }

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    checksums: Object.fromEntries(files.map(({name, crc32}) => [name, crc32])),
  };
  const archive = await writeZip([createJsonFile(MANIFEST_PATH, manifest), ...files]);
  assertByteCount(archive.length, MAX_BACKUP_BYTE_COUNT);
  return archive;
}
