import {Asset} from 'expo-asset';
import {audioAssets} from '../../src/assets/audio';
import type {Player, PlayerEvent} from '../../src/services/player/types';
import {phoneCall, soundLoading} from '../controls/playerControls';

const UNDECODABLE_SOURCE = 'data:audio/wav,';

/** Plays each layer through an audio element, whose events stand in for the native status events. */
export function createBrowserPlayer(): Player {
  let elements: HTMLAudioElement[] = [];
  let listener: (event: PlayerEvent) => void = () => {};
  let isPlayRequested = false;

  function createElement(soundId: string): HTMLAudioElement {
    const isFailing = soundLoading.getValue() === 'fail';
    const element = new Audio(
      isFailing ? UNDECODABLE_SOURCE : Asset.fromModule(audioAssets[soundId]).uri,
    );
    function emitIfPrimary(event: PlayerEvent): void {
      if (element === elements[0]) {
        listener(event);
      }
    }
    element.id = soundId;
    element.loop = true;
    element.onplaying = () => emitIfPrimary({type: 'playing'});
    element.onpause = () => emitIfPrimary({type: 'paused'});
    element.ontimeupdate = () => emitIfPrimary({type: 'progress'});
    element.onerror = () => listener({type: 'error', soundId});
    return document.body.appendChild(element);
  }

  function applyPlayRequest(): void {
    for (const element of elements) {
      if (isPlayRequested && phoneCall.getValue() === 'none') {
        // play() rejects when pause() follows it, and after a load failure that onerror reports.
        element.play().catch(() => {});
      } else {
        element.pause();
      }
    }
  }

  phoneCall.subscribe(applyPlayRequest);

  return {
    async configureAudioMode() {},
    setLayers(layers) {
      const previousElements = elements;
      elements = layers.map(({soundId, gain}) => {
        const element = previousElements.find(({id}) => id === soundId) ?? createElement(soundId);
        element.volume = gain;
        return element;
      });
      // Removal from the document also pauses an element.
      previousElements
        .filter(element => !elements.includes(element))
        .forEach(element => element.remove());
    },
    setLockScreenTitle(title) {
      navigator.mediaSession.metadata = new MediaMetadata({title});
    },
    play() {
      isPlayRequested = true;
      applyPlayRequest();
    },
    pause() {
      isPlayRequested = false;
      applyPlayRequest();
    },
    setEventListener(eventListener) {
      listener = eventListener;
    },
  };
}
