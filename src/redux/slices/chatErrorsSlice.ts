import {createSlice} from '@reduxjs/toolkit';
import type {AssistantErrorCode} from '../../domain/assistant/types';
import {questionFailed} from './chatSlice';

/** The last error per question id. It is not persisted: "No connection" is stale after a restart. */
const initialState: Partial<Record<string, AssistantErrorCode>> = {};

const chatErrorsSlice = createSlice({
  name: 'chatErrors',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(questionFailed, (errorCodes, {payload}) => {
      errorCodes[payload.questionId] = payload.errorCode;
    }),
});

export default chatErrorsSlice.reducer;
