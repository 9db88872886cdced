import type {Files} from '../../src/services/files/types';
import type {Photos} from '../../src/services/photos/types';

export function createFakePhotos(_files: Files): Photos {
  return {};
}
