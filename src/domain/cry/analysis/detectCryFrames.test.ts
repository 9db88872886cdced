import {readCryFixture} from '../../../../test/readCryFixture';
import {computeMelSpectrogram} from '../../audio/computeMelSpectrogram';
import {decodeWav} from '../../audio/decodeWav';
import {resampleClip} from '../../audio/resampleClip';
import {ANALYSIS_SAMPLE_RATE, MEL_OPTIONS} from './constants';
import {computeCryLogits} from './detectCryFrames';

test('computes the same logits from a WAV file as the trainer', () => {
  const expectedLogits: number[] = JSON.parse(readCryFixture('infant-cry-logits.json').toString());
  const clip = resampleClip(decodeWav(readCryFixture('infant-cry.wav')), ANALYSIS_SAMPLE_RATE);

  const logits = computeCryLogits(computeMelSpectrogram(clip, MEL_OPTIONS));

  expect(logits).toEqual(expectedLogits.map(logit => expect.closeTo(logit, 2)));
});
