import {computeMelSpectrogram} from '../../audio/computeMelSpectrogram';
import {decimateByAveraging} from '../../audio/decimateByAveraging';
import {decodeWav} from '../../audio/decodeWav';
import {InvalidClipError} from '../../audio/InvalidClipError';
import {computeRmsDb} from '../../audio/levels';
import {resampleClip} from '../../audio/resampleClip';
import type {ClipAnalysis} from '../types';
import {ANALYSIS_SAMPLE_RATE, MEL_OPTIONS, MIN_CRY_RATIO} from './constants';
import {detectCryFrames} from './detectCryFrames';
import {findBouts} from './findBouts';
import {measurePitch} from './measurePitch';
import {measureRhythm} from './measureRhythm';

const MIN_DURATION_SECONDS = 1;
const MAX_DURATION_SECONDS = 60;

/**
 * Finds the crying in a WAV recording and measures it.
 * Throws `InvalidClipError` when the file is corrupt, shorter than 1 s or longer than 60 s.
 */
export function analyzeClip(wavBytes: Uint8Array): ClipAnalysis {
  const recording = decodeWav(wavBytes);
  const durationSeconds = recording.samples.length / recording.sampleRate;
  if (durationSeconds < MIN_DURATION_SECONDS || durationSeconds > MAX_DURATION_SECONDS) {
    throw new InvalidClipError(
      durationSeconds < MIN_DURATION_SECONDS ? 'tooShort' : 'tooLong',
      `Expected a duration of ${MIN_DURATION_SECONDS} to ${MAX_DURATION_SECONDS} s, received ${durationSeconds} s`,
    );
  }

  const decimated = decimateByAveraging(recording, 2 * ANALYSIS_SAMPLE_RATE);
  const clip = resampleClip(decimated, ANALYSIS_SAMPLE_RATE);
  const spectrogram = computeMelSpectrogram(clip, MEL_OPTIONS);
  const cryFrames = detectCryFrames(spectrogram);
  const cryRatio = cryFrames.filter(Boolean).length / cryFrames.length;
  const bouts = findBouts(spectrogram, cryFrames);
  return {
    isCryDetected: cryRatio >= MIN_CRY_RATIO,
    features: {
      rmsDb: computeRmsDb(recording.samples),
      cryRatio,
      pitchHz: measurePitch(clip, bouts),
      ...measureRhythm(bouts, durationSeconds),
    },
  };
}
