import {encodeWav} from '../../../dev/audio/encodeWav';
import {synthesizeCry} from '../../../dev/audio/synthesizeCry';
import type {SeedOptions} from '../../../test/buildSeed';
import {createTestStore, launchStore} from '../../../test/createTestStore';
import {DEFAULT_NOW} from '../../../test/factories';
import type {FakeRecorder} from '../../../test/fakes/createFakeRecorder';
import {flushPromises} from '../../../test/flushPromises';
import {runCryAnalysis} from './cryThunks';
import {playCalmingSound} from './playbackThunks';

const cryBytes = encodeWav(synthesizeCry(), 16000);
const silenceBytes = encodeWav(new Float32Array(80000), 16000);

async function startCheck(recorderState: Partial<FakeRecorder>, seedOptions: SeedOptions = {}) {
  const {store, services} = await createTestStore(seedOptions);
  Object.assign(services.recorder, recorderState);
  store.dispatch(runCryAnalysis(new AbortController()));
  await jest.advanceTimersByTimeAsync(1000);
  return {store, services, finishCheck: () => jest.advanceTimersByTimeAsync(4500)};
}

beforeEach(() => jest.useFakeTimers({now: new Date(DEFAULT_NOW)}));

describe.each([
  ['silence', {wavBytes: silenceBytes}, 'noCry'],
  ['a corrupt clip', {wavBytes: Uint8Array.of(1, 2, 3)}, 'failed'],
  ['a short clip', {wavBytes: encodeWav(new Float32Array(800), 16000)}, 'failed'],
  ['a recorder failure', {isFailing: true}, 'failed'],
])('after %s', (_name, recorderState, expectedStatus) => {
  test(`the status is ${expectedStatus}`, async () => {
    const {store, finishCheck} = await startCheck(recorderState);

    await finishCheck();

    expect(store.getState().cry.status).toBe(expectedStatus);
  });

  test('no free check is used', async () => {
    const {store, finishCheck} = await startCheck(recorderState);

    await finishCheck();

    expect(store.getState().cryUsage.checkCount).toBe(0);
  });

  test('no file is left', async () => {
    const {services, finishCheck} = await startCheck(recorderState);

    await finishCheck();

    expect(services.files.contentsByPath.size).toBe(0);
  });
});

test.each(['background', 'inactive'] as const)(
  'aborts and deletes the clip when the app status becomes %s',
  async status => {
    const {store, services, finishCheck} = await startCheck({wavBytes: cryBytes});

    services.device.emitAppStatus(status);
    await finishCheck();

    expect(store.getState().cry.status).toBe('cancelled');
    expect(services.files.contentsByPath.size).toBe(0);
  },
);

test.each([
  ['2027-01-14', 3],
  ['2027-01-13', 1],
])('with 2 checks on %s, a result is check number %d of today', async (date, checkCount) => {
  const {store, finishCheck} = await startCheck(
    {wavBytes: cryBytes},
    {state: {cryUsage: {date, checkCount: 2}}},
  );

  await finishCheck();

  expect(store.getState().cryUsage).toEqual({date: '2027-01-14', checkCount});
});

test("pauses the app's sound for the recording only", async () => {
  const {store, services} = await createTestStore();
  store.dispatch(playCalmingSound());
  await jest.advanceTimersByTimeAsync(1000);

  store.dispatch(runCryAnalysis(new AbortController()));
  await jest.advanceTimersByTimeAsync(1000);
  const gainsWhileRecording = services.player.getAudibleGains();
  await jest.advanceTimersByTimeAsync(5000);

  expect(gainsWhileRecording).toEqual({});
  expect(Object.keys(services.player.getAudibleGains())).toEqual(['white-noise']);
});

test('deletes the clip of a killed process at the next launch', async () => {
  const {services} = await startCheck({wavBytes: cryBytes});
  jest.clearAllTimers();

  await launchStore(services);
  await flushPromises();

  expect(services.files.contentsByPath.size).toBe(0);
});
