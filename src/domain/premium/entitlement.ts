import {millisecondsInDay} from 'date-fns/constants';
import type {CachedEntitlement, Entitlement} from './types';

const OFFLINE_DAYS_AFTER_EXPIRY = 3;
const OFFLINE_DAYS_AFTER_CHECK = 10;

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
};

/**
 * Returns the time until which a cached premium entitlement holds while the store is unreachable.
 * A paid subscription has probably renewed, so it holds past its expiry; a trial does not.
 */
export function getOfflineDeadlineMs({expiresAt, inTrial, checkedAt}: CachedEntitlement): number {
  if (expiresAt !== null) {
    return Date.parse(expiresAt) + (inTrial ? 0 : OFFLINE_DAYS_AFTER_EXPIRY * millisecondsInDay);
  }
  // Google Play reports no expiry.
  return checkedAt === null
    ? 0
    : Date.parse(checkedAt) + OFFLINE_DAYS_AFTER_CHECK * millisecondsInDay;
}

/** Returns the time to the expiry or the offline deadline, whichever is next, and at most a day. */
export function getRecheckDelayMs(entitlement: CachedEntitlement, nowMs: number): number {
  const expiresAtMs = entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
  const delaysMs = [expiresAtMs - nowMs, getOfflineDeadlineMs(entitlement) - nowMs];
  return Math.min(millisecondsInDay, ...delaysMs.filter(delayMs => delayMs > 0));
}
