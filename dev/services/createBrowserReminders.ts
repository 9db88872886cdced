import type {Reminders} from '../../src/services/reminders/types';
import {notificationState} from '../controls/reminderControls';

/** A reminder appears as a browser dialog while the preview is open. */
export function createBrowserReminders(): Reminders {
  let timeoutIds: number[] = [];
  const isPermissionGranted = async (): Promise<boolean> =>
    notificationState.getValue() !== 'denied';
  return {
    isPermissionGranted,
    requestPermission: isPermissionGranted,
    isExactAlarmAllowed: async () => notificationState.getValue() !== 'no exact alarms',
    openExactAlarmSettings: async () => notificationState.setValue('granted'),
    async replaceReminders(reminders) {
      if (notificationState.getValue() === 'scheduling fails') {
        throw new Error('Injected scheduling failure');
      }
      timeoutIds.forEach(timeoutId => window.clearTimeout(timeoutId));
      timeoutIds = reminders.map(({time, title, body}) =>
        // eslint-disable-next-line no-alert -- The dialog stands in for a system notification.
        window.setTimeout(() => window.alert(`${title}\n${body}`), time.getTime() - Date.now()),
      );
    },
  };
}
