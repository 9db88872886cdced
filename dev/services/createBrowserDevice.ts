import type {Device, RegionSettings} from '../../src/services/device/types';
import {region} from '../controls/deviceControls';

const REGION_SETTINGS: Record<'GB' | 'US' | 'DE', RegionSettings> = {
  GB: {units: 'metric', uses24HourClock: true, decimalSeparator: '.'},
  US: {units: 'imperial', uses24HourClock: false, decimalSeparator: '.'},
  DE: {units: 'metric', uses24HourClock: true, decimalSeparator: ','},
};

export function createBrowserDevice(): Device {
  return {
    getRegionSettings: () => REGION_SETTINGS[region.getValue()],
    // A browser applies a new time zone by itself.
    hasTimeZoneChanged: () => false,
    reloadApp: async () => window.location.reload(),
    isScreenReaderEnabled: async () => false,
    playHaptic() {},
    hideSplashScreen() {},
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    onAppStatusChange(listener) {
      const handleChange = (): void => listener(document.hidden ? 'background' : 'active');
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    interceptBackPress: () => () => {},
  };
}
