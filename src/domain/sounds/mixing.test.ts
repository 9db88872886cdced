import {sort, sum} from 'd3-array';
import {getSound, SOUNDS} from './catalogue';
import {computeLayerGains, createLayer} from './mixing';
import type {Playback} from './types';

function buildPlayback(overrides: Partial<Playback> = {}): Playback {
  const layers = [createLayer('rain')];
  return {layers, status: 'playing', timerMinutes: null, deadlineMs: null, ...overrides};
}

test('a first play starts quietly', () => {
  expect(computeLayerGains(buildPlayback(), 0)).toEqual([{soundId: 'rain', gain: 0.4}]);
});

test('a single layer at full volume is not attenuated', () => {
  const playback = buildPlayback({layers: [{soundId: 'heartbeat', volume: 1}]});

  expect(computeLayerGains(playback, 0)).toEqual([{soundId: 'heartbeat', gain: 1}]);
});

test('the four highest-peaking sounds at full volume do not clip', () => {
  const sounds = sort(SOUNDS, sound => sound.peakAmplitude).slice(-4);
  const layers = sounds.map(sound => ({soundId: sound.id, volume: 1}));

  const gains = computeLayerGains(buildPlayback({layers}), 0);

  expect(sum(gains, ({soundId, gain}) => gain * getSound(soundId).peakAmplitude)).toBeCloseTo(1, 9);
});

test('paused layers stay loaded and muted', () => {
  const playback = buildPlayback({status: 'paused'});

  expect(computeLayerGains(playback, 0)).toEqual([{soundId: 'rain', gain: 0}]);
});

test('stopped playback loads no layer', () => {
  expect(computeLayerGains(buildPlayback({status: 'stopped'}), 0)).toEqual([]);
});
