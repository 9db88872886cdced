import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {allDataDeleted, persistedSlicesReplaced} from './actions';
import app from './slices/appSlice';
import babies from './slices/babiesSlice';
import chatErrors from './slices/chatErrorsSlice';
import chat from './slices/chatSlice';
import cryFeedback from './slices/cryFeedbackSlice';
import cry from './slices/crySlice';
import cryUsage from './slices/cryUsageSlice';
import diary from './slices/diarySlice';
import entitlement from './slices/entitlementSlice';
import feedTimers from './slices/feedTimersSlice';
import milestones from './slices/milestonesSlice';
import mixes from './slices/mixesSlice';
import plans from './slices/plansSlice';
import playback from './slices/playbackSlice';
import reminders from './slices/remindersSlice';
import settings, {initialSettings} from './slices/settingsSlice';

const sliceReducer = combineReducers({
  app,
  babies,
  chat,
  chatErrors,
  cry,
  cryFeedback,
  cryUsage,
  diary,
  entitlement,
  feedTimers,
  milestones,
  mixes,
  plans,
  playback,
  reminders,
  settings,
});

export type RootState = ReturnType<typeof sliceReducer>;

/** The subscription belongs to the store account, and the tracking question is asked only once. */
function getStateRetainedAfterDeletion(state: Partial<RootState>): Partial<RootState> {
  const {trackingConsent, isInstallReported} = state.settings ?? initialSettings;
  return {
    entitlement: state.entitlement,
    plans: state.plans,
    settings: {...initialSettings, trackingConsent, isInstallReported},
  };
}

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  if (state && allDataDeleted.match(action)) {
    return sliceReducer(getStateRetainedAfterDeletion(state), action);
  }
  if (persistedSlicesReplaced.match(action)) {
    return sliceReducer({...state, ...action.payload}, action);
  }
  return sliceReducer(state, action);
}
