import {nanoid} from '@reduxjs/toolkit';
import type {BabyDetails} from '../../domain/babies/babyDetails';
import type {BabyProfile} from '../../domain/babies/types';
import {babyAdded, babyUpdated} from '../slices/babiesSlice';
import {settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {saveChange} from './storageThunks';

/** Adds a baby and makes it the active one. The first baby also sets the units of the device's region. */
function addBaby(details: BabyDetails): AppThunk {
  return (dispatch, _getState, {device}) => {
    const createdAt = new Date().toISOString();
    const baby = {...details, id: nanoid(), lastWakeAt: null, createdAt, updatedAt: createdAt};
    return dispatch(
      saveChange(({babies, settings}) => {
        const units = babies.length === 0 ? device.getRegionSettings().units : settings.units;
        return {actions: [babyAdded(baby), settingsChanged({activeBabyId: baby.id, units})]};
      }),
    );
  };
}

/** Updates `baby`, or adds a baby when it is null. */
export function saveBabyDetails(baby: BabyProfile | null, details: BabyDetails): AppThunk {
  if (baby === null) {
    return addBaby(details);
  }
  return saveChange({
    actions: [babyUpdated({...details, id: baby.id, updatedAt: new Date().toISOString()})],
  });
}
