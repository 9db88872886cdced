import type {ReminderProblem} from '../slices/remindersSlice';
import type {RootState} from '../types';

export function selectReminderProblem(state: RootState): ReminderProblem | null {
  return state.settings.napReminder ? state.reminders.problem : null;
}

/** The setting survives a denial, so reminders start as soon as the permission is granted. */
export function selectIsReminderActive(state: RootState): boolean {
  return state.settings.napReminder && state.reminders.problem !== 'permissionDenied';
}
