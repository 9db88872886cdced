import {createSlice} from '@reduxjs/toolkit';

const initialState = {};

const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {},
});

export default plansSlice.reducer;
