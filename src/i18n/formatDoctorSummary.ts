import {minutesInHour} from 'date-fns/constants';
import type {BabyProfile} from '../domain/babies/types';
import type {Totals} from '../domain/diary/summaries';
import type {Entry, MonthKey} from '../domain/diary/types';
import type {DoctorSummary} from '../domain/doctorSummary/doctorSummary';
import type {WeightPoint} from '../domain/growth/weightHistory';
import {i18n} from '.';
import {formatAge, getBabyTextOptions} from './formatBaby';
import {formatMonth} from './formatDiaryDates';
import {formatPercentile} from './formatPercentile';
import {formatCalendarDate, formatShortDate, type Time} from './formatTime';
import type {UnitFormat} from './formatUnits';

type SummaryRow = {label: string; value: string};

/** The screen and the shared text both show this document. */
export type SummaryDocument = {
  heading: string;
  details: string[];
  sections: {title: string; rows: SummaryRow[]}[];
  method: string;
};

type Formats = UnitFormat & {formatTime: (time: Time) => string};

function listTotalRows({totals, averages}: DoctorSummary, formats: Formats): SummaryRow[] {
  const formatCount = (count: number): string => formats.formatNumber(count, 1);
  const formatHours = (minutes: number): string =>
    `${formatCount(minutes / minutesInHour)} ${i18n.t('common.time.hours')}`;

  // No dirty diaper among logged diapers is a finding, unlike no logged diaper.
  function createRow(
    name: Exclude<keyof Totals, 'diaperCount'>,
    formatValue: (value: number) => string,
    loggedName: keyof Totals = name,
  ): SummaryRow {
    const average = averages[name];
    const parts = [
      ...(average === null
        ? []
        : [i18n.t('doctorSummary.perDay', {average: formatValue(average)})]),
      i18n.t('doctorSummary.total', {total: formatValue(totals[name])}),
    ];
    return {
      label: i18n.t(`doctorSummary.totals.${name}`),
      value: totals[loggedName] > 0 ? parts.join(' · ') : i18n.t('doctorSummary.notLogged'),
    };
  }

  return [
    createRow('feedCount', formatCount),
    createRow('feedVolumeMl', formats.formatVolume),
    createRow('wetDiaperCount', formatCount, 'diaperCount'),
    createRow('dirtyDiaperCount', formatCount, 'diaperCount'),
    createRow('sleepMinutes', formatHours),
  ];
}

function formatWeightPoint({entry, percentile}: WeightPoint, formats: Formats): string {
  const weight = formats.formatWeight(entry.kg);
  return percentile === null
    ? weight
    : i18n.t('doctorSummary.weightPercentile', {weight, percentile: formatPercentile(percentile)});
}

export function buildSummaryDocument(
  summary: DoctorSummary,
  baby: BabyProfile,
  formats: Formats,
  now: Date,
  unreadableMonths: MonthKey[],
): SummaryDocument {
  const {days, temperatures, medicines, weights} = summary;
  const birthDate = formatCalendarDate(baby.birthDate);
  // Dates are absolute, because the text may be read on another day.
  const formatEntryTime = ({startAt}: Entry): string =>
    `${formatShortDate(startAt, now)}, ${formats.formatTime(startAt)}`;

  return {
    heading: i18n.t('doctorSummary.heading', {
      capitalizedName: getBabyTextOptions(baby).capitalizedName,
      age: formatAge(baby, now),
    }),
    details: [
      baby.dueDate
        ? i18n.t('doctorSummary.bornEarly', {birthDate, dueDate: formatCalendarDate(baby.dueDate)})
        : i18n.t('doctorSummary.born', {birthDate}),
      i18n.t('doctorSummary.dateRange', {
        first: formatCalendarDate(days[0].date),
        last: formatCalendarDate(days[days.length - 1].date),
      }),
      ...unreadableMonths.map(monthKey =>
        i18n.t('doctorSummary.missingMonth', {month: formatMonth(monthKey)}),
      ),
    ],
    sections: [
      {title: i18n.t('doctorSummary.feedingAndSleep'), rows: listTotalRows(summary, formats)},
      {
        title: i18n.t('doctorSummary.weights'),
        rows: weights.map(point => ({
          label: formatShortDate(point.entry.startAt, now),
          value: formatWeightPoint(point, formats),
        })),
      },
      {
        title: i18n.t('doctorSummary.temperatures'),
        rows: temperatures.map(entry => ({
          label: formatEntryTime(entry),
          value: formats.formatTemperature(entry.celsius),
        })),
      },
      {
        title: i18n.t('doctorSummary.medicines'),
        rows: medicines.map(entry => ({
          label: formatEntryTime(entry),
          value: entry.amount ? `${entry.name}, ${entry.amount}` : entry.name,
        })),
      },
    ],
    method: i18n.t('doctorSummary.method'),
  };
}

export function formatSummaryText({heading, details, sections, method}: SummaryDocument): string {
  const sectionBlocks = sections.map(({title, rows}) => [
    title,
    ...(rows.length > 0
      ? rows.map(({label, value}) => `${label}: ${value}`)
      : [i18n.t('doctorSummary.notLogged')]),
  ]);
  return [[heading, ...details], ...sectionBlocks, [method]]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
