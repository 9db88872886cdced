import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import type {BreastSide, DiaperKind} from '../../domain/diary/types';
import {dateSelected} from '../../redux/slices/diarySlice';
import {
  logBottle,
  logDiaper,
  startSleep,
  stopSleep,
  type UndoableThunk,
} from '../../redux/thunks/diaryThunks';
import {startFeedTimer, stopFeedTimer} from '../../redux/thunks/feedTimerThunks';
import {stopInterruptedSleep} from '../../redux/thunks/sleepThunks';
import {type Change, saveChange} from '../../redux/thunks/storageThunks';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useDiaryTask} from './useDiaryTask';
import {useSaveTask} from '../useSaveTask';
import {useShowToast} from '../useShowToast';
import {useAppDispatch} from '../useStore';
import {useUnitFormat} from '../useUnitFormat';

/** Times default to the current time. No function rejects. */
export type QuickLog = {
  isSaving: boolean;
  startSleep: (startTime?: Date) => Promise<void>;
  stopSleep: () => Promise<void>;
  startFeedTimer: (side?: BreastSide, startTime?: Date) => Promise<void>;
  stopFeedTimer: () => Promise<void>;
  logBottle: (amountMl: number, time?: Date) => Promise<void>;
  logDiaper: (kind: DiaperKind, time?: Date) => Promise<void>;
};

/**
 * One-tap actions for the active baby. A success shows a toast with Undo and calls `onLogged`. A
 * failure shows an error toast, and a timer that needs an end time opens its editor. With `wakeTime`,
 * a feed or diaper also ends the sleep that was running then.
 */
export function useQuickLog(onLogged?: () => void, wakeTime?: Date): QuickLog {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const babyId = useActiveBaby().id;
  const {formatVolume} = useUnitFormat();
  const showToast = useShowToast();
  const {isSaving, runSave} = useDiaryTask();
  const {runSave: runUndo} = useSaveTask();

  function confirmChange(message: string, inverse: Change): void {
    const undo = (): Promise<void> => runUndo(() => dispatch(saveChange(inverse)));
    dispatch(dateSelected(null));
    device.playHaptic();
    showToast({message, action: {label: t('common.undo'), onPress: undo}, isRaised: true});
  }

  function runAction(thunk: UndoableThunk, message: string, sleepEndTime?: Date): Promise<void> {
    return runSave(async () => {
      const inverse = await dispatch(thunk);
      const sleepInverse =
        sleepEndTime && (await dispatch(stopInterruptedSleep(babyId, sleepEndTime)));
      if (sleepInverse) {
        confirmChange(t('diary.toasts.withSleepStopped', {message}), {...inverse, ...sleepInverse});
      } else if (inverse) {
        confirmChange(message, inverse);
      }
      onLogged?.();
    });
  }

  return {
    isSaving,
    startSleep: startTime =>
      runAction(startSleep(babyId, startTime), t('diary.toasts.sleepStarted')),
    stopSleep: () => runAction(stopSleep(babyId), t('diary.toasts.sleepStopped')),
    startFeedTimer: (side, startTime) =>
      runAction(startFeedTimer(babyId, side, startTime), t('diary.toasts.feedStarted'), wakeTime),
    stopFeedTimer: () => runAction(stopFeedTimer(babyId), t('diary.toasts.feedStopped')),
    logBottle: (amountMl, time) =>
      runAction(
        logBottle(babyId, amountMl, time),
        t('diary.toasts.bottleLogged', {amount: formatVolume(amountMl)}),
        wakeTime,
      ),
    logDiaper: (kind, time) =>
      runAction(
        logDiaper(babyId, kind, time),
        t('diary.toasts.diaperLogged', {kind: t(`diary.diaperKinds.${kind}`)}),
        wakeTime,
      ),
  };
}
