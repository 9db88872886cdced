import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedTimer} from '../../domain/diary/types';
import {babyRemoved} from '../actions';

const initialState: FeedTimer[] = [];

function removeTimer(timers: FeedTimer[], babyId: string): FeedTimer[] {
  return timers.filter(timer => timer.babyId !== babyId);
}

const feedTimersSlice = createSlice({
  name: 'feedTimers',
  initialState,
  reducers: {
    feedTimerSet: (state, {payload: timer}: PayloadAction<FeedTimer>) => [
      ...removeTimer(state, timer.babyId),
      timer,
    ],
    feedTimerRemoved: (state, {payload: babyId}: PayloadAction<string>) =>
      removeTimer(state, babyId),
  },
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) => removeTimer(state, action.payload)),
});

export const {feedTimerSet, feedTimerRemoved} = feedTimersSlice.actions;
export default feedTimersSlice.reducer;
