import {PROGRESS_INTERVAL_MS} from '../../src/domain/sounds/sleepTimer';
import type {Player, PlayerEvent} from '../../src/services/player/types';

export type FakePlayer = Player & {
  failingSoundIds: string[];
  isAudioModeFailing: boolean;
  lockScreenTitle: string;
  getLoadedSoundIds(): string[];
  /** The gain of each layer that is playing and not muted. */
  getAudibleGains(): Record<string, number>;
  /** Moves Jest's clock and sends progress events without running any JS timer. */
  advanceNativeTime(durationMs: number): void;
  /** A lock-screen button, or headphone removal. */
  setPlayingNatively(isPlaying: boolean): void;
  startCall(): void;
  endCall(): void;
  /** As a recording does on iOS: nothing is audible until the audio mode is configured again. */
  resetAudioMode(): void;
};

export function createFakePlayer(): FakePlayer {
  let layers: {soundId: string; gain: number; isPlaying: boolean}[] = [];
  let listener: (event: PlayerEvent) => void = () => {};
  let isAudioModeConfigured = false;
  let shouldResumeAfterCall = false;

  function queueEvent(event: PlayerEvent): void {
    Promise.resolve().then(() => listener(event));
  }

  function setPlaying(isPlaying: boolean): void {
    if (layers.length > 0 && layers[0].isPlaying !== isPlaying) {
      queueEvent({type: isPlaying ? 'playing' : 'paused'});
    }
    layers = layers.map(layer => ({...layer, isPlaying}));
  }

  const player: FakePlayer = {
    failingSoundIds: [],
    isAudioModeFailing: false,
    lockScreenTitle: '',
    getLoadedSoundIds: () => layers.map(layer => layer.soundId),
    getAudibleGains: () =>
      Object.fromEntries(
        layers
          .filter(layer => isAudioModeConfigured && layer.isPlaying && layer.gain > 0)
          .map(layer => [layer.soundId, layer.gain]),
      ),
    advanceNativeTime(durationMs) {
      const endMs = Date.now() + durationMs;
      while (Date.now() < endMs) {
        jest.setSystemTime(Math.min(endMs, Date.now() + PROGRESS_INTERVAL_MS));
        if (layers[0]?.isPlaying) {
          listener({type: 'progress'});
        }
      }
    },
    setPlayingNatively: setPlaying,
    startCall() {
      shouldResumeAfterCall = layers.some(layer => layer.isPlaying);
      setPlaying(false);
    },
    endCall: () => setPlaying(shouldResumeAfterCall),
    resetAudioMode() {
      isAudioModeConfigured = false;
    },

    async configureAudioMode() {
      if (player.isAudioModeFailing) {
        throw new Error('Injected configureAudioMode failure');
      }
      isAudioModeConfigured = true;
    },
    setLayers(layerGains) {
      layers = layerGains.map(({soundId, gain}) => {
        const loadedLayer = layers.find(layer => layer.soundId === soundId);
        if (!loadedLayer && player.failingSoundIds.includes(soundId)) {
          queueEvent({type: 'error', soundId});
        }
        return {soundId, gain, isPlaying: loadedLayer?.isPlaying ?? false};
      });
    },
    setLockScreenTitle(title) {
      player.lockScreenTitle = title;
    },
    play: () => setPlaying(true),
    pause() {
      shouldResumeAfterCall = false;
      setPlaying(false);
    },
    setEventListener(eventListener) {
      listener = eventListener;
    },
  };
  return player;
}
