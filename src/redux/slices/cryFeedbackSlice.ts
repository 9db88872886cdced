import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CryFeedback} from '../../domain/cry/types';
import {babyRemoved} from '../actions';

/** Bounds the stored state. The ranking uses only recent answers. */
const MAX_ANSWER_COUNT = 500;

const initialState: CryFeedback[] = [];

const cryFeedbackSlice = createSlice({
  name: 'cryFeedback',
  initialState,
  reducers: {
    /** Replaces an earlier answer to the same check. */
    cryFeedbackSaved: (answers, {payload}: PayloadAction<CryFeedback>) =>
      answers
        .filter(
          ({babyId, createdAt}) => babyId !== payload.babyId || createdAt !== payload.createdAt,
        )
        .concat(payload)
        .slice(-MAX_ANSWER_COUNT),
  },
  extraReducers: builder =>
    builder.addCase(babyRemoved, (answers, action) =>
      answers.filter(({babyId}) => babyId !== action.payload),
    ),
});

export const {cryFeedbackSaved} = cryFeedbackSlice.actions;
export default cryFeedbackSlice.reducer;
