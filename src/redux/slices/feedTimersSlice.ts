import {createSlice} from '@reduxjs/toolkit';
import type {FeedTimer} from '../../domain/diary/types';
import {babyRemoved} from '../actions';

const initialState: FeedTimer[] = [];

const feedTimersSlice = createSlice({
  name: 'feedTimers',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) =>
      state.filter(({babyId}) => babyId !== action.payload),
    ),
});

export default feedTimersSlice.reducer;
