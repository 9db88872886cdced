import {getOfflineDeadlineMs, getRecheckDelayMs} from './entitlement';
import type {CachedEntitlement} from './types';

const HOUR_MS = 3600000;

function buildEntitlement(overrides: Partial<CachedEntitlement> = {}): CachedEntitlement {
  return {
    premium: true,
    plan: 'weekly',
    expiresAt: '2027-01-10T12:00:00.000Z',
    inTrial: false,
    checkedAt: '2027-01-08T09:00:00.000Z',
    ...overrides,
  };
}

describe('getOfflineDeadlineMs', () => {
  test.each([
    ['3 days after the expiry of a paid plan', {}, '2027-01-13T12:00Z'],
    ['the expiry of a trial', {inTrial: true}, '2027-01-10T12:00Z'],
    ['10 days after the last check without an expiry', {expiresAt: null}, '2027-01-18T09:00Z'],
  ])('is %s', (_name, overrides, expectedDeadline) => {
    expect(getOfflineDeadlineMs(buildEntitlement(overrides))).toBe(Date.parse(expectedDeadline));
  });

  test('has passed for an entitlement that the store never confirmed', () => {
    expect(getOfflineDeadlineMs(buildEntitlement({expiresAt: null, checkedAt: null}))).toBe(0);
  });
});

describe('getRecheckDelayMs', () => {
  test.each([
    ['a day long before the expiry', '2026-02-01T12:00Z', 24],
    ['the time to the expiry on the last day', '2027-01-10T10:00Z', 2],
    ['the time to the offline deadline after the expiry', '2027-01-13T07:00Z', 5],
    ['a day after both deadlines', '2027-02-01T12:00Z', 24],
  ])('is %s', (_name, now, expectedHours) => {
    expect(getRecheckDelayMs(buildEntitlement(), Date.parse(now))).toBe(expectedHours * HOUR_MS);
  });
});
