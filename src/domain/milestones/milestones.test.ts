import {countCollapsedMilestones, findNextMilestones, MILESTONES} from './milestones';

const NOW = new Date('2027-01-14T14:20');
const TEN_WEEK_OLD = {birthDate: '2026-11-02', dueDate: null};

function buildLeadingAchievements(count: number) {
  const achievement = {achievedOn: '2027-01-01', photoUri: null, note: null};
  return Object.fromEntries(MILESTONES.slice(0, count).map(({id}) => [id, achievement]));
}

test('numbers 16 stages in order', () => {
  expect(MILESTONES.map(({stageIndex}) => stageIndex)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16,
  ]);
});

test('uses the ages of the CDC checklists', () => {
  expect(MILESTONES.map(({expectedMonth}) => expectedMonth)).toEqual([
    2, 2, 4, 4, 4, 6, 6, 6, 9, 9, 9, 9, 12, 12, 12, 12,
  ]);
});

describe('findNextMilestones', () => {
  test.each([
    ['a newborn', '2027-01-14', null, 'smiles-back'],
    ['a baby one day short of 2 months', '2026-11-15', null, 'smiles-back'],
    ['a baby of exactly 2 months', '2026-11-14', null, 'coos'],
    ['a 7-month-old', '2026-06-10', null, 'sits-unsupported'],
    ['a 7-month-old born 8 weeks early', '2026-06-10', '2026-08-05', 'laughs'],
    ['a baby before the due date', '2026-12-20', '2027-03-01', 'smiles-back'],
  ])('follows the corrected age of %s', (_name, birthDate, dueDate, expectedId) => {
    const result = findNextMilestones({}, {birthDate, dueDate}, NOW);

    expect(result).toMatchObject({next: {id: expectedId}, isUpcoming: true});
  });

  test('skips achieved stages', () => {
    const result = findNextMilestones(buildLeadingAchievements(3), TEN_WEEK_OLD, NOW);

    expect(result).toMatchObject({
      next: {id: 'holds-head-steady'},
      following: [{id: 'holds-toy'}, {id: 'laughs'}],
    });
  });

  test('returns the earliest unmarked stage after the first year', () => {
    const result = findNextMilestones(
      buildLeadingAchievements(2),
      {birthDate: '2025-12-01', dueDate: null},
      NOW,
    );

    expect(result).toMatchObject({next: {id: 'coos'}, isUpcoming: false});
  });

  test('returns null when every stage is achieved', () => {
    expect(findNextMilestones(buildLeadingAchievements(16), TEN_WEEK_OLD, NOW)).toBeNull();
  });
});

test.each([
  [0, 0],
  [2, 0],
  [3, 2],
  [15, 14],
  [16, 0],
])('with %i leading achievements the list collapses %i', (achievedCount, expectedCount) => {
  expect(countCollapsedMilestones(buildLeadingAchievements(achievedCount))).toBe(expectedCount);
});
