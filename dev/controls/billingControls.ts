import {PURCHASE_OUTCOMES, SUBSCRIPTION_STATES} from '../services/createFakeBilling';
import {type Control, createControl} from './createControl';

export const subscription = createControl('subscription', 'Subscription', SUBSCRIPTION_STATES);
export const purchaseOutcome = createControl(
  'purchaseOutcome',
  'Purchase outcome',
  PURCHASE_OUTCOMES,
);
export const storeConnection = createControl('storeConnection', 'Store connection', [
  'online',
  'slow',
  'unreachable',
]);

export const billingControls: Control[] = [subscription, purchaseOutcome, storeConnection];
