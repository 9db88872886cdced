import {AlarmType, AndroidNotificationSetting, AuthorizationStatus} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {createReminders} from './createReminders';

// Notifee's own JavaScript, with its validators, runs over a mock of its Android module.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(async () => []),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(async () => []),
    isChannelBlocked: jest.fn(async () => false),
    requestPermission: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const reminders = createReminders();
const reminder = {
  babyId: 'mila',
  time: new Date('2027-01-14T14:40Z'),
  title: 'Nap soon',
  body: 'Wind down',
};

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  const settings = {authorizationStatus, android: {alarm}};
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

function getCreatedTrigger() {
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

function listCancelledIds() {
  return nativeModule.cancelAllNotificationsWithIds.mock.calls.flatMap(([ids]: [string[]]) => ids);
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-14T14:20Z')});
  jest.clearAllMocks();
  setSettings(AuthorizationStatus.AUTHORIZED);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('maps the status %s to %s', async (status, expectedResult) => {
  setSettings(AuthorizationStatus[status]);

  expect(await reminders.requestPermission()).toBe(expectedResult);
});

test('treats a blocked channel as a denied permission', async () => {
  nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await reminders.isPermissionGranted()).toBe(false);
});

test('schedules a notification that opens the app, on the channel that it creates', async () => {
  await reminders.replaceReminders([reminder]);

  const [channel] = nativeModule.createChannel.mock.lastCall;
  expect(getCreatedTrigger()).toMatchObject({
    notification: {
      title: 'Nap soon',
      android: {channelId: channel.id, pressAction: {id: 'default'}},
    },
    trigger: {timestamp: Date.parse('2027-01-14T14:40Z')},
  });
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
] as const)('with exact alarms %s, uses %s', async (setting, expectedType) => {
  setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[setting]);

  await reminders.replaceReminders([reminder]);

  expect(getCreatedTrigger().trigger.alarmManager.type).toBe(AlarmType[expectedType]);
});

test('escapes markup in the title', async () => {
  await reminders.replaceReminders([{...reminder, title: 'Mila <b> & Co'}]);

  expect(getCreatedTrigger().notification.title).toBe('Mila &lt;b> &amp; Co');
});

test('skips a reminder whose time has passed', async () => {
  await reminders.replaceReminders([{...reminder, time: new Date()}]);

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancels only the pending reminders that it does not overwrite', async () => {
  nativeModule.getTriggerNotificationIds.mockResolvedValueOnce([
    'nap-reminder-mila',
    'nap-reminder-theo',
  ]);

  await reminders.replaceReminders([reminder]);

  expect(listCancelledIds()).toEqual(['nap-reminder-theo']);
});

test("removes a shown reminder and keeps the sound player's notification", async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValueOnce([
    {id: '1001'},
    {id: 'nap-reminder-mila'},
  ]);

  await reminders.replaceReminders([]);

  expect(listCancelledIds()).toEqual(['nap-reminder-mila']);
});
