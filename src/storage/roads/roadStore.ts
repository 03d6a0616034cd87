import { getTileKeysInBounds, type TileKey } from '@/domain/coverage/tile';
import type { Bounds } from '@/domain/geometry/point';
import type { RoadLink } from '@/domain/road/roadLink';
import type { DatabaseService } from '@/services/database';

import {
  getLinksInBounds,
  getSequenceLinks,
  getSubsectionLinks,
  type Subsection,
  upsertLinks,
} from './linkTable';
import { ROAD_DATABASE_NAME, ROAD_MIGRATIONS } from './schema';
import { openDatabase } from '../database';

export interface Municipality {
  number: number;
  name: string;
}

export interface RoadStore {
  /** The links whose bounding box is within about 4 m of `bounds`, in no particular order. */
  getLinksInBounds(bounds: Bounds): Promise<RoadLink[]>;
  /** The links of every phase and municipality, junction and side facility parts included. */
  getSubsectionLinks(subsection: Subsection): Promise<RoadLink[]>;
  getSequenceLinks(sequenceId: number): Promise<RoadLink[]>;
  /** Whether every road that exists in `bounds` is stored. */
  isComplete(bounds: Bounds): Promise<boolean>;
  getMunicipalities(): Promise<Municipality[]>;
  /** Calls `listener` after links or their completeness changed. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  storeTiles(tileKeys: TileKey[], links: RoadLink[]): Promise<void>;
}

export async function openRoadStore(service: DatabaseService): Promise<RoadStore> {
  const database = await openDatabase(service, ROAD_DATABASE_NAME, ROAD_MIGRATIONS);
  const listeners = new Set<() => void>();
  return {
    getLinksInBounds: (bounds) => getLinksInBounds(database, bounds),
    getSubsectionLinks: (subsection) => getSubsectionLinks(database, subsection),
    getSequenceLinks: (sequenceId) => getSequenceLinks(database, sequenceId),
    async isComplete(bounds) {
      const missingTiles = await database.query(
        'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT tile_key FROM tiles)',
        [JSON.stringify(getTileKeysInBounds(bounds))],
      );
      return missingTiles.length === 0;
    },
    getMunicipalities: () => database.query('SELECT number, name FROM municipalities'),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async storeTiles(tileKeys, links) {
      await database.runTransaction(async (transaction) => {
        await upsertLinks(transaction, links);
        await transaction.execute('INSERT OR IGNORE INTO tiles SELECT value FROM json_each(?)', [
          JSON.stringify(tileKeys),
        ]);
      });
      listeners.forEach((listener) => listener());
    },
  };
}
