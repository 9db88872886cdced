import {createTestStore} from '../../../test/createTestStore';
import {flushPromises} from '../../../test/flushPromises';
import {createLayer} from '../../domain/sounds/mixing';
import {allDataDeleted, appStatusChanged} from '../actions';
import {layerRemoved, playbackPaused} from '../slices/playbackSlice';
import {saveMix} from '../thunks/mixThunks';
import {
  addSound,
  playCalmingSound,
  playLayers,
  resumeSuspendedPlayback,
  setSleepTimer,
  suspendPlayback,
} from '../thunks/playbackThunks';

const MINUTE_MS = 60_000;
const LAYERS = [
  {soundId: 'rain', volume: 0.8},
  {soundId: 'sea', volume: 0.2},
];
const FULL_GAINS = {rain: 0.8, sea: 0.2};

/** Plays LAYERS with a 15-minute timer. */
async function startPlayback() {
  jest.useFakeTimers();
  const {store, services} = await createTestStore();
  store.dispatch(setSleepTimer(15));
  store.dispatch(playLayers(LAYERS));
  await flushPromises();
  return {store, player: services.player};
}

async function pausePlaybackFor(durationMs: number) {
  const {store, player} = await startPlayback();
  store.dispatch(playbackPaused());
  await flushPromises();
  player.advanceNativeTime(durationMs);
  return {store, player};
}

describe('sleep timer', () => {
  test('does not update the store before the deadline', async () => {
    const {store, player} = await startPlayback();
    const onStoreChange = jest.fn();
    store.subscribe(onStoreChange);

    player.advanceNativeTime(15 * MINUTE_MS - 250);

    expect(onStoreChange).not.toHaveBeenCalled();
  });

  test('releases the players at the deadline', async () => {
    const {player} = await startPlayback();

    player.advanceNativeTime(15 * MINUTE_MS);

    expect(player.getLoadedSoundIds()).toEqual([]);
  });

  test('keeps its deadline when the layers change', async () => {
    const {store, player} = await startPlayback();
    player.advanceNativeTime(10 * MINUTE_MS);
    store.dispatch(addSound('heartbeat'));
    store.dispatch(layerRemoved('rain'));
    await flushPromises();

    player.advanceNativeTime(5 * MINUTE_MS);

    expect(player.getAudibleGains()).toEqual({});
  });

  test('restores the volume when it is turned off during the fade', async () => {
    const {store, player} = await startPlayback();
    player.advanceNativeTime(15 * MINUTE_MS - 2000);

    store.dispatch(setSleepTimer(null));

    expect(player.getAudibleGains()).toEqual(FULL_GAINS);
  });

  test('starts again when the user plays after the deadline', async () => {
    const {store} = await pausePlaybackFor(20 * MINUTE_MS);

    store.dispatch(playLayers(LAYERS));

    expect(store.getState().playback.deadlineMs).toBe(Date.now() + 15 * MINUTE_MS);
  });

  test('chosen during a pause starts with a lock-screen play', async () => {
    const {store, player} = await pausePlaybackFor(0);
    store.dispatch(setSleepTimer(30));
    player.advanceNativeTime(40 * MINUTE_MS);

    player.setPlayingNatively(true);
    await flushPromises();

    expect(store.getState().playback.deadlineMs).toBe(Date.now() + 30 * MINUTE_MS);
  });

  test('that ended during a pause releases the players when the app returns', async () => {
    const {store, player} = await pausePlaybackFor(20 * MINUTE_MS);

    store.dispatch(appStatusChanged('active'));

    expect(player.getLoadedSoundIds()).toEqual([]);
  });
});

describe('a call', () => {
  async function startCallOf(durationMs: number) {
    const {store, player} = await startPlayback();
    player.startCall();
    await flushPromises();
    player.advanceNativeTime(durationMs);
    return {store, player};
  }

  test('shows as a pause', async () => {
    const {store} = await startCallOf(MINUTE_MS);

    expect(store.getState().playback.status).toBe('paused');
  });

  test('that ends before the deadline resumes playback', async () => {
    const {player} = await startCallOf(5 * MINUTE_MS);

    player.endCall();
    await flushPromises();

    expect(player.getAudibleGains()).toEqual(FULL_GAINS);
  });

  test('that ends after the deadline is silent even before JS handles the resume', async () => {
    const {player} = await startCallOf(20 * MINUTE_MS);

    player.endCall();

    expect(player.getAudibleGains()).toEqual({});
  });

  test('that ends after the deadline stops playback', async () => {
    const {player} = await startCallOf(20 * MINUTE_MS);

    player.endCall();
    await flushPromises();

    expect(player.getLoadedSoundIds()).toEqual([]);
  });
});

