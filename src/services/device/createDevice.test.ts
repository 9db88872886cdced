import {getCalendars, getLocales} from 'expo-localization';
import {createDevice} from './createDevice';

jest.mock('expo', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn()}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(() => [{uses24hourClock: false, timeZone: 'Europe/London'}]),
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

test.each([
  ['Europe/London', false],
  ['Asia/Tokyo', true],
])('after a launch in London, reports the time zone %s as changed: %s', (timeZone, expected) => {
  const device = createDevice();

  jest.mocked(getCalendars).mockReturnValueOnce([{timeZone}] as never);

  expect(device.hasTimeZoneChanged()).toBe(expected);
});
