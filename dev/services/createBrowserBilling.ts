import type {Billing} from '../../src/services/billing/types';
import {
  billingControls,
  purchaseOutcome,
  storeConnection,
  subscription,
} from '../controls/billingControls';
import {createFakeBilling} from './createFakeBilling';

const SLOW_LATENCY_MS = 10000;

/** The fake store, bound to the control panel. */
export function createBrowserBilling(): Billing {
  const billing = createFakeBilling();

  function applyControls(): void {
    billing.purchaseOutcome = purchaseOutcome.getValue();
    billing.isReachable = storeConnection.getValue() !== 'unreachable';
    billing.latencyMs = storeConnection.getValue() === 'slow' ? SLOW_LATENCY_MS : 0;
    if (billing.getState() !== subscription.getValue()) {
      billing.setState(subscription.getValue());
    }
  }

  applyControls();
  billingControls.forEach(control => control.subscribe(applyControls));
  // The control is stored, so a purchase survives a reload.
  billing.onChange(() => subscription.setValue(billing.getState()));
  return billing;
}
