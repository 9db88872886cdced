import {WaveFile} from 'wavefile';

/** Encodes mono samples as 16-bit PCM, as the recorder does. Samples beyond ±1 are clipped. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array {
  const integers = Int16Array.from(samples, sample =>
    Math.max(-32768, Math.min(32767, Math.round(sample * 32768))),
  );
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', integers);
  return wav.toBuffer();
}
