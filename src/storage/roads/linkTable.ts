import type { Bounds } from '@/domain/geometry/point';
import { getPolylineBounds } from '@/domain/geometry/polyline';
import type { RoadReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import type { SqlConnection, SqlValue } from '@/services/database';

import { fromLinkRecord, type LinkRecord, toLinkRecord } from './linkRecord';
import { getCellRanges, getLinkCell, type GridBounds, toGridBounds } from './spatialGrid';

export type Subsection = Pick<
  RoadReference,
  'roadCategory' | 'roadNumber' | 'section' | 'subsection'
>;

/** The text after FROM in a query for some rows of `links`, and its parameters. */
interface LinkSelection {
  sql: string;
  parameters: SqlValue[];
}

function selectInBounds(bounds: GridBounds): LinkSelection {
  const { south, west, north, east } = bounds;
  return {
    // CROSS JOIN fixes the loop order: one index range scan per cell range.
    sql: `json_each(?) AS cells CROSS JOIN links
      WHERE cell BETWEEN cells.value ->> 0 AND cells.value ->> 1
        AND north >= ? AND east >= ? AND south <= ? AND west <= ?`,
    parameters: [JSON.stringify(getCellRanges(bounds)), south, west, north, east],
  };
}

/** Reads all links as one JSON text, because each result row crosses the native bridge. */
async function queryLinks(
  connection: SqlConnection,
  { sql, parameters }: LinkSelection,
): Promise<RoadLink[]> {
  const [{ records }] = await connection.query<{ records: string | null }>(
    `SELECT '[' || group_concat(record) || ']' AS records FROM ${sql}`,
    parameters,
  );
  return (JSON.parse(records ?? '[]') as LinkRecord[]).map(fromLinkRecord);
}

export function getLinksInBounds(connection: SqlConnection, bounds: Bounds): Promise<RoadLink[]> {
  return queryLinks(connection, selectInBounds(toGridBounds(bounds)));
}

export async function getSubsectionLinks(
  connection: SqlConnection,
  { roadCategory, roadNumber, section, subsection }: Subsection,
): Promise<RoadLink[]> {
  const links = await queryLinks(connection, {
    sql: 'links WHERE road_number = ? AND section = ?',
    parameters: [roadNumber, section],
  });
  return links.filter(
    (link) => link.roadCategory === roadCategory && link.subsection === subsection,
  );
}

export function getSequenceLinks(
  connection: SqlConnection,
  sequenceId: number,
): Promise<RoadLink[]> {
  return queryLinks(connection, { sql: 'links WHERE sequence_id = ?', parameters: [sequenceId] });
}

function toRow(link: RoadLink): unknown[] {
  const { id, sequenceId, county, roadNumber, section } = link;
  const bounds = toGridBounds(getPolylineBounds(link.geometry));
  const { south, west, north, east } = bounds;
  const cell = getLinkCell(bounds);
  const record = toLinkRecord(link);
  return [id, sequenceId, county, roadNumber, section, cell, south, west, north, east, record];
}

export function upsertLinks(connection: SqlConnection, links: RoadLink[]): Promise<void> {
  return connection.execute(
    `INSERT OR REPLACE INTO links
       (id, sequence_id, county, road_number, section, cell, south, west, north, east, record)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value -> 10
     FROM json_each(?)`,
    [JSON.stringify(links.map(toRow))],
  );
}
