import {sum} from 'd3-array';
import {getSound} from './catalogue';
import {computeFadeGain} from './sleepTimer';
import type {Layer, LayerGain, Playback} from './types';

export const MAX_LAYER_COUNT = 4;
const INITIAL_VOLUME = 0.4;

export function createLayer(soundId: string): Layer {
  return {soundId, volume: INITIAL_VOLUME};
}

export function hasLayer(layers: Layer[], soundId: string): boolean {
  return layers.some(layer => layer.soundId === soundId);
}

/** Attenuates only as far as needed for the layers' peaks to sum to full scale. */
function computeHeadroomGain(layers: Layer[]): number {
  const summedPeak = sum(layers, layer => layer.volume * getSound(layer.soundId).peakAmplitude);
  return 1 / Math.max(1, summedPeak);
}

export function computeLayerGains(playback: Playback, nowMs: number): LayerGain[] {
  const {layers, status, deadlineMs} = playback;
  if (status === 'stopped') {
    return [];
  }
  // After a call the system resumes the players before JS can check the deadline, so they are
  // muted while paused.
  const masterGain =
    status === 'playing' ? computeHeadroomGain(layers) * computeFadeGain(deadlineMs, nowMs) : 0;
  return layers.map(({soundId, volume}) => ({soundId, gain: volume * masterGain}));
}
