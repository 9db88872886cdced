import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {MAX_BACKUP_MEGABYTES} from '../../domain/transfer/backup/backupFormat';
import {TransferError} from '../../domain/transfer/errors';
import {selectUnreadableMonths} from '../../redux/selectors/diarySelectors';
import {recordBackup, shareBackup} from '../../redux/thunks/backupThunks';
import {useSaveTask} from '../useSaveTask';
import {type ToastContent, useShowToast} from '../useShowToast';
import {useAppDispatch, useAppSelector} from '../useStore';

export type BackupTask = {
  isBackingUp: boolean;
  /** Opens the share sheet with a backup file. It never rejects: the outcome shows as a toast. */
  saveBackup: () => Promise<void>;
};

export function useBackup(): BackupTask {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {sharing} = useServices();
  const showToast = useShowToast();
  const unreadableMonthCount = useAppSelector(selectUnreadableMonths).length;
  const {isSaving, runSave} = useSaveTask();

  const sharedToast: ToastContent =
    unreadableMonthCount > 0
      ? {message: t('transfer.missingMonths', {count: unreadableMonthCount}), tone: 'danger'}
      : {message: t('transfer.backup.created'), tone: 'success'};

  function confirmBackup(): void {
    dispatch(recordBackup(new Date()));
    showToast(sharedToast);
  }

  async function shareAndReport(): Promise<void> {
    try {
      if (await dispatch(shareBackup())) {
        showToast(sharedToast);
      } else if (!sharing.isDismissalReliable) {
        showToast({
          message: t('transfer.backup.savedQuestion'),
          tone: 'info',
          action: {label: t('transfer.backup.savedAnswer'), onPress: confirmBackup},
        });
      }
    } catch (error) {
      if (!(error instanceof TransferError)) {
        throw error;
      }
      showToast({
        message: t('transfer.backup.tooLarge', {megabytes: MAX_BACKUP_MEGABYTES}),
        tone: 'danger',
      });
    }
  }

  return {isBackingUp: isSaving, saveBackup: () => runSave(shareAndReport)};
}
