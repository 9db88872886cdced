import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Why a reminder that the user turned on may not fire on time. */
export type ReminderProblem = 'permissionDenied' | 'inexactAlarm' | 'schedulingFailed';

const initialState: {problem: ReminderProblem | null} = {problem: null};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderProblemChanged(state, action: PayloadAction<ReminderProblem | null>) {
      state.problem = action.payload;
    },
  },
});

export const {reminderProblemChanged} = remindersSlice.actions;
export default remindersSlice.reducer;
