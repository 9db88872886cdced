import {nanoid} from '@reduxjs/toolkit';
import {AssistantError} from '../../domain/assistant/errors';
import {prepareQuestion} from '../../domain/assistant/question';
import type {ChatMessage} from '../../domain/assistant/types';
import {selectActiveBaby, selectBabies} from '../selectors/babySelectors';
import {
  selectDiaryContext,
  selectHasAssistantConsent,
  selectIsQuestionPending,
} from '../selectors/chatSelectors';
import {selectIsPremium} from '../selectors/premiumSelectors';
import {questionFailed, questionSubmitted, replyReceived} from '../slices/chatSlice';
import type {AppThunk, RootState} from '../types';

function canSendQuestion(state: RootState): boolean {
  return (
    selectIsPremium(state) && selectHasAssistantConsent(state) && !selectIsQuestionPending(state)
  );
}

function buildReply(babyId: string, text: string): ChatMessage {
  const createdAt = new Date().toISOString();
  return {id: nanoid(), babyId, role: 'assistant', text, createdAt, status: 'sent'};
}

/** Asks about the active baby. A retry passes the failed message's id, which replaces that message. */
export function sendQuestion(draft: string, questionId: string = nanoid()): AppThunk {
  return async (dispatch, getState, {assistant}) => {
    const state = getState();
    if (!canSendQuestion(state)) {
      return;
    }
    const now = new Date();
    const babyId = selectActiveBaby(state).id;
    const question = prepareQuestion(draft, selectBabies(state));
    dispatch(
      questionSubmitted({
        id: questionId,
        babyId,
        role: 'user',
        text: question,
        createdAt: now.toISOString(),
        status: 'sending',
      }),
    );
    try {
      const {text} = await assistant.askQuestion({question, ...selectDiaryContext(state, now)});
      dispatch(replyReceived({questionId, reply: buildReply(babyId, text)}));
    } catch (error) {
      const errorCode = error instanceof AssistantError ? error.code : 'unavailable';
      dispatch(questionFailed({questionId, errorCode}));
    }
  };
}
