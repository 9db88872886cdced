import {useTranslation} from 'react-i18next';
import {selectUnreadableMonths} from '../../redux/selectors/diarySelectors';
import {shareDiaryCsv} from '../../redux/thunks/exportThunks';
import {useSaveTask} from '../useSaveTask';
import {useShowToast} from '../useShowToast';
import {useAppDispatch, useAppSelector} from '../useStore';

export type DiaryExport = {
  isExporting: boolean;
  /** Opens the share sheet with the active baby's CSV. It never rejects: problems show as toasts. */
  exportDiary: () => Promise<void>;
};

export function useDiaryExport(): DiaryExport {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const unreadableMonthCount = useAppSelector(selectUnreadableMonths).length;
  const {isSaving, runSave} = useSaveTask();

  async function shareAndReport(): Promise<void> {
    const outcome = await dispatch(shareDiaryCsv());
    if (outcome === 'empty') {
      showToast({message: t('transfer.export.empty'), tone: 'info'});
    } else if (outcome === 'shared' && unreadableMonthCount > 0) {
      showToast({
        message: t('transfer.missingMonths', {count: unreadableMonthCount}),
        tone: 'danger',
      });
    }
  }

  return {isExporting: isSaving, exportDiary: () => runSave(shareAndReport)};
}
