import type {Attribution} from '../../src/services/attribution/types';

/** A browser has no store install to report. */
export function createBrowserAttribution(): Attribution {
  return {start: async () => console.info('Attribution.start() was called')};
}
