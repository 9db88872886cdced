import {createAchievementSchema} from './achievementForm';

const schema = createAchievementSchema('2026-11-02', '2027-01-14');

test.each([
  ['2026-11-01', 'dateBeforeBirth'],
  ['2026-11-02', undefined],
  ['2027-01-14', undefined],
  ['2027-01-15', 'dateInFuture'],
])('the date %s has the error %s', (achievedOn, expectedError) => {
  const {error} = schema.safeParse({achievedOn, photoUri: null, note: ''});

  expect(error?.issues[0].message).toBe(expectedError);
});

test('stores a blank note as null', () => {
  const {note} = schema.parse({achievedOn: '2027-01-14', photoUri: null, note: ' \n '});

  expect(note).toBeNull();
});
