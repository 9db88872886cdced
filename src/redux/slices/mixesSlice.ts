import {createSlice} from '@reduxjs/toolkit';
import type {Mix} from '../../domain/sounds/types';

const initialState: Mix[] = [];

const mixesSlice = createSlice({
  name: 'mixes',
  initialState,
  reducers: {},
});

export default mixesSlice.reducer;
