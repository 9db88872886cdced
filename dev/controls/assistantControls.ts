import type {Control} from './createControl';

export const assistantControls: Control[] = [];
