import type {ChatMessage} from '../src/domain/assistant/types';
import {BABY_ID, toInstant} from './factories';

export const CONSENT_SETTINGS = {assistantConsentAt: '2027-01-10T09:00:00.000Z'};

let messageCount = 0;

/** Accepts a local time for `createdAt`. */
export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  messageCount += 1;
  return {
    id: `message-${messageCount}`,
    babyId: BABY_ID,
    role: 'user',
    text: 'Is she sleeping enough?',
    status: 'sent',
    ...overrides,
    createdAt: toInstant(overrides.createdAt ?? '2027-01-14T14:10'),
  };
}
