import {type Control, createControl} from './createControl';

export const microphoneSource = createControl('microphoneSource', 'Microphone source', [
  'microphone',
  'synthesized cry',
  'synthesized speech',
  'WAV file',
  'failure',
]);
export const microphonePermission = createControl('microphonePermission', 'Microphone permission', [
  'granted',
  'denied',
]);
export const trackingPrompt = createControl('trackingPrompt', 'Tracking prompt', [
  'Android',
  'iOS granted',
  'iOS denied',
]);
export const region = createControl('region', 'Region (reload)', ['GB', 'US', 'DE']);
export const storageFault = createControl('storageFault', 'Storage fault', [
  'none',
  'read fails',
  'write fails',
]);

export const deviceControls: Control[] = [
  microphoneSource,
  microphonePermission,
  trackingPrompt,
  region,
  storageFault,
];

/** The file that the microphone source "WAV file" plays. */
export const microphoneFile: {current: File | null} = {current: null};
