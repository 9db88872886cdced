import {createSlice} from '@reduxjs/toolkit';

const initialState = {};

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {},
});

export default playbackSlice.reducer;
