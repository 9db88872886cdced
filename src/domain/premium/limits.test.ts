import {countRemainingCryChecks, type GatedFeature, requiresPremium} from './limits';

const today = '2027-01-14';

test.each([
  [null, 0, 3],
  [today, 2, 1],
  [today, 7, 0],
  ['2027-01-13', 3, 3],
])('usage on %s of %i checks leaves %i today', (date, checkCount, expectedCount) => {
  expect(countRemainingCryChecks({date, checkCount}, today)).toBe(expectedCount);
});

test.each<[string, GatedFeature]>([
  ['the third cry check', {type: 'cryCheck', usage: {date: today, checkCount: 2}, today}],
  ['the fourth milestone', {type: 'milestone', stageIndex: 4}],
  ['an unflagged sound', {type: 'sound', premium: false}],
])('%s is free', (_name, feature) => {
  expect(requiresPremium(feature)).toBe(false);
});

test.each<[string, GatedFeature]>([
  ['the fourth cry check', {type: 'cryCheck', usage: {date: today, checkCount: 3}, today}],
  ['the fifth milestone', {type: 'milestone', stageIndex: 5}],
  ['a flagged article', {type: 'article', premium: true}],
  ['the assistant', {type: 'assistant'}],
])('%s requires Premium', (_name, feature) => {
  expect(requiresPremium(feature)).toBe(true);
});
