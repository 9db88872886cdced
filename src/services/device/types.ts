import type {Units} from '../../domain/settings/types';

export type RegionSettings = {units: Units; uses24HourClock: boolean; decimalSeparator: string};

/** `inactive` occurs only on iOS, for example under a call screen or a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface Device {
  getRegionSettings(): RegionSettings;
  playHaptic(): void;
  hideSplashScreen(): void;
  openUrl(url: string): Promise<void>;
  /** Returns a function that removes the listener. */
  onAppStatusChange(listener: (status: AppStatus) => void): () => void;
}
