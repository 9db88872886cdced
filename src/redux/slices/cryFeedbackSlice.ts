import {createSlice} from '@reduxjs/toolkit';
import type {CryFeedback} from '../../domain/cry/types';
import {babyRemoved} from '../actions';

const initialState: CryFeedback[] = [];

const cryFeedbackSlice = createSlice({
  name: 'cryFeedback',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) =>
      state.filter(({babyId}) => babyId !== action.payload),
    ),
});

export default cryFeedbackSlice.reducer;
