import type { Bounds } from '@/domain/geometry/bounds';
import type { RoadEdge } from '@/domain/routing/roadGraph';
import type { SqlConnection } from '@/services/database';

import { selectInBounds } from './linkQueries';
import { toGridBounds } from './spatialGrid';

/** The indexes are those of `LinkRecord`. One call with all paths is faster than one per path. */
const EDGE_FIELDS = `json_extract(record,
  '$[0]', '$[4]', '$[5]', '$[14].kind', '$[17]', '$[18]',
  '$[15]', '$[21][0][0]', '$[21][0][1]',
  '$[16]', '$[21][#-1][0]', '$[21][#-1][1]')`;

type EdgeFields = [
  id: string,
  roadCategory: RoadEdge['roadCategory'],
  phase: RoadEdge['phase'],
  partKind: RoadEdge['partKind'],
  travelDirection: RoadEdge['travelDirection'],
  roadType: RoadEdge['roadType'],
  startNodeId: string,
  startLat: number,
  startLon: number,
  endNodeId: string,
  endLat: number,
  endLon: number,
];

function createEdge(fields: EdgeFields, lengthMeters: number): RoadEdge {
  return {
    id: fields[0],
    roadCategory: fields[1],
    phase: fields[2],
    partKind: fields[3],
    travelDirection: fields[4],
    roadType: fields[5],
    startNodeId: fields[6],
    startLat: fields[7],
    startLon: fields[8],
    endNodeId: fields[9],
    endLat: fields[10],
    endLon: fields[11],
    lengthMeters,
  };
}

/** SQLite leaves out the geometry, so the JavaScript thread neither parses nor measures it. */
export async function getEdgesInBounds(
  connection: SqlConnection,
  bounds: Bounds,
): Promise<RoadEdge[]> {
  const { sql, parameters } = selectInBounds(toGridBounds(bounds));
  const [row] = await connection.query<{ edges: string; lengths: string }>(
    `SELECT json_group_array(${EDGE_FIELDS}) AS edges, json_group_array(length_meters) AS lengths
      FROM ${sql}`,
    parameters,
  );
  const edges: EdgeFields[] = JSON.parse(row.edges);
  const lengthsMeters: number[] = JSON.parse(row.lengths);
  return edges.map((fields, index) => createEdge(fields, lengthsMeters[index]));
}
