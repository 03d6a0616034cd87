import { Mutex } from 'async-mutex';

import type { CountyChanges, TileChanges } from '@/domain/coverage/roadChanges';
import type { TileKey } from '@/domain/coverage/tile';

import {
  applyCountyPage,
  beginCountyDeletion,
  beginCountySync,
  cancelCountySync,
  deleteCountyLinks,
  finishCountySync,
  getSyncPosition,
  type SyncPosition,
} from './countyPackages';
import { getInvalidatedTiles } from './coverage';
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
  ): Promise<{ isLastPage: boolean }>;
  /** Makes the county ready, once its pages and border tiles are stored. */
  finishCountySync(countyNumber: number, nowMs: number): Promise<void>;
  /** Keeps the cursor, from which the next sync continues. */
  cancelCountySync(countyNumber: number): Promise<void>;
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
    syncCountyPage: (countyNumber, fetchPage) =>
      requestMutex.runExclusive(async () => {
        const position = await getSyncPosition(database, countyNumber);
        const page = await fetchPage(position);
        await database.runTransaction((transaction) =>
          applyCountyPage(transaction, countyNumber, page),
        );
        const isLastPage = page.nextCursor === null;
        // Until its last page, a first download affects look-ups only by invalidating cached tiles.
        const isCountyInUse = isLastPage || position.since !== null;
        if (isCountyInUse || (await getInvalidatedTiles(database)).length > 0) notifyListeners();
        return { isLastPage };
      }),
    finishCountySync: (countyNumber, nowMs) => finishCountySync(database, countyNumber, nowMs),
    cancelCountySync: (countyNumber) => cancelCountySync(database, countyNumber),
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
