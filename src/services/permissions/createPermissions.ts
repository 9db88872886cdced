import {Platform} from 'react-native';
import {check, openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {Permissions} from './types';

export function createPermissions(): Permissions {
  const isIos = Platform.OS === 'ios';
  const microphone = isIos ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

  return {
    hasSystemTrackingPrompt: isIos,
    isMicrophoneGranted: async () => (await check(microphone)) === RESULTS.GRANTED,
    requestMicrophone: async () => (await request(microphone)) === RESULTS.GRANTED,
    requestTracking: async () =>
      !isIos || (await request(PERMISSIONS.IOS.APP_TRACKING_TRANSPARENCY)) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),
  };
}
