import {strFromU8} from 'fflate';
import type {z} from 'zod';
import {type Entry, entrySchema} from '../../diary/types';
import {assertByteCount, TransferError} from '../errors';
import type {ReportProgress} from '../progress';
import {isZip, readZip} from '../zip';
import {
  type Backup,
  BACKUP_VERSION,
  backupRecordsSchema,
  computeChecksum,
  ENTRY_DIRECTORY,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
  PHOTO_DIRECTORY,
  RECORDS_PATH,
  versionSchema,
} from './backupFormat';

type FilesByPath = Map<string, Uint8Array>;

const monthSchema = entrySchema.array();

function rejectArchive(message: string): never {
  throw new TransferError('corruptArchive', message);
}

/** Paths are relative to the manifest: unpacking and zipping a backup again adds a directory. */
function extractFiles(bytes: Uint8Array): FilesByPath {
  assertByteCount(bytes.length, MAX_BACKUP_BYTE_COUNT);
  const files = isZip(bytes) ? readZip(bytes, /\.json$|photos\//, MAX_BACKUP_BYTE_COUNT) : [];
  const manifest = files.find(({name}) => name.split('/').pop() === MANIFEST_PATH);
  if (!manifest) {
    throw new TransferError('notBackup', `Expected a ZIP archive that contains ${MANIFEST_PATH}`);
  }
  const rootLength = manifest.name.length - MANIFEST_PATH.length;
  return new Map(files.map(file => [file.name.slice(rootLength), file.bytes]));
}

function getFile(files: FilesByPath, path: string): Uint8Array {
  return files.get(path) ?? rejectArchive(`${path} is missing`);
}

function parseJsonFile<Value>(files: FilesByPath, path: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(getFile(files, path))));
  } catch (error) {
    return rejectArchive(`Cannot parse ${path}: ${error}`);
  }
}

function readManifest(files: FilesByPath): Manifest {
  const {version} = parseJsonFile(files, MANIFEST_PATH, versionSchema);
  if (version > BACKUP_VERSION) {
    throw new TransferError(
      'newerVersion',
      `Expected a backup version of at most ${BACKUP_VERSION}, received ${version}`,
    );
  }
  return parseJsonFile(files, MANIFEST_PATH, manifestSchema);
}

function assertReferences({babies, entries, milestones}: Backup): void {
  const babyIds = new Set(babies.map(baby => baby.id));
  const hasBaby = ({babyId}: {babyId: string}): boolean => babyIds.has(babyId);
  if (babyIds.size === 0 || !entries.every(hasBaby) || !milestones.every(hasBaby)) {
    rejectArchive('Expected a baby profile for every babyId');
  }
  if (babyIds.size < babies.length || new Set(entries.map(({id}) => id)).size < entries.length) {
    rejectArchive('Expected unique baby and entry ids');
  }
}

/** Verifies and parses a whole backup. Rejects with a `TransferError`. */
export async function readBackup(
  bytes: Uint8Array,
  reportProgress?: ReportProgress,
): Promise<Backup> {
  const files = extractFiles(bytes);
  const {checksums} = readManifest(files);
  const paths = Array.from(new Set([RECORDS_PATH, ...Object.keys(checksums)]));
  const months: Entry[][] = [];
  const photos: Backup['photos'] = new Map();
  for (const [index, path] of paths.entries()) {
    const content = getFile(files, path);
    if (computeChecksum(content) !== checksums[path]) {
      rejectArchive(`The checksum of ${path} differs from the manifest's ${checksums[path]}`);
    }
    if (path.startsWith(ENTRY_DIRECTORY)) {
      months.push(parseJsonFile(files, path, monthSchema));
    } else if (path.startsWith(PHOTO_DIRECTORY)) {
      photos.set(path.slice(PHOTO_DIRECTORY.length), content);
    }
    await reportProgress?.(index / paths.length);
  }

  const records = parseJsonFile(files, RECORDS_PATH, backupRecordsSchema);
  const backup = {...records, entries: months.flat(), photos};
  assertReferences(backup);
  return backup;
}
