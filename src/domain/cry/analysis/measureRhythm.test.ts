import {measureRhythm} from './measureRhythm';

/** Bouts of 20 frames (0.4 s). */
function buildBouts(startFrames: number[]) {
  return startFrames.map(startFrame => ({startFrame, endFrame: startFrame + 20}));
}

test('counts only the pauses between bouts', () => {
  expect(measureRhythm(buildBouts([50, 100, 150]), 5).pauseRateHz).toBe(0.4);
});

test('averages the pause lengths', () => {
  expect(measureRhythm(buildBouts([50, 80, 130]), 5).meanPauseSeconds).toBeCloseTo(0.4);
});

test.each([
  ['even', [10, 60, 110, 160], 1],
  ['uneven', [10, 35, 85, 160], 0.5],
  ['very uneven', [5, 30, 55, 225], 0],
])('rates %s onsets %j with a regularity of %f', (_, startFrames, expected) => {
  expect(measureRhythm(buildBouts(startFrames), 5).boutRegularity).toBeCloseTo(expected);
});

test('ignores the onset of a bout that began before the recording', () => {
  expect(measureRhythm(buildBouts([0, 30, 100, 170]), 5).boutRegularity).toBe(1);
});

test('has no regularity with two onsets', () => {
  expect(measureRhythm(buildBouts([10, 60]), 5).boutRegularity).toBeNull();
});
