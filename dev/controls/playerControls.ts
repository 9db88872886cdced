import type {Control} from './createControl';

export const playerControls: Control[] = [];
