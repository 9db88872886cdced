import type {Reminders} from '../../src/services/reminders/types';

export function createBrowserReminders(): Reminders {
  return {};
}
