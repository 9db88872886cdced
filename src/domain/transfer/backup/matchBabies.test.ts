import {buildBaby} from '../../../../test/factories';
import {matchBabies} from './matchBabies';

const mila = buildBaby({id: 'backup-mila', name: 'Mila'});
const theo = buildBaby({id: 'backup-theo', name: 'Theo'});

test.each([
  ['the same name and birth date', {name: 'mila'}, [{isSameBaby: true}]],
  ['no name and the same birth date', {name: null}, [{isSameBaby: true}]],
  ['another name and the same birth date', {name: 'Theo'}, [{isSameBaby: false}]],
  ['the same name and another birth date', {birthDate: '2026-11-03'}, [{isSameBaby: false}]],
  ['another name and birth date', {name: 'Theo', birthDate: '2024-05-01'}, []],
  ['the same id', {id: mila.id}, []],
])('matches a local profile with %s', (_case, details, expected) => {
  expect(matchBabies([mila], [buildBaby({id: 'local', ...details})])).toMatchObject(expected);
});

test('pairs the onboarded twin with the twin of the same name', () => {
  const localBaby = buildBaby({id: 'local', name: 'Theo'});

  expect(matchBabies([mila, theo], [localBaby])).toEqual([
    {backupBaby: theo, localBaby, isSameBaby: true},
  ]);
});

test('does not assume which twin an unnamed profile is', () => {
  const localBaby = buildBaby({id: 'local', name: null});

  expect(matchBabies([mila, theo], [localBaby])).toMatchObject([{isSameBaby: false}]);
});
