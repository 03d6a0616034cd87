import type { RoadLink } from './roadLink';
import type { Polyline } from '../geometry/polyline';

/** Joins links that follow one another into long polylines, since a map pays for each line. */
export function joinLinks(links: RoadLink[]): { id: string; polyline: Polyline }[] {
  const unusedByStartNode = new Map<string, RoadLink[]>();
  for (const link of links) {
    unusedByStartNode.set(link.startNodeId, [
      ...(unusedByStartNode.get(link.startNodeId) ?? []),
      link,
    ]);
  }
  const endNodeIds = new Set(links.map((link) => link.endNodeId));
  const firstLinks = links.filter((link) => !endNodeIds.has(link.startNodeId));

  return [...firstLinks, ...links].flatMap(({ startNodeId }) => {
    let link = unusedByStartNode.get(startNodeId)?.pop();
    if (link === undefined) return [];
    const line = { id: link.id, polyline: [link.geometry[0]] };
    while (link !== undefined) {
      line.polyline.push(...link.geometry.slice(1));
      link = unusedByStartNode.get(link.endNodeId)?.pop();
    }
    return [line];
  });
}
