import type {Files} from '../files/types';
import type {FilePicker} from './types';

export function createFilePicker(_files: Files): FilePicker {
  return {};
}
