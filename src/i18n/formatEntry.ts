import {millisecondsInMinute, secondsInMinute} from 'date-fns/constants';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {isOverlongSleep} from '../domain/diary/runningSleep';
import {type Interval, toSleepInterval} from '../domain/diary/sleepIntervals';
import {isFever, isLowTemperature} from '../domain/diary/temperatureAdvice';
import type {EntryDraft} from '../domain/diary/types';
import {i18n} from '.';
import {formatCryHeadline} from './formatCry';
import {formatDuration} from './formatDuration';
import type {Time} from './formatTime';
import type {UnitFormat} from './formatUnits';

export type EntryDescription = {title: string; detail?: string; value?: string};

export type DescriptionContext = UnitFormat & {
  formatTime: (time: Time) => string;
  now: Date;
  /** Limits the duration of a sleep to this day. */
  day?: Interval;
};

export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

function formatIntervalDuration(startMs: number, endMs: number): string {
  return formatDuration((endMs - startMs) / millisecondsInMinute);
}

function describeSleep(
  sleep: EntryDraft<'sleep'>,
  {formatTime, now, day}: DescriptionContext,
): EntryDescription {
  if (isOverlongSleep(sleep, now)) {
    return {title: i18n.t('diary.types.sleep'), detail: i18n.t('diary.timeline.needsEnd')};
  }
  const {startMs, endMs, isNight} = toSleepInterval(sleep, now);
  const clippedStartMs = Math.max(startMs, day?.startMs ?? startMs);
  const clippedEndMs = Math.min(endMs, day?.endMs ?? endMs);
  const isClipped = clippedStartMs > startMs || clippedEndMs < endMs;
  const finishedKey = isClipped ? 'acrossMidnight' : 'until';
  return {
    title: i18n.t(isNight ? 'diary.timeline.nightSleep' : 'diary.timeline.nap'),
    detail: i18n.t(`diary.timeline.${sleep.endAt === null ? 'stillAsleep' : finishedKey}`, {
      start: formatTime(startMs),
      end: formatTime(endMs),
      duration: formatIntervalDuration(startMs, endMs),
    }),
    value: formatIntervalDuration(clippedStartMs, clippedEndMs),
  };
}

/** The time on both sides excludes pauses, so it is preferred to the time from start to end. */
function getMilkDurationSeconds(entry: EntryDraft<'feed' | 'pumping'>): number {
  const sideSeconds =
    entry.type === 'feed'
      ? (entry.leftDurationSeconds ?? 0) + (entry.rightDurationSeconds ?? 0)
      : 0;
  return sideSeconds || differenceInSeconds(entry.endAt ?? entry.startAt, entry.startAt);
}

function describeMilk(
  entry: EntryDraft<'feed' | 'pumping'>,
  title: string,
  {formatVolume}: DescriptionContext,
): EntryDescription {
  const side = entry.side ? i18n.t(`diary.timeline.sides.${entry.side}`) : undefined;
  const minutes = getMilkDurationSeconds(entry) / secondsInMinute;
  const duration = minutes > 0 ? formatDuration(Math.max(1, minutes)) : undefined;
  return entry.amountMl === null
    ? {title, detail: side, value: duration}
    : {title, detail: joinDetails([side, duration]), value: formatVolume(entry.amountMl)};
}

function describeTemperatureRange(celsius: number): string | undefined {
  if (isFever(celsius)) {
    return i18n.t('diary.timeline.feverRange');
  }
  return isLowTemperature(celsius) ? i18n.t('diary.timeline.lowTemperature') : undefined;
}

/** Returns the text of an entry's row, without its time and note. */
export function describeEntry(entry: EntryDraft, context: DescriptionContext): EntryDescription {
  const title = i18n.t(`diary.types.${entry.type}`);
  switch (entry.type) {
    case 'sleep':
      return describeSleep(entry, context);
    case 'feed':
      return describeMilk(
        entry,
        i18n.t(entry.method === 'breast' ? 'diary.timeline.breastFeed' : 'diary.methods.bottle'),
        context,
      );
    case 'pumping':
      return describeMilk(entry, title, context);
    case 'diaper':
      return {title, detail: entry.kind ? i18n.t(`diary.diaperKinds.${entry.kind}`) : undefined};
    case 'solids':
      return {
        title,
        detail: joinDetails([entry.food, entry.reaction]),
        value: entry.amountG === null ? undefined : context.formatMass(entry.amountG),
      };
    case 'temperature':
      return {
        title,
        detail: describeTemperatureRange(entry.celsius),
        value: context.formatTemperature(entry.celsius),
      };
    case 'weight':
      return {title, value: context.formatWeight(entry.kg)};
    case 'medicine':
      return {title, detail: joinDetails([entry.name, entry.amount])};
    case 'cry':
      return {title, detail: formatCryHeadline(entry.topReason, entry.scores[entry.topReason])};
  }
}
