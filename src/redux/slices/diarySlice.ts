import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {EntriesByMonth, MonthKey} from '../../domain/diary/types';
import type {CalendarDate} from '../../domain/time/types';

type StoredDiary = {entriesByMonth: EntriesByMonth; unreadableMonths: MonthKey[]};

/** A null `selectedDate` follows the current date across midnight. */
type DiaryState = StoredDiary & {selectedDate: CalendarDate | null};

const initialState: DiaryState = {entriesByMonth: {}, unreadableMonths: [], selectedDate: null};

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
    diaryLoaded(state, action: PayloadAction<StoredDiary>) {
      setMonths(state, action.payload.entriesByMonth);
      state.unreadableMonths = action.payload.unreadableMonths;
    },
    monthsSaved(state, action: PayloadAction<EntriesByMonth>) {
      setMonths(state, action.payload);
    },
    dateSelected(state, action: PayloadAction<CalendarDate | null>) {
      state.selectedDate = action.payload;
    },
  },
});

export const {dateSelected, diaryLoaded, monthsSaved} = diarySlice.actions;
export default diarySlice.reducer;
