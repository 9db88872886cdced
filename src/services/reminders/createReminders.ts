import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {i18n} from '../../i18n';
import type {Reminder, Reminders} from './types';

const CHANNEL_ID = 'nap-reminders';
const NOTIFICATION_ID_PREFIX = 'nap-reminder-';

/** On Android, the user can also block the channel while the app stays authorized. */
async function canNotify({authorizationStatus}: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function isExactAlarmAllowed(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function getNotificationId(reminder: Reminder): string {
  return NOTIFICATION_ID_PREFIX + reminder.babyId;
}

/** Notifee parses text as HTML on Android, and the title holds a name that the user typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('sleep.notification.channel'),
    sound: 'default',
  });
  // Android silently drops an exact alarm that lacks its permission.
  const alarmType = (await isExactAlarmAllowed())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const timestamp = reminder.time.getTime();
  // createTriggerNotification throws for a timestamp that passed during the calls above.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id: getNotificationId(reminder),
      title: escapeText(reminder.title),
      body: escapeText(reminder.body),
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type: alarmType}},
  );
}

/** Android also lists the sound player's notification as displayed, hence the prefix. */
async function listReminderIds(): Promise<string[]> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayedIds = (await notifee.getDisplayedNotifications()).map(({id}) => id ?? '');
  return [...pendingIds, ...displayedIds].filter(id => id.startsWith(NOTIFICATION_ID_PREFIX));
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // A retained id is overwritten in place, because a cancel followed by a create can race.
  const retainedIds = reminders.map(getNotificationId);
  const obsoleteIds = (await listReminderIds()).filter(id => !retainedIds.includes(id));
  await Promise.all(obsoleteIds.map(id => notifee.cancelNotification(id)));
  await Promise.all(reminders.map(scheduleReminder));
}

export function createReminders(): Reminders {
  // Notifee warns about every event that arrives in the background without a handler.
  notifee.onBackgroundEvent(async () => {});
  return {
    isPermissionGranted: async () => canNotify(await notifee.getNotificationSettings()),
    requestPermission: async () => canNotify(await notifee.requestPermission({badge: false})),
    isExactAlarmAllowed,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    replaceReminders,
  };
}
