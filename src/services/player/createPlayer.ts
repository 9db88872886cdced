import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import type {AudioMode, AudioPlayer, AudioStatus} from 'expo-audio';
import {AppState} from 'react-native';
import {audioAssets} from '../../assets/audio';
import {PROGRESS_INTERVAL_MS} from '../../domain/sounds/sleepTimer';
import type {Player, PlayerEvent} from './types';

// setAudioModeAsync resets every omitted field.
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // 'mixWithOthers' requests no Android audio focus, so a call would not pause playback.
  interruptionMode: 'doNotMixPersistent',
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

/**
 * Plays each layer on its own expo-audio player. The oldest is the primary player: it holds the
 * lock-screen controls, and the other players follow its state.
 */
export function createPlayer(): Player {
  const playersBySoundId = new Map<string, AudioPlayer>();
  let lockScreenPlayer: AudioPlayer | undefined;
  let lockScreenTitle = '';
  let emitEvent: (event: PlayerEvent) => void = () => {};

  function loadLayer(soundId: string): AudioPlayer {
    const player = createAudioPlayer(audioAssets[soundId], {
      // The interval is fixed at creation, and any layer can become the primary player.
      updateInterval: PROGRESS_INTERVAL_MS,
      // AirPlay's external playback mode does not loop.
      allowsExternalPlayback: false,
    });
    player.loop = true;
    let previousState: 'playing' | 'paused' = 'paused';
    player.addListener('playbackStatusUpdate', (status: AudioStatus) => {
      const state = status.timeControlStatus;
      if (status.error) {
        emitEvent({type: 'error', soundId});
      } else if (state === 'playing' || state === 'paused') {
        const hasChanged = state !== previousState;
        previousState = state;
        handleState(player, state, hasChanged);
      }
    });
    playersBySoundId.set(soundId, player);
    return player;
  }

  function handleState(
    source: AudioPlayer,
    state: 'playing' | 'paused',
    hasChanged: boolean,
  ): void {
    const [primaryPlayer, ...secondaryPlayers] = playersBySoundId.values();
    if (source !== primaryPlayer) {
      return;
    }
    if (hasChanged) {
      // Lock-screen buttons control only the primary player.
      secondaryPlayers.forEach(player => (state === 'playing' ? player.play() : player.pause()));
      emitEvent({type: state});
    } else if (state === 'playing') {
      emitEvent({type: 'progress'});
    }
  }

  function unloadLayer(soundId: string, player: AudioPlayer): void {
    playersBySoundId.delete(soundId);
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    // assignLockScreen releases the player that holds the controls.
    if (player !== lockScreenPlayer) {
      player.release();
    }
  }

  function assignLockScreen(): void {
    const [primaryPlayer] = playersBySoundId.values();
    // A handover ends Android's foreground service, which only a visible app can start again.
    const isHandoverDeferred =
      primaryPlayer && lockScreenPlayer && AppState.currentState === 'background';
    if (primaryPlayer === lockScreenPlayer || isHandoverDeferred) {
      return;
    }
    // Android releases asynchronously, and would then unregister the next player's controls.
    lockScreenPlayer?.clearLockScreenControls();
    lockScreenPlayer?.release();
    lockScreenPlayer = primaryPlayer;
    lockScreenPlayer?.setActiveForLockScreen(true, {title: lockScreenTitle}, {isLiveStream: true});
  }

  AppState.addEventListener('change', assignLockScreen);

  return {
    configureAudioMode: () => setAudioModeAsync(AUDIO_MODE),
    setLayers(layers) {
      playersBySoundId.forEach((player, soundId) => {
        if (!layers.some(layer => layer.soundId === soundId)) {
          unloadLayer(soundId, player);
        }
      });
      for (const {soundId, gain} of layers) {
        try {
          const player = playersBySoundId.get(soundId) ?? loadLayer(soundId);
          player.volume = gain;
        } catch {
          // createAudioPlayer throws when the asset cannot be resolved.
          Promise.resolve().then(() => emitEvent({type: 'error', soundId}));
        }
      }
      assignLockScreen();
    },
    setLockScreenTitle(title) {
      if (title !== lockScreenTitle) {
        lockScreenTitle = title;
        lockScreenPlayer?.updateLockScreenMetadata({title});
      }
    },
    play: () => playersBySoundId.forEach(player => player.play()),
    pause: () => playersBySoundId.forEach(player => player.pause()),
    setEventListener(listener) {
      emitEvent = listener;
    },
  };
}
