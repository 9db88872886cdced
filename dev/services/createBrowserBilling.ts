import type {Billing} from '../../src/services/billing/types';

export function createBrowserBilling(): Billing {
  return {};
}
