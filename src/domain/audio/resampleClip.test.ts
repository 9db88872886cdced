import {synthesizeTone} from '../../../dev/audio/synthesizeTone';
import {computeRmsDb} from './levels';
import {resampleClip} from './resampleClip';

test.each([4000, 8000, 11025, 16000, 44100, 48000])(
  'keeps a tone resampled from %i Hz',
  sampleRate => {
    const tone = synthesizeTone({frequencyHz: 440, sampleRate});
    const expected = synthesizeTone({frequencyHz: 440, sampleRate: 8000});

    const {samples} = resampleClip({samples: tone, sampleRate}, 8000);

    const difference = expected.map((sample, index) => sample - samples[index]);
    expect(computeRmsDb(difference)).toBeLessThan(-50);
  },
);

test.each([16000, 48000])(
  'removes a tone above the new Nyquist frequency from %i Hz',
  sampleRate => {
    const tone = synthesizeTone({frequencyHz: 6000, sampleRate});

    const {samples} = resampleClip({samples: tone, sampleRate}, 8000);

    expect(computeRmsDb(samples)).toBeLessThan(-50);
  },
);
