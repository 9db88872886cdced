import type {Files} from '../files/types';
import type {Sharing} from './types';

export function createSharing(_files: Files): Sharing {
  return {};
}
