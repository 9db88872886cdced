import type {Attribution} from './types';

export function createAttribution(): Attribution {
  return {};
}
