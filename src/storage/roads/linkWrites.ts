import type { LinkChanges } from '@/domain/coverage/roadChanges';
import type { Tile } from '@/domain/coverage/tile';
import { getLengthMeters, getPolylineBounds } from '@/domain/geometry/polyline';
import type { RoadLink } from '@/domain/road/roadLink';
import type { SqlConnection } from '@/services/database';

import { selectInBounds } from './linkQueries';
import { toLinkRecord } from './linkRecord';
import { getLinkCell, getTileGridBounds, toGridBounds } from './spatialGrid';

/** Encoding one batch takes about 10 ms without a JIT. The thread is free between batches. */
const UPSERT_BATCH_SIZE = 500;

/** True for a row of `links` that neither a county package nor a cached tile contains. */
export const IS_UNREFERENCED = `
  links.county NOT IN (SELECT county FROM county_packages WHERE pending_task IS NOT 'delete')
  AND NOT EXISTS (
    SELECT 1 FROM tiles
    WHERE tile_row BETWEEN south >> 8 AND north >> 8 AND tile_column BETWEEN west >> 8 AND east >> 8
  )`;

function toRow(link: RoadLink): unknown[] {
  const bounds = toGridBounds(getPolylineBounds(link.geometry));
  return [
    link.id,
    link.sequenceId,
    link.county,
    link.roadNumber,
    link.section,
    getLinkCell(bounds),
    bounds.south,
    bounds.west,
    bounds.north,
    bounds.east,
    Math.round(getLengthMeters(link.geometry) * 100) / 100,
    toLinkRecord(link),
  ];
}

function upsertLinks(connection: SqlConnection, links: RoadLink[]): Promise<void> {
  return connection.execute(
    `INSERT OR REPLACE INTO links
       (id, sequence_id, county, road_number, section, cell,
        south, west, north, east, length_meters, record)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value -> 11
     FROM json_each(?)`,
    [JSON.stringify(links.map(toRow))],
  );
}

/** Returns the highest `write_order` before the changes; every link that they wrote is above it. */
export async function applyLinkChanges(
  transaction: SqlConnection,
  { links, deletedIds }: LinkChanges,
): Promise<number> {
  const [{ previousWriteOrder }] = await transaction.query<{ previousWriteOrder: number }>(
    'SELECT coalesce(max(write_order), 0) AS previousWriteOrder FROM links',
  );
  await transaction.execute('DELETE FROM links WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(deletedIds),
  ]);
  for (let offset = 0; offset < links.length; offset += UPSERT_BATCH_SIZE) {
    await upsertLinks(transaction, links.slice(offset, offset + UPSERT_BATCH_SIZE));
  }
  // No later change would reach a link that has moved out of everything that the phone syncs.
  await transaction.execute(`DELETE FROM links WHERE write_order > ? AND ${IS_UNREFERENCED}`, [
    previousWriteOrder,
  ]);
  return previousWriteOrder;
}

/** Deletes the links of `tile` that meet the SQL `condition`. */
export function deleteTileLinks(
  transaction: SqlConnection,
  tile: Tile,
  condition: string,
  conditionParameters: number[] = [],
): Promise<void> {
  const { sql, parameters } = selectInBounds(getTileGridBounds(tile));
  return transaction.execute(
    `DELETE FROM links WHERE write_order IN (SELECT write_order FROM ${sql} AND ${condition})`,
    [...parameters, ...conditionParameters],
  );
}
