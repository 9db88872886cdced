import {appLaunched} from '../actions';
import {settingsChanged} from '../slices/settingsSlice';
import {writeState} from '../thunks/storageThunks';
import type {RootState, StartListening} from '../types';

function isInstallReportDue({settings}: RootState): boolean {
  return settings.trackingConsent === 'granted' && !settings.isInstallReported;
}

export function startAttributionListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isInstallReportDue(state) &&
      (appLaunched.match(action) || !isInstallReportDue(previousState)),
    effect: async (_action, {dispatch, extra: {attribution}, unsubscribe}) => {
      // One attempt per launch, so that two reports never overlap.
      unsubscribe();
      try {
        await attribution.start();
      } catch {
        // The user sees no error, and the next launch retries.
        return;
      }
      dispatch(settingsChanged({isInstallReported: true}));
      await dispatch(writeState());
    },
  });
}
