import {
  BABY_ID,
  buildMedicineEntry,
  buildSolidsEntry,
  DEFAULT_NOW,
  groupEntriesByMonth,
} from '../../../test/factories';
import {findPreviousDose, listSuggestedNames} from './recentEntries';

test('finds the previous dose of the same medicine, ignoring case', () => {
  const previousDose = buildMedicineEntry({name: 'Paracetamol', startAt: '2027-01-14T08:00'});
  const otherMedicine = buildMedicineEntry({name: 'Vitamin D', startAt: '2027-01-14T09:00'});
  const dose = buildMedicineEntry({name: 'paracetamol ', startAt: '2027-01-14T14:00'});
  const entriesByMonth = groupEntriesByMonth([previousDose, otherMedicine, dose]);

  expect(findPreviousDose(entriesByMonth, BABY_ID, dose)).toBe(previousDose);
});

test('suggests distinct recent foods before the default ones', () => {
  const entriesByMonth = groupEntriesByMonth([
    buildSolidsEntry({food: 'Pear', startAt: '2027-01-12T08:00'}),
    buildSolidsEntry({food: 'oats', startAt: '2027-01-13T08:00'}),
    buildMedicineEntry(),
  ]);
  const defaultNames = ['Oats', 'Carrot', 'Banana', 'Avocado'];

  const names = listSuggestedNames(
    entriesByMonth,
    BABY_ID,
    'solids',
    defaultNames,
    new Date(DEFAULT_NOW),
  );

  expect(names).toEqual(['oats', 'Pear', 'Carrot', 'Banana']);
});
