import {createSlice} from '@reduxjs/toolkit';
import type {CryUsage} from '../../domain/cry/types';
import {toCalendarDate} from '../../domain/time/calendarDate';
import {cryCheckSucceeded} from './crySlice';

const initialState: CryUsage = {date: null, checkCount: 0};

const cryUsageSlice = createSlice({
  name: 'cryUsage',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(cryCheckSucceeded, (usage, action) => {
      const date = toCalendarDate(action.payload.checkedAt);
      return {date, checkCount: usage.date === date ? usage.checkCount + 1 : 1};
    }),
});

export default cryUsageSlice.reducer;
