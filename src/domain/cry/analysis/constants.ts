import type {MelOptions} from '../../audio/computeMelSpectrogram';

/** A clip holds a cry when at least this fraction of its frames do. */
export const MIN_CRY_RATIO = 0.3;

// The network was trained on these values: see tools/cry-training/cry_training/features.py.
export const ANALYSIS_SAMPLE_RATE = 8000;
export const MEL_OPTIONS: MelOptions = {
  frameLength: 256,
  hopLength: 160,
  bandCount: 64,
  minFrequencyHz: 100,
  maxFrequencyHz: 3700,
};

/** Spectrogram frames per second. */
export const FRAME_RATE = ANALYSIS_SAMPLE_RATE / MEL_OPTIONS.hopLength;
