import {copyFile, pickFile, stat} from '@dr.pogodin/react-native-fs';
import {assertByteCount} from '../../domain/transfer/errors';
import type {Files} from '../files/types';
import type {FilePicker} from './types';

export function createFilePicker(files: Files): FilePicker {
  return {
    async pickFile(maxByteCount) {
      // There is no MIME filter, because document providers disagree on the type of a CSV file.
      const [uri] = await pickFile();
      if (!uri) {
        return null;
      }
      // Only copyFile() resolves an iOS bookmark:// URI, and it rejects an existing destination.
      const path = await files.createTemporaryPath('picked-file');
      await files.deleteFile(path);
      try {
        await copyFile(uri, path);
        assertByteCount((await stat(path)).size, maxByteCount);
        return await files.readBytes(path);
      } finally {
        await files.deleteFile(path);
      }
    },
  };
}
