import CRC32 from 'crc-32';
import {z} from 'zod';
import type {Entry} from '../../diary/types';
import {settingsSchema} from '../../settings/types';
import {persistedStateSchema} from '../../storage/persistedState';
import {instantSchema} from '../../time/types';

export const BACKUP_FORMAT = 'hushlet-backup';

/** Raise it when an older app would misread the archive, and keep reading every older version. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PATH = 'records.json';
export const ENTRY_DIRECTORY = 'entries/';
export const PHOTO_DIRECTORY = 'photos/';

/** The part of the manifest that every version has. */
export const versionSchema = z.object({format: z.literal(BACKUP_FORMAT), version: z.int().min(1)});

/** `checksums` holds the CRC-32 of every other file by path, because fflate verifies none. */
export const manifestSchema = versionSchema.extend({checksums: z.record(z.string(), z.int())});
export type Manifest = z.infer<typeof manifestSchema>;

/** An allowlist: parsing drops the entitlement, the consents, the chat and any other key. */
export const backupRecordsSchema = persistedStateSchema
  .pick({babies: true, milestones: true, mixes: true, cryFeedback: true})
  .extend({
    createdAt: instantSchema,
    settings: settingsSchema.pick({
      activeBabyId: true,
      units: true,
      napReminder: true,
      disclaimerAcceptedAt: true,
    }),
  });
export type BackupRecords = z.infer<typeof backupRecordsSchema>;

export type Backup = BackupRecords & {
  entries: Entry[];
  /** The content of each photo, by the `photoUri` of its milestone. */
  photos: Map<string, Uint8Array>;
};

/** Returns the CRC-32 as a signed 32-bit integer. */
export function computeChecksum(bytes: Uint8Array): number {
  return CRC32.buf(bytes);
}
