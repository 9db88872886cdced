import {appLaunched, appStatusChanged} from '../actions';
import {writeState} from '../thunks/storageThunks';
import type {StartListening} from '../types';

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    // A killed process leaves its clip or export behind. A failure is retried at the next launch.
    effect: async (_action, {extra: {files}}) => {
      await Promise.allSettled([
        files.deleteTemporaryFiles(),
        files.excludeDatabaseFromCloudBackup(),
      ]);
    },
  });

  startListening({
    actionCreator: appStatusChanged,
    // redux-persist writes from a timer, and Android suspends timers in the background.
    effect: async (action, {dispatch}) => {
      if (action.payload === 'background') {
        await dispatch(writeState());
      }
    },
  });
}
