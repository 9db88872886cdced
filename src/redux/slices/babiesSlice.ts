import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BabyProfile} from '../../domain/babies/types';
import {babyRemoved} from '../actions';

type BabyUpdate = Pick<BabyProfile, 'id' | 'updatedAt'> & Partial<BabyProfile>;

const initialState: BabyProfile[] = [];

const babiesSlice = createSlice({
  name: 'babies',
  initialState,
  reducers: {
    babyAdded: (babies, action: PayloadAction<BabyProfile>) => [...babies, action.payload],
    babyUpdated: (babies, {payload}: PayloadAction<BabyUpdate>) =>
      babies.map(baby => (baby.id === payload.id ? {...baby, ...payload} : baby)),
  },
  extraReducers: builder =>
    builder.addCase(babyRemoved, (babies, action) =>
      babies.filter(baby => baby.id !== action.payload),
    ),
});

export const {babyAdded, babyUpdated} = babiesSlice.actions;
export default babiesSlice.reducer;
