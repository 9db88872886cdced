import {assertByteCount} from '../../src/domain/transfer/errors';
import type {FilePicker} from '../../src/services/filePicker/types';
import {openFileDialog} from './openFileDialog';

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile(maxByteCount) {
      const file = await openFileDialog();
      if (!file) {
        return null;
      }
      assertByteCount(file.size, maxByteCount);
      return new Uint8Array(await file.arrayBuffer());
    },
  };
}
