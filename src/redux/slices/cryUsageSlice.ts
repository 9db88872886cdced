import {createSlice} from '@reduxjs/toolkit';
import type {CryUsage} from '../../domain/cry/types';

const initialState: CryUsage = {date: null, checkCount: 0};

const cryUsageSlice = createSlice({
  name: 'cryUsage',
  initialState,
  reducers: {},
});

export default cryUsageSlice.reducer;
