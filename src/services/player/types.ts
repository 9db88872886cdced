import type {LayerGain} from '../../domain/sounds/types';

export type PlayerEvent =
  /** Playback began: after `play()`, from the lock screen, or at the end of a call. */
  | {type: 'playing'}
  /** Playback paused: after `pause()`, from the lock screen, for a call, or on headphone removal. */
  | {type: 'paused'}
  /** Sent by native code four times a second while playing, also while JS timers are suspended. */
  | {type: 'progress'}
  /** The layer's file failed to load or decode. */
  | {type: 'error'; soundId: string};

export interface Player {
  /** Selects background playback. Call it before playing and after every recording. */
  configureAudioMode(): Promise<void>;
  /** Loads new layers paused, applies every gain, and releases the layers that are not listed. */
  setLayers(layers: LayerGain[]): void;
  setLockScreenTitle(title: string): void;
  play(): void;
  /** Also cancels the automatic resume after a call, so never call it in response to `paused`. */
  pause(): void;
  /** Replaces the previous listener. Events are delivered asynchronously. */
  setEventListener(listener: (event: PlayerEvent) => void): void;
}
