import {useTranslation} from 'react-i18next';
import {usePickDate} from '../../context/DatePickerContext';
import {hasSleepAfter} from '../../domain/sleep/sleepStatus';
import {resolvePastClockTime} from '../../domain/time/resolveClockTime';
import {selectEntriesByMonth} from '../../redux/selectors/diarySelectors';
import {saveWakeTime} from '../../redux/thunks/sleepThunks';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useDiaryTask} from '../diary/useDiaryTask';
import {useShowToast} from '../useShowToast';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useTimeFormat} from '../useTimeFormat';

export type WakeTimeLog = {
  isSaving: boolean;
  logWakeTime: (wakeTime: Date) => Promise<void>;
  /** Opens the time picker and logs its answer. */
  pickWakeTime: () => Promise<void>;
};

/** Logs when the active baby last woke. No function rejects. */
export function useWakeTimeLog(onSaved?: () => void): WakeTimeLog {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const baby = useActiveBaby();
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const {formatTime} = useTimeFormat();
  const pickDate = usePickDate();
  const showToast = useShowToast();
  const {isSaving, runSave} = useDiaryTask();

  async function logWakeTime(wakeTime: Date): Promise<void> {
    const time = formatTime(wakeTime);
    if (hasSleepAfter({baby, entriesByMonth, now: new Date()}, wakeTime)) {
      showToast({message: t('sleep.wakeTime.conflict', {time}), tone: 'danger'});
      return;
    }
    await runSave(async () => {
      await dispatch(saveWakeTime(baby.id, wakeTime));
      showToast({message: t('sleep.wakeTime.saved', {time})});
      onSaved?.();
    });
  }

  async function pickWakeTime(): Promise<void> {
    const title = t('sleep.wakeTime.label');
    const pickedTime = await pickDate({title, mode: 'time', value: new Date()});
    if (pickedTime) {
      await logWakeTime(resolvePastClockTime(pickedTime, new Date()));
    }
  }

  return {isSaving, logWakeTime, pickWakeTime};
}
