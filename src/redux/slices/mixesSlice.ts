import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Mix} from '../../domain/sounds/types';

const initialState: Mix[] = [];

const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {
    mixAdded: (mixes, action: PayloadAction<Mix>) => [action.payload, ...mixes],
    mixRenamed: (mixes, {payload}: PayloadAction<Pick<Mix, 'id' | 'name' | 'updatedAt'>>) =>
      mixes.map(mix => (mix.id === payload.id ? {...mix, ...payload} : mix)),
    mixDeleted: (mixes, action: PayloadAction<string>) =>
      mixes.filter(mix => mix.id !== action.payload),
  },
});

export const {mixAdded, mixDeleted, mixRenamed} = mixesSlice.actions;
export default mixesSlice.reducer;
