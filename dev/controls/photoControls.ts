import type {Control} from './createControl';

export const photoControls: Control[] = [];
