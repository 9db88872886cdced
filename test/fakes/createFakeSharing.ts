import type {Files} from '../../src/services/files/types';
import type {Sharing} from '../../src/services/sharing/types';

export function createFakeSharing(_files: Files): Sharing {
  return {};
}
