import {WaveFile} from 'wavefile';
import {InvalidClipError} from './InvalidClipError';
import type {AudioClip} from './types';

const MIN_SAMPLE_RATE = 4000;
const MAX_SAMPLE_RATE = 384000;
export const INT16_FULL_SCALE = 32768;
const IEEE_FLOAT_FORMAT = 3;

/** wavefile declares these chunks as `object`. */
type ParsedWav = WaveFile & {
  fmt: {numChannels: number; sampleRate: number; subformat: number[]};
  data: {samples: Uint8Array};
};

/** Returns a file whose samples are 16-bit integers or 32-bit floats. */
function parseWav(wavBytes: Uint8Array): ParsedWav {
  try {
    const wav = new WaveFile(wavBytes) as ParsedWav;
    // wavefile ignores the subformat of WAVE_FORMAT_EXTENSIBLE, and would read floats as integers.
    if (wav.bitDepth === '32' && wav.fmt.subformat[0] === IEEE_FLOAT_FORMAT) {
      wav.bitDepth = '32f';
    }
    if (wav.bitDepth !== '16' && wav.bitDepth !== '32f') {
      wav.toBitDepth('32f');
    }
    return wav;
  } catch (error) {
    throw new InvalidClipError('corrupt', `Cannot parse ${wavBytes.length} bytes as WAV: ${error}`);
  }
}

/** Decodes a WAV file and averages its channels. Throws `InvalidClipError` for a corrupt file. */
export function decodeWav(wavBytes: Uint8Array): AudioClip {
  const {fmt, data, bitDepth, container} = parseWav(wavBytes);
  const {numChannels: channelCount, sampleRate} = fmt;
  if (container === 'RIFX') {
    throw new InvalidClipError('corrupt', 'Unsupported WAV format: big-endian container RIFX');
  }
  if (channelCount < 1 || sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new InvalidClipError(
      'corrupt',
      `Unsupported WAV format: channelCount ${channelCount}, sampleRate ${sampleRate}`,
    );
  }

  // A typed view of an aligned copy: wavefile's getSamples() unpacks byte by byte, slowly on Hermes.
  const SampleArray = bitDepth === '16' ? Int16Array : Float32Array;
  const sampleCount = Math.floor(
    data.samples.length / SampleArray.BYTES_PER_ELEMENT / channelCount,
  );
  const {buffer} = new Uint8Array(data.samples);
  const interleaved = new SampleArray(buffer, 0, sampleCount * channelCount);
  if (bitDepth === '32f' && !interleaved.every(Number.isFinite)) {
    throw new InvalidClipError('corrupt', 'WAV data contains a NaN or infinite sample');
  }

  const scale = 1 / channelCount / (bitDepth === '16' ? INT16_FULL_SCALE : 1);
  const samples = new Float32Array(sampleCount);
  for (let channel = 0; channel < channelCount; channel++) {
    for (let index = 0; index < sampleCount; index++) {
      samples[index] += interleaved[index * channelCount + channel] * scale;
    }
  }
  return {samples, sampleRate};
}
