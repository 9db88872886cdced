import soundsJson from '../../assets/content/sounds.json';
import {soundSchema} from './types';
import type {Layer, Sound} from './types';

export const SOUNDS: Sound[] = soundSchema.array().parse(soundsJson);

export const SOUND_FILTERS = ['all', ...soundSchema.shape.category.options] as const;
export type SoundFilter = (typeof SOUND_FILTERS)[number];

export const CALMING_SOUND_ID = 'white-noise';

const soundsById = new Map(SOUNDS.map(sound => [sound.id, sound]));

export function isKnownSound(soundId: string): boolean {
  return soundsById.has(soundId);
}

export function getSound(soundId: string): Sound {
  const sound = soundsById.get(soundId);
  if (!sound) {
    throw new Error(`Unknown soundId "${soundId}"`);
  }
  return sound;
}

export function filterSounds(filter: SoundFilter): Sound[] {
  return SOUNDS.filter(sound => filter === 'all' || sound.category === filter);
}

export function hasPremiumLayer(layers: Layer[]): boolean {
  return layers.some(layer => getSound(layer.soundId).premium);
}

export function joinLayerTitles(layers: Layer[]): string {
  return layers.map(layer => getSound(layer.soundId).title).join(', ');
}
