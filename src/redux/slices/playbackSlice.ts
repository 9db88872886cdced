import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {computeDeadline, isDeadlineReached} from '../../domain/sounds/sleepTimer';
import type {Layer, Playback} from '../../domain/sounds/types';

type PlaybackState = Playback & {
  /** Layers that could not play and that the user has not been told about. */
  failedLayers: Layer[];
};

const initialState: PlaybackState = {
  layers: [],
  status: 'stopped',
  timerMinutes: null,
  deadlineMs: null,
  failedLayers: [],
};

function stopPlayback(state: PlaybackState): void {
  state.status = 'stopped';
  state.deadlineMs = null;
}

function removeLayer(state: PlaybackState, soundId: string): void {
  state.layers = state.layers.filter(layer => layer.soundId !== soundId);
  if (state.layers.length === 0) {
    stopPlayback(state);
  }
}

// `playback*` actions command the player. `player*` actions report what it has already done.
const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackStarted(state, {payload}: PayloadAction<{layers: Layer[]; nowMs: number}>) {
      state.layers = payload.layers;
      state.status = 'playing';
      if (state.deadlineMs === null || isDeadlineReached(state.deadlineMs, payload.nowMs)) {
        state.deadlineMs = computeDeadline(state.timerMinutes, payload.nowMs);
      }
    },
    playbackPaused(state) {
      state.status = 'paused';
    },
    playbackSuspended(state) {
      state.status = 'suspended';
    },
    playerPaused(state) {
      if (state.status === 'playing') {
        state.status = 'paused';
      }
    },
    playerResumed(state, {payload}: PayloadAction<{nowMs: number}>) {
      if (state.status === 'paused') {
        state.status = 'playing';
        state.deadlineMs ??= computeDeadline(state.timerMinutes, payload.nowMs);
      }
    },
    playerFailed(state) {
      state.failedLayers = state.layers;
      stopPlayback(state);
    },
    layerVolumeChanged(state, {payload}: PayloadAction<Layer>) {
      state.layers = state.layers.map(layer =>
        layer.soundId === payload.soundId ? payload : layer,
      );
    },
    layerRemoved(state, {payload: soundId}: PayloadAction<string>) {
      removeLayer(state, soundId);
    },
    layerFailed(state, {payload: soundId}: PayloadAction<string>) {
      state.failedLayers.push(...state.layers.filter(layer => layer.soundId === soundId));
      removeLayer(state, soundId);
    },
    layersCleared(state) {
      state.layers = [];
      stopPlayback(state);
    },
    failureReported(state) {
      state.failedLayers = [];
    },
    timerSelected(state, {payload}: PayloadAction<{timerMinutes: number | null; nowMs: number}>) {
      state.timerMinutes = payload.timerMinutes;
      state.deadlineMs =
        state.status === 'playing' ? computeDeadline(payload.timerMinutes, payload.nowMs) : null;
    },
    timerExpired: stopPlayback,
  },
});

export const {
  failureReported,
  layerFailed,
  layerRemoved,
  layersCleared,
  layerVolumeChanged,
  playbackPaused,
  playbackStarted,
  playbackSuspended,
  playerFailed,
  playerPaused,
  playerResumed,
  timerExpired,
  timerSelected,
} = playbackSlice.actions;
export default playbackSlice.reducer;
