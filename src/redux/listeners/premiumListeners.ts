import {getRecheckDelayMs} from '../../domain/premium/entitlement';
import {appLaunched, appStatusChanged} from '../actions';
import {entitlementReceived} from '../slices/entitlementSlice';
import {refreshEntitlement} from '../thunks/premiumThunks';
import type {StartListening} from '../types';

export function startPremiumListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: async (_action, {dispatch, extra: {billing}}) => {
      billing.onChange(entitlement => dispatch(entitlementReceived(entitlement)));
      await dispatch(refreshEntitlement());
    },
  });

  startListening({
    actionCreator: appStatusChanged,
    effect: async (action, {dispatch}) => {
      if (action.payload === 'active') {
        await dispatch(refreshEntitlement());
      }
    },
  });

  // Neither store reports an expiry as an event, so a running app has to ask.
  startListening({
    predicate: (action, state, previousState) =>
      appLaunched.match(action) || state.entitlement !== previousState.entitlement,
    effect: async (_action, {cancelActiveListeners, delay, dispatch, getState}) => {
      cancelActiveListeners();
      while (getState().entitlement.premium) {
        await delay(getRecheckDelayMs(getState().entitlement, Date.now()));
        await dispatch(refreshEntitlement());
      }
    },
  });
}
