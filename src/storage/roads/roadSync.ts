import { Mutex } from 'async-mutex';

import type { CountyChanges, TileChanges } from '@/domain/coverage/roadChanges';
import type { TileKey } from '@/domain/coverage/tile';

import {
  applyCountyPage,
  beginCountyDeletion,
  beginCountySync,
  deleteCountyLinks,
  endCountySync,
  getSyncPosition,
  type SyncPosition,
} from './countyPackages';
import { applyTileChanges, getOldestChangeToken } from './tileCache';
import type { Database } from '../database';

/** The operations that change stored roads. */
export interface RoadSync {
  /** Records that the county is to be synced, so that a killed app resumes. */
  beginCountySync(countyNumber: number): Promise<void>;
  /** Fetches the next page and commits it together with its cursor. */
  syncCountyPage(
    countyNumber: number,
    fetchPage: (position: SyncPosition) => Promise<CountyChanges>,
    nowMs: number,
  ): Promise<{ isLastPage: boolean }>;
  /** Records that the sync is finished or cancelled. A cancelled sync keeps its cursor. */
  endCountySync(countyNumber: number): Promise<void>;
  /** Keeps the links that a cached tile contains. */
  deleteCounty(countyNumber: number): Promise<void>;
  /** Fetches only changes when all of `tileKeys` are cached. Returns the answered tiles. */
  syncTiles(
    tileKeys: TileKey[],
    fetchTiles: (since: string | null) => Promise<TileChanges>,
    nowMs: number,
  ): Promise<TileChanges['tiles']>;
}

export function createRoadSync(database: Database, notifyListeners: () => void): RoadSync {
  // Counties and tiles share links. With one request at a time, a slow response cannot overwrite
  // a link with an older version than the one that is stored.
  const requestMutex = new Mutex();

  return {
    beginCountySync: (countyNumber) => beginCountySync(database, countyNumber),
    syncCountyPage: (countyNumber, fetchPage, nowMs) =>
      requestMutex.runExclusive(async () => {
        const position = await getSyncPosition(database, countyNumber);
        const page = await fetchPage(position);
        await database.runTransaction((transaction) =>
          applyCountyPage(transaction, countyNumber, page, nowMs),
        );
        const isLastPage = page.nextCursor === null;
        const isCountyReady = isLastPage || position.since !== null;
        if (isCountyReady) notifyListeners();
        return { isLastPage };
      }),
    endCountySync: (countyNumber) => endCountySync(database, countyNumber),
    async deleteCounty(countyNumber) {
      await requestMutex.runExclusive(() =>
        database.runTransaction((transaction) => beginCountyDeletion(transaction, countyNumber)),
      );
      notifyListeners();
      await deleteCountyLinks(database, countyNumber);
    },
    syncTiles: (tileKeys, fetchTiles, nowMs) =>
      requestMutex.runExclusive(async () => {
        const changes = await fetchTiles(await getOldestChangeToken(database, tileKeys));
        await database.runTransaction((transaction) =>
          applyTileChanges(transaction, changes, nowMs),
        );
        notifyListeners();
        return changes.tiles;
      }),
  };
}
