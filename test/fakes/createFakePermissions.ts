import type {Permissions} from '../../src/services/permissions/types';

export type FakePermissions = Permissions & {
  grantsMicrophone: boolean;
  grantsTracking: boolean;
  trackingRequestCount: number;
  settingsOpenCount: number;
};

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    grantsMicrophone: true,
    grantsTracking: true,
    trackingRequestCount: 0,
    settingsOpenCount: 0,
    hasSystemTrackingPrompt: false,
    isMicrophoneGranted: async () => permissions.grantsMicrophone,
    requestMicrophone: async () => permissions.grantsMicrophone,
    async requestTracking() {
      permissions.trackingRequestCount += 1;
      return permissions.grantsTracking;
    },
    async openSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
