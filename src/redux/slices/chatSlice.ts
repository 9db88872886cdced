import {createSlice} from '@reduxjs/toolkit';
import type {ChatMessage} from '../../domain/assistant/types';
import {babyRemoved} from '../actions';

const initialState: ChatMessage[] = [];

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(babyRemoved, (state, action) =>
      state.filter(({babyId}) => babyId !== action.payload),
    ),
});

export default chatSlice.reducer;
