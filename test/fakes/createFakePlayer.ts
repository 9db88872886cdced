import type {Player} from '../../src/services/player/types';

export function createFakePlayer(): Player {
  return {};
}
