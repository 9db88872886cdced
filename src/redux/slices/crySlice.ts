import {createSlice} from '@reduxjs/toolkit';

const initialState = {};

const crySlice = createSlice({
  name: 'cry',
  initialState,
  reducers: {},
});

export default crySlice.reducer;
