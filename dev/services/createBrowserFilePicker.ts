import type {FilePicker} from '../../src/services/filePicker/types';
import type {Files} from '../../src/services/files/types';

export function createBrowserFilePicker(_files: Files): FilePicker {
  return {};
}
