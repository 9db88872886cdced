import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodSummary, Totals} from '../../../../domain/diary/summaries';
import {useLayout} from '../../../../hooks/useLayout';
import {joinQuantityParts, type QuantityPart} from '../../../../i18n/formatDuration';
import BarChart from '../../../UI/BarChart';
import Card from '../../../UI/Card';
import Metric from '../../../UI/Metric';
import {styles} from './styles';

type Props = {
  week: PeriodSummary;
  now: Date;
  totalName: keyof Totals;
  label: string;
  color: string;
  formatValue: (value: number) => QuantityPart;
};

const NO_VALUE = '–';

/** One total of each day, beside its daily average. With only today logged, today's total replaces the average. */
export default function WeekChartCard({
  week,
  now,
  totalName,
  label,
  color,
  formatValue,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isTwoPane} = useLayout();

  const bars = week.days.map(day => {
    const value = day[totalName];
    const text =
      value > 0 ? joinQuantityParts([formatValue(value)]) : t('diary.week.nothingLogged');
    return {
      value,
      valueLabel: value > 0 ? formatValue(value).value : NO_VALUE,
      axisLabel: format(day.startMs, isTwoPane ? 'EEE' : 'EEEEE'),
      isPartial: now.getTime() < day.endMs,
      description: `${format(day.startMs, 'EEEE')} ${text}`,
    };
  });
  const chartTitle = t('diary.week.chartLabel', {name: label});
  const average = week.averages[totalName];
  const headlineValue = average ?? week.totals[totalName];
  const isTodayOnly = average === null && headlineValue > 0;

  return (
    <Card style={styles.card}>
      <Metric
        label={label}
        dotColor={color}
        parts={[headlineValue > 0 ? formatValue(headlineValue) : {value: NO_VALUE}]}
        caption={t(isTodayOnly ? 'diary.week.todaySoFar' : 'diary.week.dailyAverage')}
        style={styles.metric}
      />
      <BarChart
        label={`${chartTitle}: ${bars.map(bar => bar.description).join(', ')}`}
        bars={bars}
        color={color}
        style={styles.chart}
      />
    </Card>
  );
}
