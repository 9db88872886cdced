import {appLaunched, appStatusChanged} from '../actions';
import {writeState} from '../thunks/storageThunks';
import type {StartListening} from '../types';

export function startStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    // A killed process leaves its clip or export behind.
    effect: (_action, {extra: {files}}) => files.deleteTemporaryFiles(),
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
