import type {Settings, Units} from '../../domain/settings/types';
import type {RootState} from '../types';

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectUnits(state: RootState): Units {
  return state.settings.units;
}
