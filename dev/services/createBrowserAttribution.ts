import type {Attribution} from '../../src/services/attribution/types';

export function createBrowserAttribution(): Attribution {
  return {};
}
