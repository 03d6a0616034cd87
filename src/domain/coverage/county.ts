import { millisecondsInDay } from 'date-fns/constants';

const STALE_AFTER_MS = 7 * millisecondsInDay;
export const RETRY_DELAYS_MS = [5000, 15_000, 45_000];
const LOW_STORAGE_BYTES = 200e6;

/** A county as the server lists it. */
export interface County {
  number: number;
  name: string;
  downloadBytes: number;
  /** An estimate of the space that it takes on the phone. */
  storageBytes: number;
  /** Null until the server has imported the county. */
  changeToken: string | null;
}

export interface Municipality {
  number: number;
  name: string;
}

/** The part of a county that is on the phone. */
export interface CountyPackage {
  countyNumber: number;
  /** Work that was started and not finished, which resumes at the next launch. */
  pendingTask: 'sync' | 'delete' | null;
  /** Of the unfinished sync, from 0 to 100. */
  progress: number;
  bytes: number;
  /** ISO 8601; null until the first download is complete. */
  lastSyncAt: string | null;
  lastChangeToken: string | null;
}

export type SyncFailure = 'connection' | 'server' | 'diskFull' | 'unexpected';

/** What the running app is doing with a county, or last failed to do. */
export type CountyActivity =
  | { kind: 'queued' | 'syncing' | 'retrying' | 'deleting' }
  | { kind: 'failed'; failure: SyncFailure };

export type CountyState = 'none' | 'downloading' | 'ready' | 'stale' | 'error' | 'deleting';

/** Whether a download has completed. The county then stays usable during every later sync. */
export function isUsable(countyPackage: CountyPackage | undefined): boolean {
  return countyPackage !== undefined && countyPackage.lastSyncAt !== null;
}

export function isSyncOverdue({ lastSyncAt }: CountyPackage, nowMs: number): boolean {
  return lastSyncAt !== null && nowMs - Date.parse(lastSyncAt) > STALE_AFTER_MS;
}

export function isAwaitingConnection(activity: CountyActivity | undefined): boolean {
  return activity?.kind === 'failed' && activity.failure === 'connection';
}

export function getCountyState(
  county: County,
  countyPackage: CountyPackage | undefined,
  activity: CountyActivity | undefined,
  nowMs: number,
): CountyState {
  if (activity?.kind === 'failed') return 'error';
  if (activity?.kind === 'deleting') return 'deleting';
  if (activity) return 'downloading';
  if (!countyPackage || !isUsable(countyPackage)) return 'none';
  const hasUpstreamChanges =
    county.changeToken !== null && county.changeToken !== countyPackage.lastChangeToken;
  return hasUpstreamChanges || isSyncOverdue(countyPackage, nowMs) ? 'stale' : 'ready';
}

export function isStorageLow(freeBytes: number, county: County): boolean {
  return freeBytes < Math.max(LOW_STORAGE_BYTES, county.storageBytes);
}
