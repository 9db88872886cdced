import {screen} from '@testing-library/react-native';
import type {Entry} from '../../src/domain/diary/types';
import {
  buildDiaperEntry,
  buildFeedEntry,
  buildMedicineEntry,
  buildTemperatureEntry,
  buildWeightEntry,
} from '../factories';
import {pressControl, renderApp, restartApp} from '../renderApp';

async function navigateToSummary() {
  await pressControl('More', 'tab');
  await pressControl("Doctor's summary");
}

async function openSummary(entries: Entry[]) {
  const {services} = await renderApp({entries});
  await navigateToSummary();
  return services;
}

test('shares the last 7 days as text', async () => {
  const services = await openSummary([
    buildWeightEntry({startAt: '2026-12-14T10:00', kg: 3.544}),
    buildFeedEntry({startAt: '2027-01-12T08:00', amountMl: 120}),
    buildFeedEntry({startAt: '2027-01-12T12:00', amountMl: 100}),
    buildFeedEntry({startAt: '2027-01-14T08:00', amountMl: 90}),
    buildDiaperEntry({startAt: '2027-01-13T09:00', kind: 'wet'}),
    buildTemperatureEntry({startAt: '2027-01-13T18:30', celsius: 38.2}),
    buildMedicineEntry({startAt: '2027-01-13T09:15', name: 'Vitamin D', amount: '1 drop'}),
  ]);

  await pressControl('Share as text');

  expect(services.sharing.sharedTexts[0]).toContain(`Mila, 10 weeks
Born 2 November 2026
8 January 2027 to 14 January 2027

Feeds, diapers and sleep
Feeds: 2 a day · 3 in all
Measured volume: 220 ml a day · 310 ml in all
Wet diapers: 1 a day · 1 in all
Dirty diapers: 0 a day · 0 in all
Sleep: Not logged

Weight
14 Dec 2026: 3.54 kg · 3rd percentile

Temperatures
13 Jan, 18:30: 38.2 °C

Medicines
13 Jan, 09:15: Vitamin D, 1 drop`);
});

test('includes older entries in a longer period', async () => {
  await openSummary([buildTemperatureEntry({startAt: '2027-01-02T10:00', celsius: 37.6})]);

  await pressControl('14 days', 'radio');

  expect(screen.getByText('37.6 °C')).toBeOnTheScreen();
});

test('warns that an unreadable month is missing', async () => {
  const {services} = await renderApp();
  services.storage.values.set('entries/2027-01', '[{');
  await restartApp(services);

  await navigateToSummary();

  expect(screen.getByText("We couldn't read January 2027")).toBeOnTheScreen();
});

test('names an unreadable month in the shared text', async () => {
  const {services} = await renderApp({entries: [buildFeedEntry()]});
  services.storage.values.set('entries/2026-12', '[{');
  await restartApp(services);
  await pressControl('More', 'tab');
  await pressControl("Doctor's summary");

  await pressControl('Share as text');

  expect(services.sharing.sharedTexts[0]).toContain("Entries from December 2026 couldn't be read");
});
