import {WaveFile} from 'wavefile';

/** Encodes mono samples as 16-bit PCM, as the recorder does. Samples beyond ±1 are clipped. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const integers = new Int16Array(
    samples.map(sample => Math.max(-32768, Math.min(32767, Math.round(sample * 32768)))),
  );
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', []);
  // fromScratch would pack the samples byte by byte, which is slow.
  Object.assign(wav.data, {samples: new Uint8Array(integers.buffer)});
  return wav.toBuffer();
}
