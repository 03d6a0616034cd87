import type { TileChanges } from '@/domain/coverage/roadChanges';
import { parseTileKey, type Tile, type TileKey } from '@/domain/coverage/tile';
import type { SqlConnection } from '@/services/database';

import { encodeTileKeys, IS_BORDER_RUN, revalidateTiles, WITH_REQUESTED_TILES } from './coverage';
import {
  deleteLinks,
  deleteReshapedLinks,
  deleteTileLinks,
  IS_UNREFERENCED,
  saveLinks,
} from './linkWrites';

/** Roughly 500 km of driving. The border tiles of downloaded counties are kept in addition. */
const MAX_CACHED_TILES = 2000;

/** The token from which all of `tileKeys` can be updated; null if one of them is not cached. */
export async function getOldestChangeToken(
  connection: SqlConnection,
  tileKeys: TileKey[],
): Promise<string | null> {
  const [{ changeToken }] = await connection.query<{ changeToken: string | null }>(
    `${WITH_REQUESTED_TILES}
     SELECT change_token AS changeToken FROM requested LEFT JOIN tiles USING (tile_row, tile_column)
     ORDER BY fetch_order NULLS FIRST LIMIT 1`,
    [encodeTileKeys(tileKeys)],
  );
  return changeToken;
}

/** A tile that is in use is refreshed daily, so the order of fetching is the order of last use. */
async function evictOldestTiles(transaction: SqlConnection): Promise<void> {
  const evictedTiles = await transaction.query<Tile>(
    `DELETE FROM tiles WHERE fetch_order IN (
       SELECT fetch_order FROM tiles
       WHERE NOT EXISTS (
         SELECT 1 FROM coverage_runs AS run
         WHERE run.tile_row = tiles.tile_row AND tile_column BETWEEN first_column AND last_column
           AND ${IS_BORDER_RUN}
       )
       ORDER BY fetch_order DESC LIMIT -1 OFFSET ${MAX_CACHED_TILES}
     )
     RETURNING tile_row AS "row", tile_column AS "column"`,
  );
  for (const tile of evictedTiles) await deleteTileLinks(transaction, tile, IS_UNREFERENCED);
}

export async function applyTileChanges(
  transaction: SqlConnection,
  changes: TileChanges,
  nowMs: number,
): Promise<void> {
  const tiles = changes.tiles
    .filter((tile) => tile.isComplete)
    .map(({ key, county }) => ({ ...parseTileKey(key), county }));
  // Before the links, which are kept only where a tile or a county contains them.
  await transaction.execute(
    `INSERT OR REPLACE INTO tiles (change_token, fetched_at, tile_row, tile_column, county)
     SELECT ?, ?, value ->> 'row', value ->> 'column', value ->> 'county' FROM json_each(?)`,
    [changes.changeToken, nowMs, JSON.stringify(tiles)],
  );
  await deleteLinks(transaction, changes.deletedIds);
  await deleteReshapedLinks(transaction, changes.links);
  const previousWriteOrder = await saveLinks(transaction, changes.links);
  if (!changes.isDelta) {
    for (const tile of tiles) {
      await deleteTileLinks(transaction, tile, 'write_order <= ?', [previousWriteOrder]);
    }
  }
  await revalidateTiles(transaction, tiles);
  await evictOldestTiles(transaction);
}
