import {createSlice} from '@reduxjs/toolkit';

const initialState = {};

const chatErrorsSlice = createSlice({
  name: 'chatErrors',
  initialState,
  reducers: {},
});

export default chatErrorsSlice.reducer;
