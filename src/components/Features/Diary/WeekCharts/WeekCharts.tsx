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

  function formatVolume(ml: number): QuantityPart {
    return getVolumeParts(ml)[0];
  }

  const charts = [
    {
      totalName: 'sleepMinutes',
      label: t('diary.totals.sleep'),
      color: entryColors.sleep,
      formatValue: formatHours,
    },
    {
      totalName: 'feedCount',
      label: t('diary.totals.feeds'),
      color: entryColors.feed,
      formatValue: formatCount,
    },
    {
      totalName: 'feedVolumeMl',
      label: t('diary.totals.volume'),
      color: entryColors.feed,
      formatValue: formatVolume,
    },
    {
      totalName: 'diaperCount',
      label: t('diary.totals.diapers'),
      color: entryColors.diaper,
      formatValue: formatCount,
    },
  ] as const;
  const hasVolume = week.totals.feedVolumeMl > 0;

  return (
    <>
      <SleepPatternChart days={week.days} now={now} />
      {charts
        .filter(({totalName}) => totalName !== 'feedVolumeMl' || hasVolume)
        .map(chart => (
          <WeekChartCard key={chart.totalName} {...chart} week={week} now={now} />
        ))}
    </>
  );
}
