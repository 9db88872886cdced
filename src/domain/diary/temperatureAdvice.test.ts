import {addDays} from 'date-fns/addDays';
import {getTemperatureAdvice} from './temperatureAdvice';

const birthTime = new Date('2026-01-01T12:00');

test.each([
  [10, 35.9, 'low'],
  [10, 36, null],
  [10, 37.9, null],
  [91, 38, 'feverUnderThreeMonths'],
  [92, 38, 'feverUpToSixMonths'],
  [213, 38.9, 'feverUpToSixMonths'],
  [213, 39, 'highFeverUpToSixMonths'],
  [214, 39.9, 'fever'],
  [214, 40, 'veryHighFever'],
])('at %i days, %d °C gives %s', (ageDays, celsius, expectedAdvice) => {
  const baby = {birthDate: '2026-01-01', dueDate: null};

  expect(getTemperatureAdvice(celsius, baby, addDays(birthTime, ageDays))).toBe(expectedAdvice);
});

test('uses the corrected age of a preterm baby', () => {
  const baby = {birthDate: '2026-01-01', dueDate: '2026-03-01'};

  expect(getTemperatureAdvice(38, baby, addDays(birthTime, 120))).toBe('feverUnderThreeMonths');
});
