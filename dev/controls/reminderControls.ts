import {type Control, createControl} from './createControl';

export const notificationState = createControl('notificationState', 'Notifications', [
  'granted',
  'denied',
  'no exact alarms',
  'scheduling fails',
]);

export const reminderControls: Control[] = [notificationState];
