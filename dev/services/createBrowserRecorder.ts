import {computeRmsDb} from '../../src/domain/audio/levels';
import type {Files} from '../../src/services/files/types';
import type {Recorder, RecordingOptions} from '../../src/services/recorder/types';
import {encodeWav} from '../audio/encodeWav';
import {synthesizeCry} from '../audio/synthesizeCry';
import {synthesizeSpeech} from '../audio/synthesizeSpeech';
import {microphoneFile, microphoneSource} from '../controls/deviceControls';

const SAMPLE_RATE = 16000;
const BUFFER_LENGTH = 2048;

/** Delivers buffers in real time. Resolves to a function that stops the delivery. */
type StartInput = (onBuffer: (samples: Float32Array) => void) => Promise<() => void>;

const startMicrophone: StartInput = async onBuffer => {
  // The browser's voice processing would suppress a cry.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {echoCancellation: false, noiseSuppression: false, autoGainControl: false},
  });
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
  processor.onaudioprocess = event => onBuffer(event.inputBuffer.getChannelData(0));
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
  return () => {
    processor.onaudioprocess = null;
    stream.getTracks().forEach(track => track.stop());
    context.close();
  };
};

function createLoopInput(samples: Float32Array): StartInput {
  return async onBuffer => {
    let offset = 0;
    const interval = setInterval(
      () => {
        onBuffer(
          Float32Array.from(
            {length: BUFFER_LENGTH},
            (_, index) => samples[(offset + index) % samples.length],
          ),
        );
        offset += BUFFER_LENGTH;
      },
      (1000 * BUFFER_LENGTH) / SAMPLE_RATE,
    );
    return () => clearInterval(interval);
  };
}

async function decodeMicrophoneFile(): Promise<Float32Array> {
  if (!microphoneFile.current) {
    throw new Error('Choose a WAV file in the control panel');
  }
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(await microphoneFile.current.arrayBuffer());
  return audio.getChannelData(0);
}

async function selectInput(): Promise<StartInput> {
  switch (microphoneSource.getValue()) {
    case 'microphone':
      return startMicrophone;
    case 'synthesized cry':
      return createLoopInput(synthesizeCry());
    case 'synthesized speech':
      return createLoopInput(synthesizeSpeech());
    case 'WAV file':
      return createLoopInput(await decodeMicrophoneFile());
    case 'failure':
      throw new Error('Injected recorder failure');
  }
}

async function captureSamples({
  durationSeconds,
  signal,
  onProgress,
}: RecordingOptions): Promise<Float32Array> {
  const clip = new Float32Array(durationSeconds * SAMPLE_RATE);
  let sampleCount = 0;
  const {promise: captureEnd, resolve: endCapture} = Promise.withResolvers<void>();
  const startInput = await selectInput();
  const stopInput = await startInput(buffer => {
    const samples = buffer.subarray(0, clip.length - sampleCount);
    clip.set(samples, sampleCount);
    sampleCount += samples.length;
    onProgress({elapsedSeconds: sampleCount / SAMPLE_RATE, levelDb: computeRmsDb(samples)});
    if (sampleCount === clip.length || signal.aborted) {
      endCapture();
    }
  });
  await captureEnd;
  stopInput();
  signal.throwIfAborted();
  return clip;
}

export function createBrowserRecorder(files: Files): Recorder {
  return {
    async recordClip(options) {
      await files.writeBytes(options.path, encodeWav(await captureSamples(options), SAMPLE_RATE));
    },
  };
}
