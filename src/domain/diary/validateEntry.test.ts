import {
  buildDiaperEntry,
  buildFeedEntry,
  buildMedicineEntry,
  buildPumpingEntry,
  buildSleepEntry,
  buildSolidsEntry,
  buildTemperatureEntry,
  buildWeightEntry,
  DEFAULT_NOW,
} from '../../../test/factories';
import {convertFahrenheitToCelsius} from '../units/conversion';
import {validateEntry} from './validateEntry';

const now = new Date(DEFAULT_NOW);

test.each([
  [
    'a sleep of exactly 14 h',
    buildSleepEntry({startAt: '2027-01-14T00:00', endAt: '2027-01-14T14:00'}),
  ],
  ['a running sleep', buildSleepEntry()],
  ['an entry at the current time', buildDiaperEntry({startAt: DEFAULT_NOW})],
  ['a feed without an amount', buildFeedEntry({amountMl: null})],
  ['0 ml', buildFeedEntry({amountMl: 0})],
  ['500 ml', buildFeedEntry({amountMl: 500})],
  ['93.2 °F', buildTemperatureEntry({celsius: convertFahrenheitToCelsius(93.2)})],
  ['109.4 °F', buildTemperatureEntry({celsius: convertFahrenheitToCelsius(109.4)})],
  ['1 kg', buildWeightEntry({kg: 1})],
  ['20 kg', buildWeightEntry({kg: 20})],
])('accepts %s', (_description, entry) => {
  expect(validateEntry(entry, now)).toEqual([]);
});

test.each([
  ['startInFuture', buildDiaperEntry({startAt: '2027-01-14T14:21'})],
  ['endInFuture', buildSleepEntry({endAt: '2027-01-14T14:21'})],
  ['endNotAfterStart', buildSleepEntry({startAt: '2027-01-14T10:00', endAt: '2027-01-14T10:00'})],
  ['sleepTooLong', buildSleepEntry({startAt: '2027-01-14T00:00', endAt: '2027-01-14T14:01'})],
  ['amountMlOutOfRange', buildFeedEntry({amountMl: 501})],
  ['amountMlOutOfRange', buildPumpingEntry({amountMl: NaN})],
  ['amountGOutOfRange', buildSolidsEntry({amountG: 1001})],
  ['celsiusOutOfRange', buildTemperatureEntry({celsius: 33.9})],
  ['celsiusOutOfRange', buildTemperatureEntry({celsius: 43.1})],
  ['kgOutOfRange', buildWeightEntry({kg: 0.99})],
  ['foodMissing', buildSolidsEntry({food: ' '})],
  ['nameMissing', buildMedicineEntry({name: ''})],
  ['noteTooLong', buildDiaperEntry({note: 'a'.repeat(2001)})],
])('reports %s (case %#)', (expectedError, entry) => {
  expect(validateEntry(entry, now)).toEqual([expectedError]);
});
