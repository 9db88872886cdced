import type {Attribution} from '../../src/services/attribution/types';

export function createFakeAttribution() {
  return {start: jest.fn(async () => {})} satisfies Attribution;
}
