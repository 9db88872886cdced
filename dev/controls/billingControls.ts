import type {Control} from './createControl';

export const billingControls: Control[] = [];
