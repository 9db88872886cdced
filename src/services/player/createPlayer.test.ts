import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import {createPlayer} from './createPlayer';

jest.mock('expo-audio', () => ({createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn()}));

/** Models an expo-audio player on Android. */
class NativePlayer {
  loop = false;
  volume = 1;
  playing = false;
  isReleased = false;
  shouldResumeAfterCall = false;
  listener?: (status: object) => void;
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();
  clearLockScreenControls = jest.fn(() => this.assertNotReleased());

  assertNotReleased() {
    if (this.isReleased) {
      throw new Error('Cannot use a shared object that was already released');
    }
  }
  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
  }
  removeAllListeners() {
    this.listener = undefined;
  }
  play() {
    this.assertNotReleased();
    this.playing = true;
  }
  pause() {
    this.assertNotReleased();
    this.playing = false;
    this.shouldResumeAfterCall = false;
  }
  release() {
    this.isReleased = true;
  }
  emitStatus(fields = {}) {
    const timeControlStatus = this.playing ? 'playing' : 'paused';
    this.listener?.({timeControlStatus, error: null, ...fields});
  }
  setPlayingNatively(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emitStatus();
  }
}

const RAIN = {soundId: 'rain', gain: 0.7};
const SEA = {soundId: 'sea', gain: 0.2};

function startTwoLayers() {
  const [rain, sea] = [new NativePlayer(), new NativePlayer()];
  (createAudioPlayer as jest.Mock).mockReturnValueOnce(rain).mockReturnValueOnce(sea);
  const player = createPlayer();
  player.setLockScreenTitle('Bedtime');
  player.setLayers([RAIN, SEA]);
  player.play();
  rain.emitStatus();
  sea.emitStatus();
  const onEvent = jest.fn();
  player.setEventListener(onEvent);
  return {player, rain, sea, onEvent};
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  (AppState.addEventListener as jest.Mock).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
});

test('passes the whole audio mode, with audio focus and background playback', async () => {
  await createPlayer().configureAudioMode();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('loops each layer on its own player at its own gain', () => {
  const {rain, sea} = startTwoLayers();

  expect(rain).toMatchObject({playing: true, loop: true, volume: 0.7});
  expect(sea).toMatchObject({playing: true, loop: true, volume: 0.2});
});

test('changes a gain without reloading the layer', () => {
  const {player, sea} = startTwoLayers();

  player.setLayers([RAIN, {...SEA, gain: 0.5}]);

  expect(sea.volume).toBe(0.5);
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test('pauses and releases a removed layer', () => {
  const {player, sea} = startTwoLayers();

  player.setLayers([RAIN]);

  expect(sea).toMatchObject({playing: false, isReleased: true});
});

test('releases every player when stopped in the background', () => {
  const {player, rain, sea} = startTwoLayers();
  setAppState('background');

  player.setLayers([]);

  expect([rain.isReleased, sea.isReleased]).toEqual([true, true]);
});

test('reports a layer whose player cannot be created', async () => {
  const {player, onEvent} = startTwoLayers();
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('Resource not found');
  });

  player.setLayers([RAIN, SEA, {soundId: 'womb', gain: 1}]);
  await Promise.resolve();

  expect(onEvent.mock.calls).toEqual([[{type: 'error', soundId: 'womb'}]]);
});

describe('lock screen', () => {
  test('registers only the primary player, as a live stream', () => {
    const {rain, sea} = startTwoLayers();

    expect(rain.setActiveForLockScreen.mock.calls).toEqual([
      [true, {title: 'Bedtime'}, {isLiveStream: true}],
    ]);
    expect(sea.setActiveForLockScreen).not.toHaveBeenCalled();
  });

  test('shows a changed title', () => {
    const {player, rain} = startTwoLayers();

    player.setLockScreenTitle('Car ride');

    expect(rain.updateLockScreenMetadata).toHaveBeenCalledWith({title: 'Car ride'});
  });

  test('pause acts on all layers', () => {
    const {rain, sea, onEvent} = startTwoLayers();

    rain.setPlayingNatively(false);

    expect(sea.playing).toBe(false);
    expect(onEvent.mock.calls).toEqual([[{type: 'paused'}]]);
  });

  test('play acts on all layers', () => {
    const {rain, sea, onEvent} = startTwoLayers();
    rain.setPlayingNatively(false);

    rain.setPlayingNatively(true);

    expect(sea.playing).toBe(true);
    expect(onEvent).toHaveBeenLastCalledWith({type: 'playing'});
  });

  test('moves to the next layer when the primary layer is removed', () => {
    const {player, rain, sea} = startTwoLayers();

    player.setLayers([SEA]);

    expect(rain.clearLockScreenControls).toHaveBeenCalled();
    expect(rain.isReleased).toBe(true);
    expect(sea.setActiveForLockScreen).toHaveBeenCalled();
  });

  test('stays with a removed primary player while the app is in the background', () => {
    const {player, rain, sea} = startTwoLayers();
    setAppState('background');

    player.setLayers([SEA]);

    expect(rain.isReleased).toBe(false);
    expect(sea.setActiveForLockScreen).not.toHaveBeenCalled();
  });

  test('completes a deferred handover when the app becomes visible', () => {
    const {player, rain, sea} = startTwoLayers();
    setAppState('background');
    player.setLayers([SEA]);

    setAppState('active');

    expect(rain.isReleased).toBe(true);
    expect(sea.setActiveForLockScreen).toHaveBeenCalled();
  });
});

describe('status events', () => {
  test('are requested every 250 ms', () => {
    startTwoLayers();

    expect(jest.mocked(createAudioPlayer).mock.calls[0][1]).toMatchObject({updateInterval: 250});
  });

  test('report progress once per interval, whatever the layer count', () => {
    const {rain, sea, onEvent} = startTwoLayers();

    rain.emitStatus();
    sea.emitStatus();

    expect(onEvent.mock.calls).toEqual([[{type: 'progress'}]]);
  });

  test('report progress from the next layer after the primary layer is removed', () => {
    const {player, sea, onEvent} = startTwoLayers();
    player.setLayers([SEA]);

    sea.emitStatus();

    expect(onEvent.mock.calls).toEqual([[{type: 'progress'}]]);
  });

  test('do not treat buffering as a pause', () => {
    const {rain, sea, onEvent} = startTwoLayers();

    rain.emitStatus({timeControlStatus: 'waitingToPlayAtSpecifiedRate'});

    expect(sea.playing).toBe(true);
    expect(onEvent).not.toHaveBeenCalled();
  });

  test('do not cancel the automatic resume after a call', () => {
    const {rain, sea} = startTwoLayers();
    for (const nativePlayer of [sea, rain]) {
      nativePlayer.shouldResumeAfterCall = true;
      nativePlayer.setPlayingNatively(false);
    }

    for (const nativePlayer of [sea, rain]) {
      nativePlayer.setPlayingNatively(nativePlayer.shouldResumeAfterCall);
    }

    expect([rain.playing, sea.playing]).toEqual([true, true]);
  });

  test('that were queued before pause() do not restart the other layers', () => {
    const {player, rain, sea} = startTwoLayers();
    player.pause();

    rain.emitStatus({timeControlStatus: 'playing'});

    expect(sea.playing).toBe(false);
  });

  test('report a failed primary layer and leave the other layers playing', () => {
    const {rain, sea, onEvent} = startTwoLayers();

    rain.emitStatus({timeControlStatus: 'paused', error: 'Source error'});

    expect(onEvent.mock.calls).toEqual([[{type: 'error', soundId: 'rain'}]]);
    expect(sea.playing).toBe(true);
  });
});
