import type {Permissions} from '../../src/services/permissions/types';

export type FakePermissions = Permissions & {
  grantsMicrophone: boolean;
  grantsTracking: boolean;
  settingsOpenCount: number;
};

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    grantsMicrophone: true,
    grantsTracking: true,
    settingsOpenCount: 0,
    hasSystemTrackingPrompt: false,
    isMicrophoneGranted: async () => permissions.grantsMicrophone,
    requestMicrophone: async () => permissions.grantsMicrophone,
    requestTracking: async () => permissions.grantsTracking,
    async openSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
