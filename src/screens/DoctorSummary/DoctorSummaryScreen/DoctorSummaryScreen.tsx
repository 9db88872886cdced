import ShareIcon from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import diaryArt from '../../../assets/svg/illustration-empty-diary.svg';
import UnreadableMonthNotice from '../../../components/Features/Diary/UnreadableMonthNotice';
import SummarySections from '../../../components/Features/DoctorSummary/SummarySections';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import SegmentedControl from '../../../components/UI/SegmentedControl';
import {useServices} from '../../../context/ServicesContext';
import {
  computeDoctorSummary,
  SUMMARY_DAY_COUNTS,
} from '../../../domain/doctorSummary/doctorSummary';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useNow} from '../../../hooks/useNow';
import {useShowToast} from '../../../hooks/useShowToast';
import {useAppSelector} from '../../../hooks/useStore';
import {useTimeFormat} from '../../../hooks/useTimeFormat';
import {useUnitFormat} from '../../../hooks/useUnitFormat';
import {buildSummaryDocument, formatSummaryText} from '../../../i18n/formatDoctorSummary';
import {
  selectEntriesByMonth,
  selectUnreadableMonths,
} from '../../../redux/selectors/diarySelectors';

export default function DoctorSummaryScreen(): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showToast = useShowToast();
  const baby = useActiveBaby();
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const unreadableMonths = useAppSelector(selectUnreadableMonths);
  const now = useNow();
  const formats = {...useUnitFormat(), ...useTimeFormat()};
  const [dayCount, setDayCount] = useState(SUMMARY_DAY_COUNTS[0]);
  const summary = computeDoctorSummary(entriesByMonth, baby, dayCount, now);
  const summaryDocument = buildSummaryDocument(summary, baby, formats, now, unreadableMonths);
  const periodOptions = SUMMARY_DAY_COUNTS.map(count => ({
    value: count,
    label: t('doctorSummary.dayCount', {count}),
  }));

  function shareSummary(): void {
    sharing
      .shareText(formatSummaryText(summaryDocument))
      .catch(() => showToast({message: t('doctorSummary.shareError'), tone: 'danger'}));
  }

  return (
    <Screen
      header={<NavigationBar title={t('doctorSummary.title')} />}
      footer={
        !summary.isEmpty && (
          <Button icon={ShareIcon} label={t('doctorSummary.share')} onPress={shareSummary} />
        )
      }>
      <SegmentedControl
        label={t('doctorSummary.period')}
        options={periodOptions}
        value={dayCount}
        onChange={setDayCount}
      />
      <UnreadableMonthNotice />
      {summary.isEmpty ? (
        <EmptyState
          illustration={diaryArt}
          title={t('doctorSummary.empty.title')}
          body={t('doctorSummary.empty.body')}
        />
      ) : (
        <SummarySections {...summaryDocument} />
      )}
    </Screen>
  );
}
