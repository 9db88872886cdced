import type {Billing} from '../../src/services/billing/types';

export function createFakeBilling(): Billing {
  return {};
}
