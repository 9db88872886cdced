import {appLaunched, appStatusChanged} from '../actions';
import {syncReminders} from '../thunks/reminderThunks';
import type {StartListening} from '../types';

export function startReminderListeners(startListening: StartListening): void {
  let pendingSync = Promise.resolve();
  startListening({
    // Comparing state covers every source of a change: edits, imports, restores and deletions.
    // Permissions and the time zone change while the app is in the background.
    predicate: (action, state, previousState) =>
      appLaunched.match(action) ||
      (appStatusChanged.match(action) && action.payload === 'active') ||
      state.diary.entriesByMonth !== previousState.diary.entriesByMonth ||
      state.babies !== previousState.babies ||
      state.settings !== previousState.settings,
    effect: (_action, {dispatch}) => {
      // Syncs run in order, so a slow one cannot restore a reminder that a later one removed.
      pendingSync = pendingSync.then(() => dispatch(syncReminders()));
    },
  });
}
