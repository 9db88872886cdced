import {createSlice} from '@reduxjs/toolkit';
import type {MilestoneProgress} from '../../domain/milestones/types';
import {babyRemoved} from '../actions';

const initialState: MilestoneProgress[] = [];

const milestonesSlice = createSlice({
  name: 'milestones',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) =>
      state.filter(({babyId}) => babyId !== action.payload),
    ),
});

export default milestonesSlice.reducer;
