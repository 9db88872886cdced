import {computeErrorRates} from './errorRates';

test('weighs missed cries and false positives equally, whatever their counts', () => {
  const cries = [true, false].map(isCryDetected => ({category: 'infant_cry', isCryDetected}));
  const cats = [true, false, false, false].map(isCryDetected => ({category: 'cat', isCryDetected}));

  expect(computeErrorRates([...cries, ...cats])).toMatchObject({
    recall: 50,
    falsePositiveRate: 25,
    balancedError: 37.5,
  });
});
