import { getCostPerMeter, isDrivable } from './cost';
import type { Bounds } from '../geometry/bounds';
import type { GeoPoint } from '../geometry/point';
import type { ReferencePartKind, RoadLink, TravelDirection } from '../road/roadLink';

/** The graph is loaded in blocks of about 2.2 km square. */
const BLOCK_ROWS_PER_DEGREE = 50;
const BLOCK_COLUMNS_PER_DEGREE = 25;
const BLOCKS_PER_ROW = 360 * BLOCK_COLUMNS_PER_DEGREE;

/** At least 10 m, so that a block also holds what lies beyond a connector that leaves it. */
const BLOCK_MARGIN_DEGREES = 0.0003;

const MAX_CONNECTOR_LINK_COUNT = 3;

/**
 * Nodes whose ids differ only in this many last digits share a map. Resizing one map of all nodes
 * would block the thread for over 50 ms.
 */
const SHARD_DIGIT_COUNT = 4;

/** What the search needs of a link: its ends and length in place of its geometry. */
export interface RoadEdge extends Pick<
  RoadLink,
  'id' | 'roadCategory' | 'phase' | 'roadType' | 'travelDirection' | 'startNodeId' | 'endNodeId'
> {
  partKind: ReferencePartKind | null;
  lengthMeters: number;
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
}

/** The stored road network, as routing reads it. */
export interface RoadSource {
  getEdgesInBounds(bounds: Bounds): Promise<RoadEdge[]>;
  /** Omits the links that are not stored. */
  getLinksByIds(linkIds: string[]): Promise<RoadLink[]>;
  /** Resolves after other work has had the JavaScript thread. */
  yieldThread(): Promise<void>;
}

export interface GraphNode extends GeoPoint {
  edges: GraphEdge[];
  /** The lowest cost from the origin that the search has found. */
  cost: number;
  /** The last edge of that path; null where the path starts. */
  previousEdge: GraphEdge | null;
  isSettled: boolean;
}

export interface GraphEdge {
  linkId: string;
  start: GraphNode;
  end: GraphNode;
  cost: number;
  travelDirection: TravelDirection;
}

/** The part of the car network that one search has loaded, and that search's state. */
export interface RoadGraph {
  getNode(nodeId: string, lat: number, lon: number): GraphNode;
  getNodeCount(): number;
  /** Whether `node.edges` is complete. */
  isLoaded(node: GraphNode): boolean;
  loadBlock(node: GraphNode): Promise<void>;
}

export function getOtherNode(edge: GraphEdge, node: GraphNode): GraphNode {
  return edge.start === node ? edge.end : edge.start;
}

export function canLeaveNode(edge: GraphEdge, node: GraphNode): boolean {
  return edge.travelDirection !== (edge.start === node ? 'backward' : 'forward');
}

/** NVDB joins a one-way road to a junction with a short connector that is marked two-way. */
function isExit(edge: GraphEdge, node: GraphNode, remainingLinkCount: number): boolean {
  if (!canLeaveNode(edge, node)) return false;
  if (edge.travelDirection !== 'both' || remainingLinkCount === 0) return true;
  const nextNode = getOtherNode(edge, node);
  const nextEdges = nextNode.edges.filter(({ linkId }) => linkId !== edge.linkId);
  return (
    nextEdges.length === 0 ||
    nextEdges.some((nextEdge) => isExit(nextEdge, nextNode, remainingLinkCount - 1))
  );
}

/** The links that a driver can choose between at `node`; none unless it is a junction. */
export function getExitLinkIds(node: GraphNode): string[] {
  if (node.edges.length <= 2) return [];
  return node.edges
    .filter((edge) => isExit(edge, node, MAX_CONNECTOR_LINK_COUNT))
    .map((edge) => edge.linkId);
}

function getBlockKey({ lat, lon }: GeoPoint): number {
  return (
    Math.floor(lat * BLOCK_ROWS_PER_DEGREE) * BLOCKS_PER_ROW +
    Math.floor(lon * BLOCK_COLUMNS_PER_DEGREE)
  );
}

function getBlockBounds(blockKey: number): Bounds {
  const row = Math.floor(blockKey / BLOCKS_PER_ROW);
  const column = blockKey % BLOCKS_PER_ROW;
  return {
    south: row / BLOCK_ROWS_PER_DEGREE - BLOCK_MARGIN_DEGREES,
    west: column / BLOCK_COLUMNS_PER_DEGREE - BLOCK_MARGIN_DEGREES,
    north: (row + 1) / BLOCK_ROWS_PER_DEGREE + BLOCK_MARGIN_DEGREES,
    east: (column + 1) / BLOCK_COLUMNS_PER_DEGREE + BLOCK_MARGIN_DEGREES,
  };
}

export function createRoadGraph(source: RoadSource): RoadGraph {
  const nodeShards = new Map<string, Map<string, GraphNode>>();
  const loadedBlockKeys = new Set<number>();
  let nodeCount = 0;

  function getNode(nodeId: string, lat: number, lon: number): GraphNode {
    const shardKey = nodeId.slice(0, -SHARD_DIGIT_COUNT);
    let shard = nodeShards.get(shardKey);
    if (shard === undefined) {
      shard = new Map();
      nodeShards.set(shardKey, shard);
    }
    let node = shard.get(nodeId);
    if (node === undefined) {
      node = { lat, lon, edges: [], cost: Infinity, previousEdge: null, isSettled: false };
      shard.set(nodeId, node);
      nodeCount++;
    }
    return node;
  }

  /** A link in several blocks is added once for each, which changes no path. */
  function addEdge(roadEdge: RoadEdge): void {
    const { id, roadCategory, roadType, partKind, lengthMeters, travelDirection } = roadEdge;
    const start = getNode(roadEdge.startNodeId, roadEdge.startLat, roadEdge.startLon);
    const end = getNode(roadEdge.endNodeId, roadEdge.endLat, roadEdge.endLon);
    const cost = lengthMeters * getCostPerMeter(roadCategory, roadType, partKind);
    const edge = { linkId: id, start, end, cost, travelDirection };
    start.edges.push(edge);
    end.edges.push(edge);
  }

  return {
    getNode,
    getNodeCount: () => nodeCount,
    isLoaded: (node) => loadedBlockKeys.has(getBlockKey(node)),
    async loadBlock(node) {
      const blockKey = getBlockKey(node);
      const roadEdges = await source.getEdgesInBounds(getBlockBounds(blockKey));
      roadEdges.filter(isDrivable).forEach(addEdge);
      loadedBlockKeys.add(blockKey);
    },
  };
}
