import {type Control, createControl} from './createControl';

export const assistantFault = createControl('assistantFault', 'Assistant fault', [
  'none',
  'offline',
  'timeout',
  'throttled',
  'dailyCapReached',
  'refused',
  'unavailable',
]);

export const assistantControls: Control[] = [assistantFault];
