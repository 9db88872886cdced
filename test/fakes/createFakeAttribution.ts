import type {Attribution} from '../../src/services/attribution/types';

export function createFakeAttribution(): Attribution {
  return {};
}
