import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {EntriesByMonth, MonthKey} from '../../domain/diary/types';

type DiaryState = {entriesByMonth: EntriesByMonth; unreadableMonths: MonthKey[]};

const initialState: DiaryState = {entriesByMonth: {}, unreadableMonths: []};

function setMonths(state: DiaryState, months: EntriesByMonth): void {
  for (const [monthKey, entries] of Object.entries(months)) {
    // A shallow freeze stops Immer from walking every entry.
    state.entriesByMonth[monthKey] = freeze(entries);
  }
}

const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryLoaded(state, action: PayloadAction<DiaryState>) {
      setMonths(state, action.payload.entriesByMonth);
      state.unreadableMonths = action.payload.unreadableMonths;
    },
    monthsSaved(state, action: PayloadAction<EntriesByMonth>) {
      setMonths(state, action.payload);
    },
  },
});

export const {diaryLoaded, monthsSaved} = diarySlice.actions;
export default diarySlice.reducer;
