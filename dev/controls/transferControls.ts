import {type Control, createControl} from './createControl';

export const shareSheet = createControl('shareSheet', 'Share sheet', [
  'download',
  'dismissed',
  'failure',
]);

export const transferControls: Control[] = [shareSheet];
