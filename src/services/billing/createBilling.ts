import type {Billing} from './types';

export function createBilling(): Billing {
  return {};
}
