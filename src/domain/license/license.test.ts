import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import fc from 'fast-check';

import {
  advanceLicenseTime,
  getDaysLeft,
  getExpiryNoticeTimeMs,
  getLicenseValidity,
  isCheckDue,
} from './license';

/** A trial that was checked at time 0. */
function createLicense(expiresAtMs, currentTimeMs) {
  return { kind: 'trial', expiresAtMs, checkedAtMs: 0, currentTimeMs, deviceTimeMs: 0 };
}

describe('getLicenseValidity', () => {
  test.each([
    ['valid', 'just before the expiry', 2 * DAY_MS, 2 * DAY_MS - 1],
    ['expired', 'at the expiry', 2 * DAY_MS, 2 * DAY_MS],
    ['valid', 'just under 7 days after the check', 30 * DAY_MS, 7 * DAY_MS - 1],
    ['checkOverdue', '7 days after the check', 30 * DAY_MS, 7 * DAY_MS],
    ['expired', 'when the expiry preceded the end of the grace period', 2 * DAY_MS, 40 * DAY_MS],
    ['checkOverdue', 'when the grace period ended before the expiry', 30 * DAY_MS, 40 * DAY_MS],
  ])('is %s %s', (expected, _title, expiresAtMs, currentTimeMs) => {
    expect(getLicenseValidity(createLicense(expiresAtMs, currentTimeMs))).toBe(expected);
  });
});

describe('isCheckDue', () => {
  test.each([
    [false, 'just under 24 hours after the check', 30 * DAY_MS, DAY_MS - 1],
    [true, '24 hours after the check', 30 * DAY_MS, DAY_MS],
    [false, 'just over 5 minutes before the expiry', 400_000, 99_999],
    [true, '5 minutes before the expiry', 400_000, 100_000],
    [false, 'when the check has confirmed the expiry', -1000, 1000],
  ])('is %s %s', (expected, _title, expiresAtMs, currentTimeMs) => {
    expect(isCheckDue(createLicense(expiresAtMs, currentTimeMs))).toBe(expected);
  });
});

test.each([
  [0, 30],
  [DAY_MS - 1, 30],
  [DAY_MS, 29],
  [30 * DAY_MS - 1, 1],
  [31 * DAY_MS, 0],
])('%d ms into a 30-day trial, %d days are left', (currentTimeMs, expected) => {
  expect(getDaysLeft(createLicense(30 * DAY_MS, currentTimeMs))).toBe(expected);
});

describe('getExpiryNoticeTimeMs', () => {
  test.each([
    ['no notice over 7 days before the expiry', DAY_MS - 1, null],
    ['the first notice 7 days before', DAY_MS, DAY_MS],
    ['still the first notice just over 1 day before', 7 * DAY_MS - 1, DAY_MS],
    ['the second notice 1 day before', 7 * DAY_MS, 7 * DAY_MS],
    ['no notice after the expiry', 8 * DAY_MS, null],
  ])('gives %s', (_title, currentTimeMs, expected) => {
    const license = { ...createLicense(8 * DAY_MS, currentTimeMs), checkedAtMs: currentTimeMs };
    expect(getExpiryNoticeTimeMs(license)).toBe(expected);
  });
});

describe('advanceLicenseTime', () => {
  test('adds the elapsed time, whatever the offset of the device clock', () => {
    const license = { ...createLicense(30 * DAY_MS, 500), deviceTimeMs: 900 * DAY_MS };
    expect(advanceLicenseTime(license, 900 * DAY_MS + 200).currentTimeMs).toBe(700);
  });

  test('counts a backward change of the device clock as elapsed time', () => {
    expect(advanceLicenseTime(createLicense(30 * DAY_MS, 500), -200).currentTimeMs).toBe(700);
  });

  test('never falls behind the latest device time that it has seen', () => {
    const deviceTimes = fc.array(fc.integer(), { minLength: 1 });
    const property = fc.property(deviceTimes, (timesMs) => {
      const license = timesMs.reduce(advanceLicenseTime, createLicense(30 * DAY_MS, 0));
      expect(license.currentTimeMs).toBeGreaterThanOrEqual(Math.max(...timesMs));
    });
    fc.assert(property, { seed: 1 });
  });
});
