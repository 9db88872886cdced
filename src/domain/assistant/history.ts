import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ChatMessage} from './types';

const MAX_MESSAGES_PER_BABY = 60;
const TIMESTAMP_INTERVAL_MINUTES = 30;

/** Adds `message` at the end, replacing one with its id, and drops that baby's oldest messages. */
export function appendMessage(history: ChatMessage[], message: ChatMessage): ChatMessage[] {
  const messages = [...history.filter(({id}) => id !== message.id), message];
  const excessMessages = messages
    .filter(({babyId}) => babyId === message.babyId)
    .slice(0, -MAX_MESSAGES_PER_BABY);
  return messages.filter(candidate => !excessMessages.includes(candidate));
}

export function needsTimestamp(message: ChatMessage, previousMessage?: ChatMessage): boolean {
  return (
    previousMessage === undefined ||
    differenceInMinutes(message.createdAt, previousMessage.createdAt) >= TIMESTAMP_INTERVAL_MINUTES
  );
}
