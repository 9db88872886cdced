import type {Units} from '../../domain/settings/types';

export type RegionSettings = {units: Units; uses24HourClock: boolean; decimalSeparator: string};

/** `inactive` occurs only on iOS, for example under a call screen or a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface Device {
  getRegionSettings(): RegionSettings;
  /** True when the system's time zone differs from the one at launch. */
  hasTimeZoneChanged(): boolean;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  playHaptic(): void;
  hideSplashScreen(): void;
  openUrl(url: string): Promise<void>;
  /** Returns a function that removes the listener. */
  onAppStatusChange(listener: (status: AppStatus) => void): () => void;
  /** Calls `listener` instead of Android's back action. Returns a function that removes it. */
  interceptBackPress(listener: () => void): () => void;
}
