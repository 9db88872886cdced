import {reloadAppAsync} from 'expo';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {getCalendars, getLocales} from 'expo-localization';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {AccessibilityInfo, AppState, BackHandler, Linking} from 'react-native';
import type {Device} from './types';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export function createDevice(): Device {
  // The launch screen stays until the stored data has loaded.
  preventAutoHideAsync();
  const launchTimeZone = getTimeZone();

  return {
    getRegionSettings() {
      const [locale] = getLocales();
      const [calendar] = getCalendars();
      return {
        units: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
        uses24HourClock: calendar.uses24hourClock ?? true,
        decimalSeparator: locale.decimalSeparator ?? '.',
      };
    },
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    reloadApp: () => reloadAppAsync(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    playHaptic() {
      // Rejects on a device without a vibration motor, where there is nothing to report.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
    },
    hideSplashScreen: hide,
    openUrl: url => Linking.openURL(url),
    onAppStatusChange(listener) {
      const subscription = AppState.addEventListener('change', status => {
        listener(status === 'active' || status === 'background' ? status : 'inactive');
      });
      return () => subscription.remove();
    },
    interceptBackPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
