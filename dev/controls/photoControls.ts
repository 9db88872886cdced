import {type Control, createControl} from './createControl';

export const photoPicker = createControl('photoPicker', 'Photo picker', [
  'file dialog',
  'permission denied',
  'no camera',
  'failure',
]);

export const photoControls: Control[] = [photoPicker];
