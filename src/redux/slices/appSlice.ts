import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {appStatusChanged} from '../actions';

type AppState = {isInForeground: boolean; hasWriteError: boolean};

const initialState: AppState = {isInForeground: true, hasWriteError: false};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    stateWriteFinished(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasWriteError = action.payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(appStatusChanged, (state, action) => {
      state.isInForeground = action.payload !== 'background';
    }),
});

export const {stateWriteFinished} = appSlice.actions;
export default appSlice.reducer;
