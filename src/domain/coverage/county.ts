export const STALE_AFTER_MILLISECONDS = 7 * 24 * 3600 * 1000;
export const RETRY_DELAYS_MILLISECONDS = [5000, 15_000, 45_000];
export const LOW_STORAGE_BYTES = 200e6;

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

/** A sync that was requested since the app was launched, and has not succeeded. */
export type SyncStatus =
  { kind: 'queued' | 'running' | 'retrying' } | { kind: 'failed'; failure: SyncFailure };

export type CountyState = 'none' | 'downloading' | 'ready' | 'stale' | 'error' | 'deleting';

export function isSyncOverdue({ lastSyncAt }: CountyPackage, now: number): boolean {
  return lastSyncAt !== null && now - Date.parse(lastSyncAt) > STALE_AFTER_MILLISECONDS;
}

export function getCountyState(
  county: County,
  countyPackage: CountyPackage | undefined,
  syncStatus: SyncStatus | undefined,
  now: number,
): CountyState {
  if (syncStatus) return syncStatus.kind === 'failed' ? 'error' : 'downloading';
  if (!countyPackage) return 'none';
  if (countyPackage.pendingTask === 'delete') return 'deleting';
  if (countyPackage.pendingTask === 'sync') return 'downloading';
  const hasUpstreamChanges =
    county.changeToken !== null && county.changeToken !== countyPackage.lastChangeToken;
  return hasUpstreamChanges || isSyncOverdue(countyPackage, now) ? 'stale' : 'ready';
}

export function isStorageLow(freeBytes: number, county: County): boolean {
  return freeBytes < Math.max(LOW_STORAGE_BYTES, county.storageBytes);
}
