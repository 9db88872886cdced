import {addMinutes} from 'date-fns/addMinutes';
import {getReminderTime, REMINDER_LEAD_MINUTES} from '../../domain/sleep/reminderTime';
import {i18n} from '../../i18n';
import {getBabyTextOptions} from '../../i18n/formatBaby';
import {formatClockTime} from '../../i18n/formatTime';
import type {Reminder, Reminders} from '../../services/reminders/types';
import {selectEntriesByMonth} from '../selectors/diarySelectors';
import {reminderProblemChanged, type ReminderProblem} from '../slices/remindersSlice';
import type {AppThunk, RootState} from '../types';
import {saveSettings} from './settingsThunks';

function listDueReminders(state: RootState, uses24HourClock: boolean): Reminder[] {
  const entriesByMonth = selectEntriesByMonth(state);
  return state.babies.flatMap(baby => {
    const time = getReminderTime({baby, entriesByMonth, now: new Date()});
    if (!time) {
      return [];
    }
    // The title names the clock time, which stays true when the system delivers it late.
    const title = i18n.t('sleep.notification.title', {
      ...getBabyTextOptions(baby),
      time: formatClockTime(addMinutes(time, REMINDER_LEAD_MINUTES), uses24HourClock),
    });
    return [{babyId: baby.id, time, title, body: i18n.t('sleep.notification.body')}];
  });
}

async function getPermissionProblem(reminders: Reminders): Promise<ReminderProblem | null> {
  if (!(await reminders.isPermissionGranted())) {
    return 'permissionDenied';
  }
  return (await reminders.isExactAlarmAllowed()) ? null : 'inexactAlarm';
}

/** Makes the system's reminders match the state. A failure is stored as a problem. */
export function syncReminders(): AppThunk {
  return async (dispatch, getState, {device, reminders}) => {
    try {
      const problem = await getPermissionProblem(reminders);
      const state = getState();
      const isActive = state.settings.napReminder && problem !== 'permissionDenied';
      await reminders.replaceReminders(
        isActive ? listDueReminders(state, device.getRegionSettings().uses24HourClock) : [],
      );
      dispatch(reminderProblemChanged(problem));
    } catch {
      dispatch(reminderProblemChanged('schedulingFailed'));
    }
  };
}

/** Turning the reminder on asks for the notification permission. */
export function saveReminderSetting(isEnabled: boolean): AppThunk {
  return async (dispatch, _getState, {reminders}) => {
    if (isEnabled) {
      const isGranted = await reminders.requestPermission();
      dispatch(reminderProblemChanged(isGranted ? null : 'permissionDenied'));
    }
    await dispatch(saveSettings({napReminder: isEnabled}));
  };
}
