import {createSelector} from '@reduxjs/toolkit';
import {hasPremiumLayer, joinLayerTitles} from '../../domain/sounds/catalogue';
import {areLayersEqual, getPlayableLayers} from '../../domain/sounds/mixes';
import type {Layer, Mix} from '../../domain/sounds/types';
import type {RootState} from '../types';
import {selectIsPremium} from './premiumSelectors';

export function selectLayers(state: RootState): Layer[] {
  return state.playback.layers;
}

export function selectIsPlaying(state: RootState): boolean {
  return state.playback.status === 'playing';
}

export function selectMixes(state: RootState): Mix[] {
  return state.mixes;
}

/** The saved mix that has exactly the mixer's sounds and volumes. */
export const selectCurrentMix = createSelector([selectLayers, selectMixes], (layers, mixes) =>
  mixes.find(mix => layers.length > 0 && areLayersEqual(getPlayableLayers(mix), layers)),
);

export function selectPlaybackTitle(state: RootState): string {
  return selectCurrentMix(state)?.name ?? joinLayerTitles(selectLayers(state));
}

/** Expiry never stops playback, but a stopped mixer restarts without its locked layers. */
export function selectResumableLayers(state: RootState): Layer[] {
  const {status, layers} = state.playback;
  return status === 'stopped' && !selectIsPremium(state)
    ? layers.filter(layer => !hasPremiumLayer([layer]))
    : layers;
}
