import {screen} from '@testing-library/react-native';
import {buildBaby, buildWeightEntry} from '../factories';
import {pressControl, renderApp, type RenderOptions} from '../renderApp';

// 3.544 kg is WHO's 3rd percentile for girls on day 42.
const entries = [
  buildWeightEntry({startAt: '2026-11-02T10:00', kg: 2.9}),
  buildWeightEntry({startAt: '2026-12-14T10:00', kg: 3.544}),
];

async function openGrowth(options: RenderOptions) {
  await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl(/^Growth/);
}

test('shows the percentile of the latest weight', async () => {
  await openGrowth({entries});

  expect(screen.getByText('3rd')).toBeOnTheScreen();
});

test('shows the trend without a percentile when the sex is unset', async () => {
  await openGrowth({entries, state: {babies: [buildBaby({sex: null})]}});

  expect(screen.getByText('+644 g')).toBeOnTheScreen();
  expect(screen.queryByText('Percentile')).toBeNull();
});

test('has an empty state without weights', async () => {
  await openGrowth({});

  expect(screen.getByText('No weights yet')).toBeOnTheScreen();
});
