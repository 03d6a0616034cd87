import TinyQueue from 'tinyqueue';

import {
  getApproaches,
  getDepartures,
  getDirectPath,
  type Path,
  type RouteOrigin,
  type Terminal,
  traceSteps,
} from './path';
import {
  canLeaveNode,
  createRoadGraph,
  getOtherNode,
  type GraphEdge,
  type GraphNode,
  type RoadGraph,
  type RoadSource,
} from './roadGraph';
import {
  type GeoPoint,
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
} from '../geometry/point';
import { getPointAtFraction } from '../geometry/polyline';
import type { LinkPosition } from '../road/roadLink';

/** About 10 ms of work without a JIT. */
const NODES_PER_TASK = 2000;

/** Bounds the memory of one search; the largest county has fewer nodes. */
const MAX_NODE_COUNT = 450_000;

/** A destination that can be reached from this many nodes is taken to be on the main network. */
const MAX_ISOLATED_NODE_COUNT = 500;

export type SearchFailure = 'unreachable' | 'tooFar';

/** Searches backwards a little, so that a road on an island does not cost a search of the county. */
async function isIsolated(
  graph: RoadGraph,
  approaches: Terminal[],
  departures: Terminal[],
): Promise<boolean> {
  const nodes = new Set(approaches.map(({ node }) => node));
  for (const node of nodes) {
    if (nodes.size > MAX_ISOLATED_NODE_COUNT) return false;
    if (departures.some((departure) => departure.node === node)) return false;
    if (!graph.isLoaded(node)) await graph.loadBlock(node);
    for (const edge of node.edges) {
      const neighbor = getOtherNode(edge, node);
      if (canLeaveNode(edge, neighbor)) nodes.add(neighbor);
    }
  }
  return true;
}

/** The distance in a plane that is scaled for the northern end, where a degree is shortest. */
function createHeuristic(
  origin: LinkPosition,
  destination: LinkPosition,
): (from: GeoPoint) => number {
  const { lat, lon } = getPointAtFraction(destination.link.geometry, destination.fraction).point;
  const metersPerDegreeLongitude = getMetersPerDegreeLongitude(
    Math.max(lat, origin.link.geometry[0][0]),
  );
  return (from) =>
    Math.hypot(
      (from.lat - lat) * METERS_PER_DEGREE_LATITUDE,
      (from.lon - lon) * metersPerDegreeLongitude,
    );
}

/** A* over the car network, which is loaded block by block as the search reaches it. */
export async function searchPath(
  source: RoadSource,
  origin: RouteOrigin,
  destination: LinkPosition,
): Promise<Path | SearchFailure> {
  const graph = createRoadGraph(source);
  const departures = getDepartures(graph, origin);
  const approaches = getApproaches(graph, destination);
  let bestPath = getDirectPath(origin, destination, departures);
  if (bestPath === null && (await isIsolated(graph, approaches, departures))) return 'unreachable';

  const estimateCost = createHeuristic(origin, destination);
  const queue = new TinyQueue<{ node: GraphNode; priority: number }>(
    [],
    (a, b) => a.priority - b.priority,
  );

  function relaxNode(node: GraphNode, cost: number, previousEdge: GraphEdge | null): void {
    if (cost >= node.cost || node.isSettled) return;
    node.cost = cost;
    node.previousEdge = previousEdge;
    queue.push({ node, priority: cost + estimateCost(node) });
  }

  function completePath({ node, direction, cost }: Terminal): void {
    if (bestPath !== null && node.cost + cost >= bestPath.cost) return;
    const steps = traceSteps(origin, departures, node);
    const lastStep = steps[steps.length - 1];
    const isUTurn = lastStep.linkId === destination.link.id && lastStep.direction !== direction;
    if (isUTurn) return;
    steps.push({ linkId: destination.link.id, direction, exitLinkIds: [] });
    bestPath = { cost: node.cost + cost, steps };
  }

  function settleNode(node: GraphNode): void {
    node.isSettled = true;
    for (const approach of approaches) {
      if (approach.node === node) completePath(approach);
    }
    for (const edge of node.edges) {
      // Re-entering the origin's link would be a U-turn that escapes `TURN_AROUND_COST`.
      if (canLeaveNode(edge, node) && edge.linkId !== origin.link.id) {
        relaxNode(getOtherNode(edge, node), node.cost + edge.cost, edge);
      }
    }
  }

  departures.forEach(({ node, cost }) => relaxNode(node, cost, null));
  let taskNodeCount = 0;
  for (let entry = queue.pop(); entry !== undefined; entry = queue.pop()) {
    const { node, priority } = entry;
    if (bestPath !== null && priority >= bestPath.cost) break;
    if (node.isSettled) continue;
    if (!graph.isLoaded(node)) {
      if (graph.getNodeCount() > MAX_NODE_COUNT) return 'tooFar';
      await graph.loadBlock(node);
      taskNodeCount = 0;
    } else if (++taskNodeCount === NODES_PER_TASK) {
      await source.yieldThread();
      taskNodeCount = 0;
    }
    settleNode(node);
  }
  return bestPath ?? 'unreachable';
}
