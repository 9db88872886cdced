import {buildBaby} from '../../../test/factories';
import {createBabyDetailsSchema, suggestTwinDetails} from './babyDetails';

const schema = createBabyDetailsSchema('2027-01-14');
const form = {name: 'Mila', birthDate: '2026-11-02', sex: null, isBornEarly: false, dueDate: null};

test.each([
  [{birthDate: null}, 'birthDate', 'birthDateMissing'],
  [{birthDate: '2027-01-15'}, 'birthDate', 'birthDateInFuture'],
  [{isBornEarly: true}, 'dueDate', 'dueDateMissing'],
  [{isBornEarly: true, dueDate: '2026-11-02'}, 'dueDate', 'dueDateNotAfterBirth'],
  [{isBornEarly: true, dueDate: '2027-11-26'}, 'dueDate', 'dueDateTooLate'],
])('rejects %j on the field %s', (changes, field, message) => {
  expect(schema.safeParse({...form, ...changes}).error?.issues).toMatchObject([
    {path: [field], message},
  ]);
});

test('accepts a baby born today', () => {
  expect(schema.parse({...form, birthDate: '2027-01-14'}).birthDate).toBe('2027-01-14');
});

test('stores a blank name as null', () => {
  expect(schema.parse({...form, name: '  '}).name).toBeNull();
});

test('drops the due date when Born early is off', () => {
  expect(schema.parse({...form, dueDate: '2026-11-26'}).dueDate).toBeNull();
});

test("suggests an infant's birth date and due date for a new baby", () => {
  const dates = {birthDate: '2026-11-02', dueDate: '2026-12-01'};

  expect(suggestTwinDetails([buildBaby(dates)], '2027-01-14')).toEqual({
    ...dates,
    name: null,
    sex: null,
  });
});

test("does not suggest a toddler's dates", () => {
  expect(suggestTwinDetails([buildBaby({birthDate: '2025-11-02'})], '2027-01-14')).toBeNull();
});
