import type {Player} from '../../src/services/player/types';

export function createBrowserPlayer(): Player {
  return {};
}
