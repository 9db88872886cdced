import type {AppStatus, Device, RegionSettings} from '../../src/services/device/types';

export type FakeDevice = Device & {
  regionSettings: RegionSettings;
  openedUrls: string[];
  reloadCount: number;
  /** Null while the back button has its default action. */
  backPressListener: (() => void) | null;
  emitAppStatus(status: AppStatus): void;
  removeAppStatusListeners(): void;
};

export function createFakeDevice(): FakeDevice {
  const listeners = new Set<(status: AppStatus) => void>();
  const device: FakeDevice = {
    regionSettings: {units: 'metric', uses24HourClock: true, decimalSeparator: '.'},
    openedUrls: [],
    reloadCount: 0,
    backPressListener: null,
    emitAppStatus: status => listeners.forEach(listener => listener(status)),
    removeAppStatusListeners: () => listeners.clear(),
    getRegionSettings: () => device.regionSettings,
    hasTimeZoneChanged: () => false,
    async reloadApp() {
      device.reloadCount += 1;
    },
    isScreenReaderEnabled: async () => false,
    playHaptic() {},
    hideSplashScreen() {},
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    onAppStatusChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    interceptBackPress(listener) {
      device.backPressListener = listener;
      return () => {
        device.backPressListener = null;
      };
    },
  };
  return device;
}
