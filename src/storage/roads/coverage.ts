import type { UncoveredTile } from '@/domain/coverage/lookAhead';
import type { CoverageArea } from '@/domain/coverage/roadChanges';
import { formatTileKey, parseTileKey, type Tile, type TileKey } from '@/domain/coverage/tile';
import type { SqlConnection } from '@/services/database';

/** Defines the table `requested` from one parameter, the result of `encodeTileKeys`. */
export const WITH_REQUESTED_TILES = `
  WITH requested (list_index, tile_row, tile_column) AS MATERIALIZED (
    SELECT key, value ->> 'row', value ->> 'column' FROM json_each(?)
  )`;

export const IS_BORDER_RUN = 'json_array_length(required_counties) > 1';

export function encodeTileKeys(tileKeys: TileKey[]): string {
  return JSON.stringify(tileKeys.map(parseTileKey));
}

/** An invalidated tile counts as neither covered nor cached. */
export async function getUncoveredTiles(
  connection: SqlConnection,
  tileKeys: TileKey[],
): Promise<UncoveredTile[]> {
  const rows = await connection.query<{ listIndex: number; fetchedAtMs: number | null }>(
    `${WITH_REQUESTED_TILES}
     SELECT list_index AS listIndex, iif(invalidated.tile_row IS NULL, fetched_at, NULL) AS fetchedAtMs
     FROM requested
       LEFT JOIN tiles USING (tile_row, tile_column)
       LEFT JOIN invalidated_tiles AS invalidated USING (tile_row, tile_column)
     WHERE invalidated.tile_row IS NOT NULL OR NOT EXISTS (
       SELECT 1 FROM coverage_runs AS run
       WHERE run.tile_row = requested.tile_row
         AND requested.tile_column BETWEEN first_column AND last_column
         AND NOT EXISTS (
           SELECT 1 FROM json_each(required_counties)
           WHERE value NOT IN (SELECT county FROM county_packages WHERE change_token IS NOT NULL)
         )
     )
     ORDER BY list_index`,
    [encodeTileKeys(tileKeys)],
  );
  return rows.map(({ listIndex, fetchedAtMs }) => ({ tileKey: tileKeys[listIndex], fetchedAtMs }));
}

export async function getTileCounty(connection: SqlConnection, tile: Tile): Promise<number | null> {
  const rows = await connection.query<{ county: number | null }>(
    `SELECT county FROM tiles WHERE tile_row = ? AND tile_column = ?
     UNION ALL
     SELECT county FROM coverage_runs WHERE tile_row = ? AND ? BETWEEN first_column AND last_column`,
    [tile.row, tile.column, tile.row, tile.column],
  );
  return rows[0]?.county ?? null;
}

export async function getInvalidatedTiles(connection: SqlConnection): Promise<TileKey[]> {
  const tiles = await connection.query<Tile>(
    'SELECT tile_row AS "row", tile_column AS "column" FROM invalidated_tiles',
  );
  return tiles.map(formatTileKey);
}

export function revalidateTiles(transaction: SqlConnection, tiles: Tile[]): Promise<void> {
  return transaction.execute(
    `DELETE FROM invalidated_tiles
     WHERE (tile_row, tile_column) IN (SELECT value ->> 'row', value ->> 'column' FROM json_each(?))`,
    [JSON.stringify(tiles)],
  );
}

/** Omits the border tiles, in which a replacement can belong to the other county. */
export function revalidateCountyTiles(
  transaction: SqlConnection,
  countyNumber: number,
): Promise<void> {
  return transaction.execute(
    `DELETE FROM invalidated_tiles WHERE EXISTS (
       SELECT 1 FROM coverage_runs AS run
       WHERE run.tile_row = invalidated_tiles.tile_row
         AND tile_column BETWEEN first_column AND last_column
         AND county = ? AND NOT ${IS_BORDER_RUN}
     )`,
    [countyNumber],
  );
}

export async function getMissingBorderTiles(
  connection: SqlConnection,
  countyNumber: number,
): Promise<TileKey[]> {
  const tiles = await connection.query<Tile>(
    `WITH RECURSIVE border (tile_row, tile_column, last_column) AS (
       SELECT tile_row, first_column, last_column FROM coverage_runs
       WHERE county = ? AND ${IS_BORDER_RUN}
       UNION ALL
       SELECT tile_row, tile_column + 1, last_column FROM border WHERE tile_column < last_column
     )
     SELECT tile_row AS "row", tile_column AS "column" FROM border
     EXCEPT SELECT tile_row, tile_column FROM tiles
     WHERE (tile_row, tile_column) NOT IN invalidated_tiles`,
    [countyNumber],
  );
  return tiles.map(formatTileKey);
}

export async function replaceCoverage(
  transaction: SqlConnection,
  countyNumber: number,
  areas: CoverageArea[],
): Promise<void> {
  await transaction.execute('DELETE FROM coverage_runs WHERE county = ?', [countyNumber]);
  for (const { counties, runs } of areas) {
    await transaction.execute(
      `INSERT INTO coverage_runs (county, required_counties, tile_row, first_column, last_column)
       SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [countyNumber, JSON.stringify(counties), JSON.stringify(runs)],
    );
  }
}
