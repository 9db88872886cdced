import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import soundfontNotice from '../../src/assets/content/soundfontNotice.json';
import type {LicenseNotice} from '../../src/domain/about/types';

type LockedPackage = {license?: string; dev?: boolean; optional?: boolean; devOptional?: boolean};

const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

export const projectRoot = path.resolve(__dirname, '../..');

function readProjectFile(...segments: string[]): string {
  return readFileSync(path.join(projectRoot, ...segments), 'utf8');
}

function readPackageNotice(directory: string, {license}: LockedPackage): LicenseNotice {
  const text = readdirSync(path.join(projectRoot, directory), {withFileTypes: true})
    .filter(entry => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map(entry => readProjectFile(directory, entry.name))
    .join('\n\n');
  if (!license && !text) {
    throw new Error(`${directory} has neither a license field nor a licence file`);
  }
  return {name: directory.replace(/^.*node_modules\//, ''), license: license ?? '', text};
}

/**
 * Returns the notices of the bundled assets and of every production package in the lock file.
 * Optional packages are left out: they are build tools' binaries, which differ between machines.
 */
export function collectNotices(): LicenseNotice[] {
  const lockFile: {packages: Record<string, LockedPackage>} = JSON.parse(
    readProjectFile('package-lock.json'),
  );
  const packageNotices = Object.entries(lockFile.packages)
    .filter(([directory]) => directory.startsWith('node_modules/'))
    .filter(([, {dev, optional, devOptional}]) => !dev && !optional && !devOptional)
    .map(([directory, lockedPackage]) => readPackageNotice(directory, lockedPackage))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const fontNotice = {
    name: 'Figtree',
    license: 'OFL-1.1',
    text: readProjectFile('src/assets/fonts/LICENSE.txt'),
  };
  return [fontNotice, soundfontNotice, ...packageNotices];
}
