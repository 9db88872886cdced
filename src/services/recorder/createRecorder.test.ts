import {AudioModule} from 'expo-audio';
import {Platform} from 'react-native';
import {createRecorder} from './createRecorder';

jest.mock('expo-audio', () => ({AudioModule: {AudioStream: jest.fn()}}));

function mockStream() {
  const listeners = new Set<(buffer: {data: ArrayBuffer; sampleRate: number}) => void>();
  const stream = {
    start: jest.fn(async () => {}),
    startFileRecordingAsync: jest.fn(async () => ({uri: 'file:/cache/clip.wav'})),
    stopFileRecordingAsync: jest.fn(async () => ({})),
    stop: jest.fn(),
    release: jest.fn(),
    addListener(_event: string, listener: Parameters<typeof listeners.add>[0]) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    emitAudio(seconds: number, sampleRate = 16000) {
      listeners.forEach(listener =>
        listener({data: new Int16Array(seconds * sampleRate).fill(16384).buffer, sampleRate}),
      );
    },
  };
  jest
    .mocked(AudioModule.AudioStream)
    .mockReset()
    .mockReturnValue(stream as never);
  return stream;
}

async function startRecording(waitMs = 250) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const outcome = createRecorder()
    .recordClip({
      path: '/cache/clip.wav',
      durationSeconds: 5,
      signal: controller.signal,
      onProgress,
    })
    .then(
      () => 'recorded',
      error => error.message,
    );
  await jest.advanceTimersByTimeAsync(waitMs);
  return {controller, onProgress, outcome};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 16000],
  ['ios', 48000],
] as const)('on %s requests mono 16-bit audio at %d Hz', async (os, sampleRate) => {
  jest.replaceProperty(Platform, 'OS', os);
  mockStream();

  await startRecording();

  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate,
    channels: 1,
    encoding: 'int16',
  });
});

test('waits for the playback session to end before it starts the stream', async () => {
  const stream = mockStream();

  await startRecording(200);

  expect(stream.start).not.toHaveBeenCalled();
});

test("records to the caller's path", async () => {
  const stream = mockStream();

  await startRecording();

  expect(stream.startFileRecordingAsync).toHaveBeenCalledWith({
    uri: 'file:///cache/clip.wav',
    format: 'wav',
  });
});

test('finishes the file after the requested duration', async () => {
  const stream = mockStream();
  const {outcome} = await startRecording();

  stream.emitAudio(5);

  expect(await outcome).toBe('recorded');
  expect(stream.stopFileRecordingAsync).toHaveBeenCalled();
});

test('counts time at the sample rate that Android substituted', async () => {
  const stream = mockStream();
  const {onProgress} = await startRecording();

  stream.emitAudio(2, 44100);

  expect(onProgress).toHaveBeenCalledWith({elapsedSeconds: 2, levelDb: expect.closeTo(-6.02)});
});

test('rejects when an interruption stops the buffers', async () => {
  const stream = mockStream();
  const {outcome} = await startRecording();
  stream.emitAudio(1);

  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcome).toBe('Received no audio buffer for 2000 ms');
});

test('releases the microphone after an abort', async () => {
  const stream = mockStream();
  const {controller, outcome} = await startRecording();

  controller.abort();

  expect(await outcome).toBe('Recording was aborted');
  expect(stream.release).toHaveBeenCalled();
});

test('releases the stream when it fails to start', async () => {
  const stream = mockStream();
  stream.start.mockRejectedValue(new Error('Microphone is in use'));

  const {outcome} = await startRecording();

  expect(await outcome).toBe('Microphone is in use');
  expect(stream.release).toHaveBeenCalled();
});
