import {createSelector} from '@reduxjs/toolkit';
import {buildDiaryContext} from '../../domain/assistant/diaryContext';
import type {AssistantErrorCode} from '../../domain/assistant/types';
import type {RootState} from '../types';
import {selectActiveBaby} from './babySelectors';
import {selectEntriesByMonth} from './diarySelectors';

/** The active baby's messages, oldest first. */
export const selectChatMessages = createSelector(
  [(state: RootState) => state.chat, selectActiveBaby],
  (messages, baby) => messages.filter(({babyId}) => babyId === baby.id),
);

export function selectIsQuestionPending(state: RootState): boolean {
  return selectChatMessages(state).some(({status}) => status === 'sending');
}

export function selectChatErrorCode(
  state: RootState,
  questionId: string,
): AssistantErrorCode | undefined {
  return state.chatErrors[questionId];
}

export function selectHasAssistantConsent(state: RootState): boolean {
  return state.settings.assistantConsentAt !== null;
}

/** The disclosure renders this object, and a request is this object plus the question. */
export const selectDiaryContext = createSelector(
  [selectEntriesByMonth, selectActiveBaby, (_state: RootState, now: Date) => now],
  buildDiaryContext,
);
