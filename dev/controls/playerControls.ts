import {type Control, createControl} from './createControl';

export const soundLoading = createControl('soundLoading', 'Sound loading', ['succeed', 'fail']);

export const phoneCall = createControl('phoneCall', 'Phone call (pauses sounds)', [
  'none',
  'active',
]);

export const playerControls: Control[] = [soundLoading, phoneCall];
