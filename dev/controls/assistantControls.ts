import {type Control, createControl} from './createControl';

export const assistantFaultControl = createControl('assistantFault', 'Assistant fault', [
  'none',
  'offline',
  'timeout',
  'throttled',
  'dailyCapReached',
  'refused',
  'unavailable',
]);

export const assistantControls: Control[] = [assistantFaultControl];
