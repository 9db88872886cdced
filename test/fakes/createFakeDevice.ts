import type {AppStatus, Device, RegionSettings} from '../../src/services/device/types';

export type FakeDevice = Device & {
  regionSettings: RegionSettings;
  openedUrls: string[];
  emitAppStatus(status: AppStatus): void;
};

export function createFakeDevice(): FakeDevice {
  const listeners = new Set<(status: AppStatus) => void>();
  const device: FakeDevice = {
    regionSettings: {units: 'metric', uses24HourClock: true, decimalSeparator: '.'},
    openedUrls: [],
    emitAppStatus: status => listeners.forEach(listener => listener(status)),
    getRegionSettings: () => device.regionSettings,
    playHaptic() {},
    hideSplashScreen() {},
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    onAppStatusChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return device;
}
