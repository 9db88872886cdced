import type {Plan} from '../domain/premium/types';
import {i18n} from '.';

const WEEKS_PER_YEAR = 52;

/** "$4.99 a week". */
function formatRecurringPrice({id, formattedPrice}: Plan): string {
  return i18n.t(`premium.plans.${id}.price`, {price: formattedPrice});
}

/** The line under a plan's name. */
export function formatPlanCaption({id, price, currencyCode, trialDayCount}: Plan): string {
  if (trialDayCount !== null) {
    return i18n.t('premium.plans.trial', {count: trialDayCount});
  }
  if (id === 'weekly') {
    return i18n.t('premium.plans.cancelAnyTime');
  }
  const weeklyPrice = (price / WEEKS_PER_YEAR).toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return i18n.t('premium.plans.weeklyEquivalent', {price: weeklyPrice});
}

export function formatPurchaseLabel(plan: Plan): string {
  return plan.trialDayCount === null
    ? i18n.t('premium.subscribe', {price: formatRecurringPrice(plan)})
    : i18n.t('premium.startTrial', {count: plan.trialDayCount});
}

export function formatRenewalTerms(plan: Plan): string {
  const price = formatRecurringPrice(plan);
  if (plan.trialDayCount === null) {
    return i18n.t('premium.renewalTerms', {price});
  }
  const duration = i18n.t('premium.days', {count: plan.trialDayCount});
  return i18n.t('premium.trialTerms', {price, duration});
}
