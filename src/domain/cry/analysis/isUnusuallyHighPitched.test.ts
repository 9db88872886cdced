import {encodeWav} from '../../../../dev/audio/encodeWav';
import {synthesizeCry} from '../../../../dev/audio/synthesizeCry';
import {analyzeClip} from './analyzeClip';
import {isUnusuallyHighPitched} from './isUnusuallyHighPitched';

test.each([
  [450, false],
  [750, true],
  [900, true],
])('rates a sustained cry at %i Hz as unusually high: %s', (pitchHz, expected) => {
  const {features} = analyzeClip(encodeWav(synthesizeCry({pitchHz}), 16000));

  expect(isUnusuallyHighPitched(features)).toBe(expected);
});

test('does not flag a high cry that is brief', () => {
  expect(isUnusuallyHighPitched({pitchHz: 900, cryRatio: 0.35})).toBe(false);
});
