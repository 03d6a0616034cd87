import type { Tile } from '@/domain/coverage/tile';
import { getLengthMeters, getPolylineBounds } from '@/domain/geometry/polyline';
import type { RoadLink } from '@/domain/road/roadLink';
import type { SqlConnection } from '@/services/database';

import { getLinksByIds, selectInBounds } from './linkQueries';
import { toLinkRecord } from './linkRecord';
import { getLinkCell, getTileGridBounds, toGridBounds } from './spatialGrid';

/** The JavaScript thread is free while SQLite writes a batch. */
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

/**
 * One JSON parameter, because each parameter crosses the native bridge. Without MATERIALIZED,
 * SQLite would serialize and parse each row again for every column.
 */
const UPSERT_LINKS = `
  INSERT OR REPLACE INTO links (
    id, county, road_number, section, cell, south, west, north, east, length_meters, record
  )
  WITH new_links (fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
  SELECT fields ->> 0, fields ->> 1, fields ->> 2, fields ->> 3, fields ->> 4, fields ->> 5,
    fields ->> 6, fields ->> 7, fields ->> 8, fields ->> 9, fields -> 10
  FROM new_links`;

export async function upsertLinks(transaction: SqlConnection, links: RoadLink[]): Promise<void> {
  for (let offset = 0; offset < links.length; offset += UPSERT_BATCH_SIZE) {
    const rows = links.slice(offset, offset + UPSERT_BATCH_SIZE).map(toRow);
    await transaction.execute(UPSERT_LINKS, [JSON.stringify(rows)]);
  }
}

/** Returns the previous highest `write_order`; every one of `links` is stored above it. */
export async function saveLinks(transaction: SqlConnection, links: RoadLink[]): Promise<number> {
  const [{ previousWriteOrder }] = await transaction.query<{ previousWriteOrder: number }>(
    'SELECT coalesce(max(write_order), 0) AS previousWriteOrder FROM links',
  );
  await upsertLinks(transaction, links);
  // No later change would reach a link that has moved out of everything that the phone syncs.
  await transaction.execute(`DELETE FROM links WHERE write_order > ? AND ${IS_UNREFERENCED}`, [
    previousWriteOrder,
  ]);
  return previousWriteOrder;
}

export function deleteLinks(transaction: SqlConnection, linkIds: string[]): Promise<void> {
  return transaction.execute('DELETE FROM links WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(linkIds),
  ]);
}

/**
 * Deletes the stored versions of `links` that have another geometry, which invalidates their
 * tiles. When NVDB splits a link, one of the parts keeps its id.
 */
export async function deleteReshapedLinks(
  transaction: SqlConnection,
  links: RoadLink[],
): Promise<void> {
  const geometriesById = new Map(links.map(({ id, geometry }) => [id, geometry]));
  const storedLinks = await getLinksByIds(transaction, [...geometriesById.keys()]);
  const reshapedIds = storedLinks
    .filter(
      ({ id, geometry }) => JSON.stringify(geometry) !== JSON.stringify(geometriesById.get(id)),
    )
    .map(({ id }) => id);
  await deleteLinks(transaction, reshapedIds);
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
