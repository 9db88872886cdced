import type {Files} from '../files/types';
import type {Photos} from './types';

export function createPhotos(_files: Files): Photos {
  return {};
}
