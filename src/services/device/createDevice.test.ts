import {getLocales} from 'expo-localization';
import {createDevice} from './createDevice';

jest.mock('expo-haptics', () => ({}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn()}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{uses24hourClock: false}],
}));

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %s to %s units', (measurementSystem, units) => {
  jest.mocked(getLocales).mockReturnValue([{measurementSystem, decimalSeparator: ','}] as never);

  expect(createDevice().getRegionSettings()).toEqual({
    units,
    uses24HourClock: false,
    decimalSeparator: ',',
  });
});
