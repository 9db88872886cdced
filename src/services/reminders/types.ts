export type Reminder = {babyId: string; time: Date; title: string; body: string};

export interface Reminders {
  isPermissionGranted(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** False on Android without the exact alarm permission: a reminder may then fire late. */
  isExactAlarmAllowed(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Schedules `reminders`, at most one per baby, and removes every other pending or shown one. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
