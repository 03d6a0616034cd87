import TinyQueue from 'tinyqueue';

import type { LinkPosition, RoadLink } from '@/domain/road/roadLink';
import { getLinkCost } from '@/domain/routing/cost';

export interface WeightedLink extends Pick<
  RoadLink,
  'startNodeId' | 'endNodeId' | 'travelDirection'
> {
  cost: number;
}

/** The links that join `position`, as a node called `nodeId`, to the ends of its link. */
function splitLink({ link, fraction }: LinkPosition, nodeId: string): WeightedLink[] {
  const cost = getLinkCost(link);
  return [
    { ...link, endNodeId: nodeId, cost: cost * fraction },
    { ...link, startNodeId: nodeId, cost: cost * (1 - fraction) },
  ];
}

function joinOnOneLink(origin: LinkPosition, destination: LinkPosition): WeightedLink[] {
  if (origin.link.id !== destination.link.id) return [];
  const span = destination.fraction - origin.fraction;
  const [startNodeId, endNodeId] =
    span >= 0 ? ['origin', 'destination'] : ['destination', 'origin'];
  return [
    { ...origin.link, startNodeId, endNodeId, cost: getLinkCost(origin.link) * Math.abs(span) },
  ];
}

/** The reference for the route search: Dijkstra's algorithm. Null if there is no path. */
export function getDijkstraCost(
  links: WeightedLink[],
  origin: LinkPosition,
  destination: LinkPosition,
): number | null {
  const arcsByNodeId = new Map<string, { nodeId: string; cost: number }[]>();

  function addArc(fromNodeId: string, nodeId: string, cost: number): void {
    const arcs = arcsByNodeId.get(fromNodeId);
    if (arcs) arcs.push({ nodeId, cost });
    else arcsByNodeId.set(fromNodeId, [{ nodeId, cost }]);
  }

  links
    .concat(
      splitLink(origin, 'origin'),
      splitLink(destination, 'destination'),
      joinOnOneLink(origin, destination),
    )
    .forEach(({ startNodeId, endNodeId, travelDirection, cost }) => {
      if (travelDirection !== 'backward') addArc(startNodeId, endNodeId, cost);
      if (travelDirection !== 'forward') addArc(endNodeId, startNodeId, cost);
    });

  const costs = new Map([['origin', 0]]);
  const queue = new TinyQueue([{ nodeId: 'origin', cost: 0 }], (a, b) => a.cost - b.cost);
  for (let entry = queue.pop(); entry !== undefined; entry = queue.pop()) {
    if (entry.nodeId === 'destination') return entry.cost;
    if (entry.cost !== costs.get(entry.nodeId)) continue;
    for (const arc of arcsByNodeId.get(entry.nodeId) ?? []) {
      const cost = entry.cost + arc.cost;
      if (cost >= (costs.get(arc.nodeId) ?? Infinity)) continue;
      costs.set(arc.nodeId, cost);
      queue.push({ nodeId: arc.nodeId, cost });
    }
  }
  return null;
}