describe('a recording', () => {
  test('silences playback', async () => {
    const {store, player} = await startPlayback();

    store.dispatch(suspendPlayback());

    expect(player.getAudibleGains()).toEqual({});
  });

  test('is followed by playback in the restored audio mode', async () => {
    const {store, player} = await startPlayback();
    store.dispatch(suspendPlayback());
    player.resetAudioMode();

    await store.dispatch(resumeSuspendedPlayback());
    await flushPromises();

    expect(player.getAudibleGains()).toEqual(FULL_GAINS);
  });

  test('does not resume sounds that the user had paused', async () => {
    const {store} = await pausePlaybackFor(0);
    store.dispatch(suspendPlayback());

    await store.dispatch(resumeSuspendedPlayback());

    expect(store.getState().playback.status).toBe('paused');
  });

  test('during a pause leaves the lock-screen play button working', async () => {
    const {store, player} = await pausePlaybackFor(0);
    player.resetAudioMode();
    await store.dispatch(resumeSuspendedPlayback());

    player.setPlayingNatively(true);
    await flushPromises();

    expect(player.getAudibleGains()).toEqual(FULL_GAINS);
  });

  test('that ends after the deadline stops playback', async () => {
    const {store, player} = await startPlayback();
    player.advanceNativeTime(15 * MINUTE_MS - 2000);
    store.dispatch(suspendPlayback());
    await flushPromises();
    player.advanceNativeTime(5000);

    await store.dispatch(resumeSuspendedPlayback());

    expect(player.getLoadedSoundIds()).toEqual([]);
  });
});

describe('the calming sound', () => {
  test.each([
    ['joins a playing mix', ['rain'], {rain: 0.4, 'white-noise': 0.4}],
    ['is not added twice', ['white-noise'], {'white-noise': 0.4}],
    ['replaces a full mix', ['rain', 'sea', 'heartbeat', 'pink-noise'], {'white-noise': 0.4}],
  ])('%s', async (_label, soundIds, expectedGains) => {
    const {store, player} = await startPlayback();
    store.dispatch(playLayers(soundIds.map(createLayer)));

    store.dispatch(playCalmingSound());
    await flushPromises();

    expect(player.getAudibleGains()).toEqual(expectedGains);
    expect(player.getLoadedSoundIds()).toEqual(Object.keys(expectedGains));
  });

  test('replaces a paused mix', async () => {
    const {store, player} = await pausePlaybackFor(0);

    store.dispatch(playCalmingSound());
    await flushPromises();

    expect(player.getAudibleGains()).toEqual({'white-noise': 0.4});
  });
});

test('a pause cancels a start that still awaits the audio mode', async () => {
  const {store, player} = await pausePlaybackFor(0);

  store.dispatch(playLayers(LAYERS));
  store.dispatch(playbackPaused());
  await flushPromises();

  expect(player.getAudibleGains()).toEqual({});
});

test('a refused audio mode stops playback and keeps the layers', async () => {
  const {store, player} = await pausePlaybackFor(0);
  player.isAudioModeFailing = true;

  store.dispatch(playLayers(LAYERS));
  await flushPromises();

  expect(store.getState().playback).toMatchObject({
    status: 'stopped',
    layers: LAYERS,
    failedLayers: LAYERS,
  });
});

test('the lock screen shows the name of a mix once it is saved', async () => {
  const {store, player} = await startPlayback();

  await store.dispatch(saveMix('Rainy nap', LAYERS));

  expect(player.lockScreenTitle).toBe('Rainy nap');
});

test('deleting all data stops playback', async () => {
  const {store, player} = await startPlayback();

  store.dispatch(allDataDeleted());

  expect(player.getLoadedSoundIds()).toEqual([]);
});
