import {minutesInHour} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodSummary} from '../../../../domain/diary/summaries';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import type {QuantityPart} from '../../../../i18n/formatDuration';
import {entryColors} from '../../../../theme';
import SleepPatternChart from '../SleepPatternChart';
import WeekChartCard from '../WeekChartCard';

type Props = {week: PeriodSummary; now: Date};

export default function WeekCharts({week, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, getVolumeParts} = useUnitFormat();

  function formatHours(minutes: number): QuantityPart {
    return {value: formatNumber(minutes / minutesInHour, 1), unit: t('common.time.hours')};
  }

  function formatCount(count: number): QuantityPart {
    return {value: formatNumber(count, 1)};
  }

  return (
    <>
      <SleepPatternChart days={week.days} now={now} />
      <WeekChartCard
        week={week}
        now={now}
        totalName="sleepMinutes"
        label={t('diary.totals.sleep')}
        color={entryColors.sleep}
        formatValue={formatHours}
      />
      <WeekChartCard
        week={week}
        now={now}
        totalName="feedCount"
        label={t('diary.totals.feeds')}
        color={entryColors.feed}
        formatValue={formatCount}
      />
      {week.totals.feedVolumeMl > 0 && (
        <WeekChartCard
          week={week}
          now={now}
          totalName="feedVolumeMl"
          label={t('diary.totals.volume')}
          color={entryColors.feed}
          formatValue={ml => getVolumeParts(ml)[0]}
        />
      )}
      <WeekChartCard
        week={week}
        now={now}
        totalName="diaperCount"
        label={t('diary.totals.diapers')}
        color={entryColors.diaper}
        formatValue={formatCount}
      />
    </>
  );
}
