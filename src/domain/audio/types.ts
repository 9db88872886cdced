/** Mono audio with samples from -1 to 1. */
export type AudioClip = {samples: Float32Array; sampleRate: number};

/** Power per frame and band, stored frame by frame. */
export type Spectrogram = {power: Float32Array; frameCount: number; bandCount: number};
