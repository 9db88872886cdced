import {differenceInMonths} from 'date-fns/differenceInMonths';
import {getAgeDays, getAgeWeeks} from '../domain/babies/age';
import type {BabyProfile} from '../domain/babies/types';
import {getDayStart} from '../domain/time/calendarDate';
import {i18n} from '.';

/** Options for `t`: `{{name}}`, `{{capitalizedName}}`, and the key suffixes `_f` and `_m` for pronouns. */
export type BabyTextOptions = {
  name: string;
  capitalizedName: string;
  context: 'f' | 'm' | undefined;
};

export function getBabyTextOptions(baby: BabyProfile | null): BabyTextOptions {
  return {
    name: baby?.name ?? i18n.t('common.yourBaby'),
    capitalizedName: baby?.name ?? i18n.t('common.yourBabyCapitalized'),
    context: baby?.sex ?? undefined,
  };
}

/** The chronological age: days for 2 weeks, weeks until 4 months, months until 2 years, then years. */
export function formatAge(baby: BabyProfile, now: Date): string {
  const weekCount = getAgeWeeks(baby, now);
  const monthCount = differenceInMonths(now, getDayStart(baby.birthDate));
  if (weekCount < 2) {
    return i18n.t('babies.age.days', {count: getAgeDays(baby, now)});
  }
  if (monthCount < 4) {
    return i18n.t('babies.age.weeks', {count: weekCount});
  }
  if (monthCount < 24) {
    return i18n.t('babies.age.months', {count: monthCount});
  }
  return i18n.t('babies.age.years', {count: Math.floor(monthCount / 12)});
}
