import {isAnyOf} from '@reduxjs/toolkit';
import {computeLayerGains} from '../../domain/sounds/mixing';
import {computeFadeGain, isDeadlineReached} from '../../domain/sounds/sleepTimer';
import type {PlayerEvent} from '../../services/player/types';
import {appLaunched, appStatusChanged} from '../actions';
import {selectPlaybackTitle} from '../selectors/soundSelectors';
import {
  layerFailed,
  playbackPaused,
  playbackStarted,
  playbackSuspended,
  playerFailed,
  playerPaused,
  playerResumed,
  timerExpired,
} from '../slices/playbackSlice';
import type {AppThunk, StartListening} from '../types';

function synchronizePlayer(): AppThunk<void> {
  return (_dispatch, getState, {player}) => {
    player.setLockScreenTitle(selectPlaybackTitle(getState()));
    player.setLayers(computeLayerGains(getState().playback, Date.now()));
  };
}

/** Runs on every native progress event, so it dispatches no action before the deadline. */
function applySleepTimer(): AppThunk<void> {
  return (dispatch, getState) => {
    const {deadlineMs} = getState().playback;
    if (isDeadlineReached(deadlineMs, Date.now())) {
      dispatch(timerExpired());
    } else if (computeFadeGain(deadlineMs, Date.now()) < 1) {
      dispatch(synchronizePlayer());
    }
  };
}

function handlePlayerEvent(event: PlayerEvent): AppThunk<void> {
  return dispatch => {
    dispatch(applySleepTimer());
    if (event.type === 'playing') {
      dispatch(playerResumed({nowMs: Date.now()}));
    } else if (event.type === 'paused') {
      dispatch(playerPaused());
    } else if (event.type === 'error') {
      dispatch(layerFailed(event.soundId));
    }
  };
}

export function startPlaybackListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, {dispatch, extra: {player}}) =>
      player.setEventListener(event => dispatch(handlePlayerEvent(event))),
  });

  // This also releases the players when allDataDeleted resets the slice.
  startListening({
    predicate: (_action, state, previousState) =>
      state.playback !== previousState.playback || state.mixes !== previousState.mixes,
    effect: (_action, {dispatch}) => dispatch(synchronizePlayer()),
  });

  startListening({
    matcher: isAnyOf(playbackStarted, playbackPaused, playbackSuspended),
    effect: async (action, {cancelActiveListeners, dispatch, signal, extra: {player}}) => {
      // A later command supersedes a start that still awaits the audio mode.
      cancelActiveListeners();
      if (!playbackStarted.match(action)) {
        player.pause();
        return;
      }
      try {
        await player.configureAudioMode();
        if (!signal.aborted) {
          player.play();
        }
      } catch {
        dispatch(playerFailed());
      }
    },
  });

  // A paused player sends no events, so its deadline can pass unnoticed.
  startListening({
    actionCreator: appStatusChanged,
    effect: (_action, {dispatch}) => dispatch(applySleepTimer()),
  });
}
