import type {Settings} from '../../domain/settings/types';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {saveChange} from './storageThunks';

export function saveSettings(changes: Partial<Settings>): AppThunk {
  return saveChange({actions: [settingsChanged(changes)]});
}

/** Consent needs both the user's choice and the system's permission. Resolves to the outcome. */
export function saveTrackingChoice(isAllowed: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {permissions}) => {
    const isGranted = isAllowed && (await permissions.requestTracking());
    await dispatch(saveSettings({trackingConsent: isGranted ? 'granted' : 'denied'}));
    return isGranted;
  };
}
