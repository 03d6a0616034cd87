import type { Bounds } from '@/domain/geometry/bounds';
import type { RoadReference } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';
import type { SqlConnection, SqlValue } from '@/services/database';

import { fromLinkRecord, type LinkRecord } from './linkRecord';
import { getCellRanges, type GridBounds, toGridBounds } from './spatialGrid';

export type Subsection = Pick<
  RoadReference,
  'roadCategory' | 'roadNumber' | 'section' | 'subsection'
>;

/** The text after FROM in a query for some rows of `links`, and its parameters. */
interface LinkSelection {
  sql: string;
  parameters: SqlValue[];
}

export function selectInBounds(bounds: GridBounds): LinkSelection {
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

export function getRoadLinksInBounds(
  connection: SqlConnection,
  roadNumber: number | null,
  bounds: Bounds,
): Promise<RoadLink[]> {
  const { sql, parameters } = selectInBounds(toGridBounds(bounds));
  // The unary plus keeps SQLite on the spatial index.
  return queryLinks(connection, {
    sql: `${sql} AND +road_number IS ?`,
    parameters: [...parameters, roadNumber],
  });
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

export function getLinksByIds(connection: SqlConnection, linkIds: string[]): Promise<RoadLink[]> {
  return queryLinks(connection, {
    sql: 'links WHERE id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(linkIds)],
  });
}
