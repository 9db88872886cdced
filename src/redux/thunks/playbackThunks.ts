import {CALMING_SOUND_ID} from '../../domain/sounds/catalogue';
import {createLayer, hasLayer, MAX_LAYER_COUNT} from '../../domain/sounds/mixing';
import {isDeadlineReached} from '../../domain/sounds/sleepTimer';
import type {Layer} from '../../domain/sounds/types';
import {selectIsPlaying, selectResumableLayers} from '../selectors/soundSelectors';
import {
  playbackStarted,
  playbackSuspended,
  timerExpired,
  timerSelected,
} from '../slices/playbackSlice';
import type {AppThunk} from '../types';

/** Replaces the mixer's layers and plays them. */
export function playLayers(layers: Layer[]): AppThunk<void> {
  return dispatch => dispatch(playbackStarted({layers, nowMs: Date.now()}));
}

/** Adds a layer and plays the mix. Returns false, and changes nothing, when the mixer is full. */
export function addSound(soundId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const layers = selectResumableLayers(getState());
    const nextLayers = hasLayer(layers, soundId) ? layers : [...layers, createLayer(soundId)];
    if (nextLayers.length > MAX_LAYER_COUNT) {
      return false;
    }
    dispatch(playLayers(nextLayers));
    return true;
  };
}

export function setSleepTimer(timerMinutes: number | null): AppThunk<void> {
  return dispatch => dispatch(timerSelected({timerMinutes, nowMs: Date.now()}));
}

/** Adds white noise to a playing mix that has a free layer. Otherwise it plays white noise alone. */
export function playCalmingSound(): AppThunk<void> {
  return (dispatch, getState) => {
    const isAdded = selectIsPlaying(getState()) && dispatch(addSound(CALMING_SOUND_ID));
    if (!isAdded) {
      dispatch(playLayers([createLayer(CALMING_SOUND_ID)]));
    }
  };
}

/** Pauses playback for a recording. */
export function suspendPlayback(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectIsPlaying(getState())) {
      dispatch(playbackSuspended());
    }
  };
}

/** Restores the audio mode after a recording, and resumes unless the timer ended. Never rejects. */
export function resumeSuspendedPlayback(): AppThunk {
  return async (dispatch, getState, {player}) => {
    // Every start configures the mode again and reports a failure then.
    await player.configureAudioMode().catch(() => {});
    const {status, layers, deadlineMs} = getState().playback;
    const nowMs = Date.now();
    if (status === 'suspended') {
      dispatch(
        isDeadlineReached(deadlineMs, nowMs) ? timerExpired() : playbackStarted({layers, nowMs}),
      );
    }
  };
}
