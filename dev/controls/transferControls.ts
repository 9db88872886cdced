import type {Control} from './createControl';

export const transferControls: Control[] = [];
