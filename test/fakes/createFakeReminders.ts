import type {Reminders} from '../../src/services/reminders/types';

export function createFakeReminders(): Reminders {
  return {};
}
