import type {Control} from './createControl';

export const reminderControls: Control[] = [];
