import {enUS} from 'date-fns/locale/en-US';
import {i18n} from '.';

/** "56th", "Below 1st" or "Above 99th". */
export function formatPercentile(percentile: number): string {
  const value = Math.round(percentile);
  if (value < 1) {
    return i18n.t('growth.belowRange');
  }
  // i18next's ordinals need Intl.PluralRules, which Hermes lacks.
  return value > 99 ? i18n.t('growth.aboveRange') : enUS.localize.ordinalNumber(value);
}
