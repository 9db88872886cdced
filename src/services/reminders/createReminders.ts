import type {Reminders} from './types';

export function createReminders(): Reminders {
  return {};
}
