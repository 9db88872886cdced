import {AudioModule, type AudioStream} from 'expo-audio';
import {Platform} from 'react-native';
import {INT16_FULL_SCALE} from '../../domain/audio/decodeWav';
import {computeRmsDb} from '../../domain/audio/levels';
import type {Recorder, RecordingOptions} from './types';

// iOS deactivates the audio session 100 ms after a pause, which would end a new stream.
const SESSION_RELEASE_DELAY_MS = 250;
// An interruption stops the buffers without raising an event.
const BUFFER_TIMEOUT_MS = 2000;

/** On iOS the requested rate stays the hardware rate of later playback, so the analysis resamples instead. */
function getRequestedSampleRate(): number {
  return Platform.OS === 'ios' ? 48000 : 16000;
}

/** Resolves once the stream has delivered `durationSeconds` of audio; it has no duration option. */
function waitForAudio(
  stream: AudioStream,
  {durationSeconds, signal, onProgress}: RecordingOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let sampleCount = 0;
    let timeout = setTimeout(handleTimeout, BUFFER_TIMEOUT_MS);

    // Android may substitute another sample rate, so each buffer's own rate is used.
    const subscription = stream.addListener('audioStreamBuffer', ({data, sampleRate}) => {
      clearTimeout(timeout);
      timeout = setTimeout(handleTimeout, BUFFER_TIMEOUT_MS);
      const samples = Float32Array.from(new Int16Array(data), sample => sample / INT16_FULL_SCALE);
      sampleCount += samples.length;
      const elapsedSeconds = sampleCount / sampleRate;
      onProgress({elapsedSeconds, levelDb: computeRmsDb(samples)});
      if (elapsedSeconds >= durationSeconds) {
        removeListeners();
        resolve();
      }
    });

    function removeListeners(): void {
      clearTimeout(timeout);
      subscription.remove();
      signal.removeEventListener('abort', handleAbort);
    }

    function handleTimeout(): void {
      removeListeners();
      reject(new Error(`Received no audio buffer for ${BUFFER_TIMEOUT_MS} ms`));
    }

    function handleAbort(): void {
      removeListeners();
      reject(new Error('Recording was aborted'));
    }

    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) {
      handleAbort();
    }
  });
}

export function createRecorder(): Recorder {
  return {
    async recordClip(options) {
      await new Promise<void>(resolve => setTimeout(resolve, SESSION_RELEASE_DELAY_MS));
      if (options.signal.aborted) {
        throw new Error('Recording was aborted before it started');
      }
      const stream = new AudioModule.AudioStream({
        sampleRate: getRequestedSampleRate(),
        channels: 1,
        encoding: 'int16',
      });
      try {
        await stream.start();
        await stream.startFileRecordingAsync({uri: `file://${options.path}`, format: 'wav'});
        await waitForAudio(stream, options).finally(() => stream.stopFileRecordingAsync());
      } finally {
        stream.stop();
        stream.release();
      }
    },
  };
}
