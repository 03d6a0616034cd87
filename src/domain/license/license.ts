import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const TRIAL_DAYS = 30;
export const GRACE_DAYS = 7;
const CHECK_INTERVAL_MS = millisecondsInDay;
/** A check this long before the expiry finds a renewal before the lock interrupts the user. */
const RENEWAL_CHECK_LEAD_MS = 5 * millisecondsInMinute;
/** Ascending, so that the first threshold that is reached is the most urgent. */
const NOTICE_THRESHOLD_DAYS = [1, 7];

export const LICENSE_KINDS = ['trial', 'site'] as const;

/** The result of the last license check. All times but `deviceTimeMs` are on the server's clock. */
export interface License {
  kind: (typeof LICENSE_KINDS)[number];
  /** The first instant at which the license is no longer valid. */
  expiresAtMs: number;
  checkedAtMs: number;
  /** `checkedAtMs` plus the time that has elapsed on the phone since the check. */
  currentTimeMs: number;
  /** The phone's clock at `currentTimeMs`. */
  deviceTimeMs: number;
}

type LicenseValidity = 'valid' | 'expired' | 'checkOverdue';

/**
 * A clock that was set back hides an unknown duration, so a change in either direction counts as
 * elapsed time. The next check replaces the estimate with the server's time.
 */
export function advanceLicenseTime(license: License, deviceTimeMs: number): License {
  const elapsedMs = Math.abs(deviceTimeMs - license.deviceTimeMs);
  return { ...license, currentTimeMs: license.currentTimeMs + elapsedMs, deviceTimeMs };
}

/** The expiry or the end of the grace period, whichever is earlier. */
export function getLockTimeMs({ checkedAtMs, expiresAtMs }: License): number {
  return Math.min(expiresAtMs, checkedAtMs + GRACE_DAYS * millisecondsInDay);
}

export function getLicenseValidity(license: License): LicenseValidity {
  const lockTimeMs = getLockTimeMs(license);
  if (license.currentTimeMs < lockTimeMs) return 'valid';
  return lockTimeMs === license.expiresAtMs ? 'expired' : 'checkOverdue';
}

export function isCheckDue({ checkedAtMs, currentTimeMs, expiresAtMs }: License): boolean {
  const renewalCheckTimeMs = expiresAtMs - RENEWAL_CHECK_LEAD_MS;
  const isRenewalCheckDue = checkedAtMs < renewalCheckTimeMs && renewalCheckTimeMs <= currentTimeMs;
  return isRenewalCheckDue || currentTimeMs - checkedAtMs >= CHECK_INTERVAL_MS;
}

/** A partial day counts as one, so the result is 0 only after the expiry. */
export function getDaysLeft(license: License): number {
  return Math.max(0, Math.ceil((license.expiresAtMs - license.currentTimeMs) / millisecondsInDay));
}

/** When the latest expiry notice became due; null before the first one and after the lock. */
export function getExpiryNoticeTimeMs(license: License): number | null {
  if (getLicenseValidity(license) !== 'valid') return null;
  const thresholdDays = NOTICE_THRESHOLD_DAYS.find((days) => getDaysLeft(license) <= days);
  if (thresholdDays === undefined) return null;
  return license.expiresAtMs - thresholdDays * millisecondsInDay;
}
