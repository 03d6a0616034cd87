import { getLinkCost, TURN_AROUND_COST } from './cost';
import { getExitLinkIds, getOtherNode, type GraphNode, type RoadGraph } from './roadGraph';
import {
  type DirectedLink,
  isAgainstTraffic,
  METER_DIRECTIONS,
  orientFraction,
  reverseDirection,
} from '../matching/directedLink';
import type { MeterDirection } from '../matching/roadMatch';
import type { LinkPosition, RoadLink } from '../road/roadLink';

export interface RouteOrigin extends LinkPosition {
  /** The direction of travel; null if it is unknown. */
  direction: MeterDirection | null;
}

export interface PathStep {
  linkId: string;
  direction: MeterDirection;
  /** The links that traffic can take, if the step ends at a junction. */
  exitLinkIds: string[];
}

export interface Path {
  cost: number;
  steps: PathStep[];
}

/** The part of a link between a node and the origin or the destination. */
export interface Terminal {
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

export function getDepartures(graph: RoadGraph, origin: RouteOrigin): Terminal[] {
  const { link, fraction } = origin;
  return getLegalDirections(link).map((direction) => ({
    node: getEndNode(graph, { link, direction }),
    direction,
    cost:
      (1 - orientFraction(fraction, direction)) * getLinkCost(link) +
      (origin.direction === reverseDirection(direction) ? TURN_AROUND_COST : 0),
  }));
}

export function getApproaches(graph: RoadGraph, { link, fraction }: LinkPosition): Terminal[] {
  return getLegalDirections(link).map((direction) => ({
    node: getEndNode(graph, { link, direction: reverseDirection(direction) }),
    direction,
    cost: orientFraction(fraction, direction) * getLinkCost(link),
  }));
}

/** The path that stays on one link, if there is one. */
export function getDirectPath(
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

function createStep(linkId: string, direction: MeterDirection, endNode: GraphNode): PathStep {
  return { linkId, direction, exitLinkIds: getExitLinkIds(endNode) };
}

/** The steps from the origin to `lastNode`. */
export function traceSteps(
  origin: RouteOrigin,
  departures: Terminal[],
  lastNode: GraphNode,
): PathStep[] {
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
