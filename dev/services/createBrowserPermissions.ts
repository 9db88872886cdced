import type {Permissions} from '../../src/services/permissions/types';
import {microphonePermission, microphoneSource, trackingPrompt} from '../controls/deviceControls';

/** A missing input device is not a denial; the recorder reports it. */
async function requestBrowserMicrophone(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch (error) {
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export function createBrowserPermissions(): Permissions {
  const isMicrophoneGranted = async (): Promise<boolean> =>
    microphonePermission.getValue() === 'granted';
  return {
    get hasSystemTrackingPrompt() {
      return trackingPrompt.getValue() !== 'Android';
    },
    isMicrophoneGranted,
    requestMicrophone: async () =>
      (await isMicrophoneGranted()) &&
      (microphoneSource.getValue() !== 'microphone' || requestBrowserMicrophone()),
    requestTracking: async () => trackingPrompt.getValue() !== 'iOS denied',
    // The control panel stands in for the system settings.
    async openSettings() {
      document.querySelector('.control-panel')?.setAttribute('open', '');
    },
  };
}
