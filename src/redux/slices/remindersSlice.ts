import {createSlice} from '@reduxjs/toolkit';

const initialState = {};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {},
});

export default remindersSlice.reducer;
