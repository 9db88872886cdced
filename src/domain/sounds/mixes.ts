import {z} from 'zod';
import {normalizeName} from '../text/normalizeName';
import {isKnownSound} from './catalogue';
import {hasLayer, MAX_LAYER_COUNT} from './mixing';
import type {Layer, Mix} from './types';

export const MAX_MIX_NAME_LENGTH = 40;

export type MixNameError = 'required' | 'tooLong' | 'duplicate';

export function createMixNameSchema(otherMixes: Mix[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'required' satisfies MixNameError)
    .max(MAX_MIX_NAME_LENGTH, 'tooLong' satisfies MixNameError)
    .refine(
      name => otherMixes.every(mix => normalizeName(mix.name) !== normalizeName(name)),
      'duplicate' satisfies MixNameError,
    );
}

/** A mix from a restored backup can hold unknown sounds, repeated sounds or too many layers. */
export function getPlayableLayers(mix: Mix): Layer[] {
  return mix.layers
    .filter(layer => isKnownSound(layer.soundId))
    .filter((layer, index, layers) => !hasLayer(layers.slice(0, index), layer.soundId))
    .slice(0, MAX_LAYER_COUNT);
}

export function areLayersEqual(first: Layer[], second: Layer[]): boolean {
  return (
    first.length === second.length &&
    first.every(({soundId, volume}) =>
      second.some(layer => layer.soundId === soundId && layer.volume === volume),
    )
  );
}
