import {synthesizeTone} from '../../../dev/audio/synthesizeTone';
import {computeRmsDb} from '../../../src/domain/audio/levels';
import {applyBandPass, mixAtSnr} from './audioEffects';

function measureBandPassGainDb(frequencyHz: number) {
  const tone = synthesizeTone({frequencyHz, sampleRate: 16000});
  return computeRmsDb(applyBandPass(tone, 300, 3400)) - computeRmsDb(tone);
}

test('mixes a background at the requested signal-to-noise ratio', () => {
  const [signal, background] = mixAtSnr(Float32Array.of(0.01, 0), Float32Array.of(0, 0.9), 20);

  expect(signal / background).toBeCloseTo(10);
});

test('keeps a tone inside the pass band', () => {
  expect(measureBandPassGainDb(1000)).toBeCloseTo(0, 0);
});

test.each([100, 6000])('removes a %i Hz tone outside the pass band', frequencyHz => {
  expect(measureBandPassGainDb(frequencyHz)).toBeLessThan(-30);
});
