import type { CountyPackage } from '@/domain/coverage/county';
import type { UncoveredTile } from '@/domain/coverage/lookAhead';
import { getTile, getTileKeysInBounds, type TileKey } from '@/domain/coverage/tile';
import type { Bounds } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import type { RoadLink } from '@/domain/road/roadLink';
import type { RoadEdge } from '@/domain/routing/roadGraph';
import type { DatabaseService } from '@/services/database';
import type { Unsubscribe } from '@/services/subscription';

import { type Catalog, getCatalog, updateCatalog } from './catalog';
import { getCountyPackages, getDatabaseBytes } from './countyPackages';
import {
  getInvalidatedTiles,
  getMissingBorderTiles,
  getTileCounty,
  getUncoveredTiles,
} from './coverage';
import { getEdgesInBounds } from './edgeQueries';
import {
  getLinksByIds,
  getLinksInBounds,
  getRoadLinksInBounds,
  getSubsectionLinks,
  type Subsection,
} from './linkQueries';
import { createRoadSync, type RoadSync } from './roadSync';
import { ROAD_DATABASE_NAME, ROAD_MIGRATIONS } from './schema';
import { openDatabase } from '../database';

export interface RoadStore extends RoadSync {
  /** The links whose bounding box is within about 4 m of `bounds`, in no particular order. */
  getLinksInBounds(bounds: Bounds): Promise<RoadLink[]>;
  /** As `getLinksInBounds`, for the roads of any category that have `roadNumber`. */
  getRoadLinksInBounds(roadNumber: number | null, bounds: Bounds): Promise<RoadLink[]>;
  /** The links of every phase and municipality, junction and side facility parts included. */
  getSubsectionLinks(subsection: Subsection): Promise<RoadLink[]>;
  /** In no particular order, without the ids that are not stored. */
  getLinksByIds(linkIds: string[]): Promise<RoadLink[]>;
  /** As `getLinksInBounds`, with only what a route search needs of each link. */
  getEdgesInBounds(bounds: Bounds): Promise<RoadEdge[]>;
  /** Whether every road that exists in `bounds` is stored. Expired tiles count. */
  isComplete(bounds: Bounds): Promise<boolean>;
  /** Those of `tileKeys` that ready counties do not cover, in the same order. */
  getUncoveredTiles(tileKeys: TileKey[]): Promise<UncoveredTile[]>;
  /** The tiles that the county shares with another county and that are not cached. */
  getMissingBorderTiles(countyNumber: number): Promise<TileKey[]>;
  /** The tiles that count as missing since a sync elsewhere deleted or reshaped a link in them. */
  getInvalidatedTiles(): Promise<TileKey[]>;
  /** Null where nothing is stored. */
  getCountyAt(point: GeoPoint): Promise<number | null>;
  getCountyPackages(): Promise<CountyPackage[]>;
  getUsedBytes(): Promise<number>;
  getCatalog(): Promise<Catalog>;
  updateCatalog(entries: Partial<Catalog>): Promise<void>;
  /** Calls `listener` after links or their completeness changed. */
  subscribe(listener: () => void): Unsubscribe;
}

export function openRoadStore(service: DatabaseService): RoadStore {
  const database = openDatabase(service, ROAD_DATABASE_NAME, ROAD_MIGRATIONS);
  const listeners = new Set<() => void>();
  // Consecutive fixes mostly ask about the same tiles.
  let lastCompleteTileKeys: TileKey[] = [];

  function notifyListeners(): void {
    lastCompleteTileKeys = [];
    listeners.forEach((listener) => listener());
  }

  async function isComplete(bounds: Bounds): Promise<boolean> {
    const tileKeys = getTileKeysInBounds(bounds);
    if (tileKeys.every((tileKey) => lastCompleteTileKeys.includes(tileKey))) return true;
    const tiles = await getUncoveredTiles(database, tileKeys);
    if (tiles.some((tile) => tile.fetchedAtMs === null)) return false;
    lastCompleteTileKeys = tileKeys;
    return true;
  }

  return {
    ...createRoadSync(database, notifyListeners),
    getLinksInBounds: (bounds) => getLinksInBounds(database, bounds),
    getRoadLinksInBounds: (roadNumber, bounds) =>
      getRoadLinksInBounds(database, roadNumber, bounds),
    getSubsectionLinks: (subsection) => getSubsectionLinks(database, subsection),
    getLinksByIds: (linkIds) => getLinksByIds(database, linkIds),
    getEdgesInBounds: (bounds) => getEdgesInBounds(database, bounds),
    isComplete,
    getUncoveredTiles: (tileKeys) => getUncoveredTiles(database, tileKeys),
    getMissingBorderTiles: (countyNumber) => getMissingBorderTiles(database, countyNumber),
    getInvalidatedTiles: () => getInvalidatedTiles(database),
    getCountyAt: (point) => getTileCounty(database, getTile(point)),
    getCountyPackages: () => getCountyPackages(database),
    getUsedBytes: () => getDatabaseBytes(database),
    getCatalog: () => getCatalog(database),
    updateCatalog: (entries) => updateCatalog(database, entries),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
