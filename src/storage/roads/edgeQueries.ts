import type { Bounds } from '@/domain/geometry/point';
import type { RoadEdge } from '@/domain/routing/roadGraph';
import type { SqlConnection } from '@/services/database';

import { selectInBounds } from './linkQueries';
import { toGridBounds } from './spatialGrid';

/** The indexes are those of `LinkRecord`. */
const EDGE_JSON = `json_object(
  'id', id,
  'lengthMeters', length_meters,
  'roadCategory', record -> '$[4]',
  'phase', record -> '$[5]',
  'partKind', record -> '$[14].kind',
  'startNodeId', record -> '$[15]',
  'endNodeId', record -> '$[16]',
  'travelDirection', record -> '$[17]',
  'roadType', record -> '$[18]',
  'startLat', record -> '$[21][0][0]',
  'startLon', record -> '$[21][0][1]',
  'endLat', record -> '$[21][#-1][0]',
  'endLon', record -> '$[21][#-1][1]'
)`;

/** SQLite leaves out the geometry, so the JavaScript thread neither parses nor measures it. */
export async function getEdgesInBounds(
  connection: SqlConnection,
  bounds: Bounds,
): Promise<RoadEdge[]> {
  const { sql, parameters } = selectInBounds(toGridBounds(bounds));
  const [{ edges }] = await connection.query<{ edges: string }>(
    `SELECT json_group_array(${EDGE_JSON}) AS edges FROM (SELECT links.* FROM ${sql})`,
    parameters,
  );
  return JSON.parse(edges);
}
