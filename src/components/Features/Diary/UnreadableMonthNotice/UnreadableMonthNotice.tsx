import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../../hooks/useStore';
import {formatMonth} from '../../../../i18n/formatDiaryDates';
import {selectUnreadableMonths} from '../../../../redux/selectors/diarySelectors';
import Notice from '../../../UI/Notice';

export default function UnreadableMonthNotice(): ReactElement | null {
  const {t} = useTranslation();
  const monthKeys = useAppSelector(selectUnreadableMonths);
  if (monthKeys.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('diary.unreadable.title', {months: monthKeys.map(formatMonth).join(', ')})}
      body={t('diary.unreadable.body')}
    />
  );
}
