import {nanoid} from '@reduxjs/toolkit';
import type {Layer} from '../../domain/sounds/types';
import {mixAdded, mixDeleted, mixRenamed} from '../slices/mixesSlice';
import type {AppThunk} from '../types';
import {saveChange} from './storageThunks';

export function saveMix(name: string, layers: Layer[]): AppThunk {
  const createdAt = new Date().toISOString();
  const mix = {id: nanoid(), name, layers, createdAt, updatedAt: createdAt};
  return saveChange({actions: [mixAdded(mix)]});
}

export function renameMix(id: string, name: string): AppThunk {
  return saveChange({actions: [mixRenamed({id, name, updatedAt: new Date().toISOString()})]});
}

export function deleteMix(id: string): AppThunk {
  return saveChange({actions: [mixDeleted(id)]});
}
