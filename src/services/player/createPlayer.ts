import type {Player} from './types';

export function createPlayer(): Player {
  return {};
}
