import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import {QUIET_HOURS, REMINDER_LEAD_MINUTES} from '../../../../domain/sleep/reminderTime';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {
  selectIsReminderActive,
  selectReminderProblem,
} from '../../../../redux/selectors/reminderSelectors';
import {saveReminderSetting} from '../../../../redux/thunks/reminderThunks';
import Button from '../../../UI/Button';
import ListCard from '../../../UI/ListCard';
import Notice from '../../../UI/Notice';
import SwitchRow from '../../../UI/SwitchRow';
import {styles} from './styles';

export default function ReminderCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {permissions, reminders} = useServices();
  const isActive = useAppSelector(selectIsReminderActive);
  const problem = useAppSelector(selectReminderProblem);
  const {formatTime} = useTimeFormat();
  const {runSave} = useSaveTask();

  const formatHour = (hour: number): string => formatTime(new Date().setHours(hour, 0));
  const saveSetting = (isEnabled: boolean): Promise<void> =>
    runSave(() => dispatch(saveReminderSetting(isEnabled)));
  const problemActions = {
    permissionDenied: () => permissions.openSettings(),
    inexactAlarm: () => reminders.openExactAlarmSettings(),
    schedulingFailed: () => saveSetting(true),
  };

  // The notice precedes the switch, so that it appears where the user has just tapped.
  return (
    <>
      {problem && (
        <Notice
          tone="warning"
          icon={problem === 'permissionDenied' ? BellOffIcon : undefined}
          title={t(`sleep.reminder.${problem}.title`)}
          body={t(`sleep.reminder.${problem}.body`)}>
          <View style={styles.actions}>
            <Button
              label={t(`sleep.reminder.${problem}.action`)}
              variant="secondary"
              isCompact
              onPress={problemActions[problem]}
            />
            {problem === 'permissionDenied' && (
              <Button
                label={t('sleep.reminder.turnOff')}
                variant="text"
                onPress={() => saveSetting(false)}
              />
            )}
          </View>
        </Notice>
      )}
      <ListCard>
        <SwitchRow
          icon={BellIcon}
          title={t('sleep.reminder.title')}
          subtitle={t('sleep.reminder.caption', {
            minutes: REMINDER_LEAD_MINUTES,
            start: formatHour(QUIET_HOURS.start),
            end: formatHour(QUIET_HOURS.end),
          })}
          value={isActive}
          onChange={saveSetting}
        />
      </ListCard>
    </>
  );
}
