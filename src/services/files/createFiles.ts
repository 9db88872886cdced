import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {Files} from './types';

async function deleteFile(path: string): Promise<void> {
  // unlink() rejects for a missing path.
  if (await exists(path)) {
    await unlink(path);
  }
}

export function createFiles(): Files {
  // The share sheet's Android FileProvider covers only the cache directory.
  const temporaryDirectory = `${CachesDirectoryPath}/temporary`;

  return {
    async createTemporaryPath(fileName) {
      await mkdir(temporaryDirectory);
      return `${temporaryDirectory}/${fileName}`;
    },
    readBytes: async path => toByteArray(await readFile(path, 'base64')),
    writeBytes: (path, bytes) => writeFile(path, fromByteArray(bytes), 'base64'),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    deleteFile,
    deleteTemporaryFiles: () => deleteFile(temporaryDirectory),
  };
}
