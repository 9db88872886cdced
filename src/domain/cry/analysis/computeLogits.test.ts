import {readCryFixture} from '../../../../test/readCryFixture';
import {computeMelSpectrogram} from '../../audio/computeMelSpectrogram';
import {decodeWav} from '../../audio/decodeWav';
import {resampleClip} from '../../audio/resampleClip';
import {computeLogits} from './computeLogits';
import {ANALYSIS_SAMPLE_RATE, MEL_OPTIONS} from './constants';

test.each(['labelLogits', 'frameLogits'] as const)(
  'computes the same %s from a WAV file as the trainer',
  name => {
    const expected: number[] = JSON.parse(readCryFixture('infant-cry-logits.json').toString())[
      name
    ];
    const clip = resampleClip(decodeWav(readCryFixture('infant-cry.wav')), ANALYSIS_SAMPLE_RATE);

    const logits = computeLogits(computeMelSpectrogram(clip, MEL_OPTIONS))[name];

    expect(logits).toEqual(expected.map(logit => expect.closeTo(logit, 2)));
  },
);
