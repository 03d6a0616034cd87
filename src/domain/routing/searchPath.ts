import TinyQueue from 'tinyqueue';

import { getLinkCost, TURN_AROUND_COST } from './cost';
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
import {
  type DirectedLink,
  isAgainstTraffic,
  METER_DIRECTIONS,
  orientFraction,
  reverseDirection,
} from '../matching/directedLink';
import type { MeterDirection } from '../matching/roadMatch';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** About 10 ms of work without a JIT. */
const NODES_PER_TASK = 2000;

/** Bounds the memory of one search; the largest county has fewer nodes. */
const MAX_NODE_COUNT = 450_000;

/** A destination that can be reached from this many nodes is taken to be on the main network. */
const MAX_ISOLATED_NODE_COUNT = 500;

export interface RouteOrigin extends LinkPosition {
  /** The direction of travel; null if it is unknown. */
  direction: MeterDirection | null;
}

export interface PathStep {
  linkId: string;
  direction: MeterDirection;
  /** The links that traffic can take from the node at which the step ends. */
  exitLinkIds: string[];
}

export interface Path {
  cost: number;
  steps: PathStep[];
}

export type SearchFailure = 'unreachable' | 'tooFar';

/** The part of a link between a node and the origin or the destination. */
interface Terminal {
  node: GraphNode;
  direction: MeterDirection;
  cost: number;
}

function getLegalDirections(link: RoadLink): MeterDirection[] {
  return METER_DIRECTIONS.filter((direction) => !isAgainstTraffic({ link, direction }));
}

function getEndNode(graph: RoadGraph, { link, direction }: DirectedLink): GraphNode {
  return direction === 'ascending'
    ? graph.getNode(link.endNodeId, ...link.geometry[link.geometry.length - 1])
    : graph.getNode(link.startNodeId, ...link.geometry[0]);
}

function getDepartures(graph: RoadGraph, origin: RouteOrigin): Terminal[] {
  const { link, fraction } = origin;
  return getLegalDirections(link).map((direction) => ({
    node: getEndNode(graph, { link, direction }),
    direction,
    cost:
      (1 - orientFraction(fraction, direction)) * getLinkCost(link) +
      (origin.direction === reverseDirection(direction) ? TURN_AROUND_COST : 0),
  }));
}

function getApproaches(graph: RoadGraph, { link, fraction }: LinkPosition): Terminal[] {
  return getLegalDirections(link).map((direction) => ({
    node: getEndNode(graph, { link, direction: reverseDirection(direction) }),
    direction,
    cost: orientFraction(fraction, direction) * getLinkCost(link),
  }));
}

/** The path that stays on one link, if there is one. */
function getDirectPath(
  origin: RouteOrigin,
  destination: LinkPosition,
  departures: Terminal[],
): Path | null {
  if (origin.link.id !== destination.link.id) return null;
  const paths = departures.flatMap(({ direction, cost }) => {
    const destinationShare = orientFraction(destination.fraction, direction);
    if (destinationShare < orientFraction(origin.fraction, direction)) return [];
    return {
      cost: cost - (1 - destinationShare) * getLinkCost(origin.link),
      steps: [{ linkId: origin.link.id, direction, exitLinkIds: [] }],
    };
  });
  return paths.sort((a, b) => a.cost - b.cost)[0] ?? null;
}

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

function createStep(linkId: string, direction: MeterDirection, endNode: GraphNode): PathStep {
  const exits = endNode.edges.filter((edge) => canLeaveNode(edge, endNode));
  return { linkId, direction, exitLinkIds: exits.map((edge) => edge.linkId) };
}

/** The steps from the origin to `lastNode`. */
function traceSteps(origin: RouteOrigin, departures: Terminal[], lastNode: GraphNode): PathStep[] {
  const steps: PathStep[] = [];
  let node = lastNode;
  for (let edge = node.previousEdge; edge !== null; edge = node.previousEdge) {
    steps.push(createStep(edge.linkId, edge.end === node ? 'ascending' : 'descending', node));
    node = getOtherNode(edge, node);
  }
  const [departure] = departures.filter(
    (terminal) => terminal.node === node && terminal.cost === node.cost,
  );
  steps.push(createStep(origin.link.id, departure.direction, node));
  return steps.reverse();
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
