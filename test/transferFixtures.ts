import {strToU8} from 'fflate';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {previewImport, type ImportOptions} from '../src/domain/transfer/import/previewImport';
import {readImportSource} from '../src/domain/transfer/import/readImportSource';
import type {NamedFile} from '../src/domain/transfer/zip';
import {BABY_ID, DEFAULT_NOW} from './factories';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

export function readFixture(relativePath: string): NamedFile {
  const bytes = new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, relativePath)));
  return {name: path.basename(relativePath), bytes};
}

export function readFixtureDirectory(relativePath: string) {
  const fileNames = readdirSync(path.join(FIXTURE_DIRECTORY, relativePath));
  return fileNames.map(fileName => readFixture(`${relativePath}/${fileName}`));
}

export function buildCsvFile(...lines: string[]): NamedFile {
  return {name: 'file.csv', bytes: strToU8(lines.join('\n'))};
}

/** Previews the import of `files` into the default baby's empty diary. */
export async function previewFiles(files: NamedFile[], options: Partial<ImportOptions> = {}) {
  return previewImport(await readImportSource(files), {
    babyId: BABY_ID,
    existingEntries: [],
    answers: {},
    now: new Date(DEFAULT_NOW),
    ...options,
  });
}

export function previewLines(...lines: string[]) {
  return previewFiles([buildCsvFile(...lines)]);
}
