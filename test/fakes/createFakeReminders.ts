import type {Reminder, Reminders} from '../../src/services/reminders/types';

export type FakeReminders = Reminders & {
  grantsPermission: boolean;
  allowsExactAlarm: boolean;
  failsScheduling: boolean;
  permissionRequestCount: number;
  alarmSettingsOpenCount: number;
  scheduledReminders: Reminder[];
};

export function createFakeReminders(): FakeReminders {
  const fake: FakeReminders = {
    grantsPermission: true,
    allowsExactAlarm: true,
    failsScheduling: false,
    permissionRequestCount: 0,
    alarmSettingsOpenCount: 0,
    scheduledReminders: [],
    isPermissionGranted: async () => fake.grantsPermission,
    async requestPermission() {
      fake.permissionRequestCount += 1;
      return fake.grantsPermission;
    },
    isExactAlarmAllowed: async () => fake.allowsExactAlarm,
    async openExactAlarmSettings() {
      fake.alarmSettingsOpenCount += 1;
    },
    async replaceReminders(reminders) {
      if (fake.failsScheduling) {
        throw new Error('Injected scheduling failure');
      }
      fake.scheduledReminders = reminders;
    },
  };
  return fake;
}
