import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../domain/settings/types';

export const initialSettings: Settings = {
  activeBabyId: null,
  units: 'metric',
  napReminder: false,
  disclaimerAcceptedAt: null,
  assistantConsentAt: null,
  trackingConsent: 'unasked',
  isInstallReported: false,
  lastBackup: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: initialSettings,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
export default settingsSlice.reducer;
