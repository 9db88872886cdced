import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MilestoneProgress} from '../../domain/milestones/types';
import {babyRemoved} from '../actions';

const initialState: MilestoneProgress[] = [];

const milestonesSlice = createSlice({
  name: 'milestones',
  initialState,
  reducers: {
    milestoneProgressSaved: (state, {payload}: PayloadAction<MilestoneProgress>) => [
      ...state.filter(
        ({babyId, milestoneId}) => babyId !== payload.babyId || milestoneId !== payload.milestoneId,
      ),
      payload,
    ],
  },
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) =>
      state.filter(({babyId}) => babyId !== action.payload),
    ),
});

export const {milestoneProgressSaved} = milestonesSlice.actions;
export default milestonesSlice.reducer;
