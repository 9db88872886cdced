import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CryCheckResult} from '../../domain/cry/cryCheck';
import type {RecordingProgress} from '../../services/recorder/types';

/** `starting` lasts until the microphone permission is answered. */
export type CryStatus =
  | 'idle'
  | 'starting'
  | 'recording'
  | 'analyzing'
  | 'microphoneDenied'
  | 'noCry'
  | 'cancelled'
  | 'failed';

type CryState = {
  status: CryStatus;
  elapsedSeconds: number;
  /** One level per audio buffer of the current recording. */
  levelsDb: number[];
  result: CryCheckResult | null;
};

const initialState: CryState = {status: 'idle', elapsedSeconds: 0, levelsDb: [], result: null};

const crySlice = createSlice({
  name: 'cry',
  initialState,
  reducers: {
    cryStatusChanged: (state, action: PayloadAction<CryStatus>) => ({
      ...initialState,
      result: state.result,
      status: action.payload,
    }),
    /** `cancelled` stays, because it explains what backgrounding did to the check. */
    cryOutcomeDismissed(state) {
      if (['microphoneDenied', 'noCry', 'failed'].includes(state.status)) {
        state.status = 'idle';
      }
    },
    recordingProgressed(state, action: PayloadAction<RecordingProgress>) {
      state.elapsedSeconds = action.payload.elapsedSeconds;
      state.levelsDb.push(action.payload.levelDb);
    },
    cryCheckSucceeded: (_state, action: PayloadAction<CryCheckResult>) => ({
      ...initialState,
      result: action.payload,
    }),
    cryResultUpdated(state, action: PayloadAction<CryCheckResult>) {
      state.result = action.payload;
    },
  },
});

export const {
  cryStatusChanged,
  cryOutcomeDismissed,
  recordingProgressed,
  cryCheckSucceeded,
  cryResultUpdated,
} = crySlice.actions;
export default crySlice.reducer;
