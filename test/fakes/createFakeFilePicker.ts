import {strToU8} from 'fflate';
import {assertByteCount} from '../../src/domain/transfer/errors';
import type {FilePicker} from '../../src/services/filePicker/types';

export type FakeFilePicker = FilePicker & {
  /** The content of the file that the user picks. Null cancels the picker. */
  content: string | Uint8Array | null;
};

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    content: null,
    async pickFile(maxByteCount) {
      const {content} = filePicker;
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      assertByteCount(bytes?.length ?? 0, maxByteCount);
      return bytes;
    },
  };
  return filePicker;
}
