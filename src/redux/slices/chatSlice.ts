import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {appendMessage} from '../../domain/assistant/history';
import type {AssistantErrorCode, ChatMessage} from '../../domain/assistant/types';
import {appLaunched, babyRemoved} from '../actions';

const initialState: ChatMessage[] = [];

function setStatus(
  messages: ChatMessage[],
  id: string,
  status: ChatMessage['status'],
): ChatMessage[] {
  return messages.map(message => (message.id === id ? {...message, status} : message));
}

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    questionSubmitted: (messages, action: PayloadAction<ChatMessage>) =>
      appendMessage(messages, action.payload),

    questionFailed: (
      messages,
      action: PayloadAction<{questionId: string; errorCode: AssistantErrorCode}>,
    ) => setStatus(messages, action.payload.questionId, 'failed'),

    replyReceived(messages, action: PayloadAction<{questionId: string; reply: ChatMessage}>) {
      const {questionId, reply} = action.payload;
      // The question is missing when its baby or all data was deleted during the request.
      const hasQuestion = messages.some(({id}) => id === questionId);
      return hasQuestion ? appendMessage(setStatus(messages, questionId, 'sent'), reply) : messages;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appLaunched, messages => {
        for (const message of messages) {
          if (message.status === 'sending') {
            message.status = 'failed';
          }
        }
      })
      .addCase(babyRemoved, (messages, action) =>
        messages.filter(({babyId}) => babyId !== action.payload),
      ),
});

export const {questionFailed, questionSubmitted, replyReceived} = chatSlice.actions;
export default chatSlice.reducer;
