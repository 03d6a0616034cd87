import { createLinkIndex } from '@/domain/matching/linkIndex';
import { INITIAL_MATCHER_STATE, type MatcherState, matchFix } from '@/domain/matching/matcher';
import type { PositionFix } from '@/domain/position/positionFix';
import { getLinkMeter } from '@/domain/reference/roadReference';
import type { RoadLink } from '@/domain/road/roadLink';

import { getFixTime } from '../fixtures/drives';
import { createLink, parseOffsets } from '../fixtures/links';

/** About the median length of an NVDB segment in a town. */
const LINK_METERS = 20;

/**
 * A road of short links with the ids `<name>-0`, `<name>-1` and so on, and `name` as its street
 * name. Roads are connected where their paths share a point, and nowhere else.
 */
export function createRoadLinks(
  name: string,
  path: string,
  fields: Partial<RoadLink> = {},
): RoadLink[] {
  const corners = parseOffsets(path);
  const nodes = [{ id: String(corners[0]), offset: corners[0], meter: fields.fromMeter ?? 0 }];
  for (const corner of corners.slice(1)) {
    const { offset: start, meter: startMeter } = nodes[nodes.length - 1];
    const [east, north] = [corner[0] - start[0], corner[1] - start[1]];
    const linkCount = Math.ceil(Math.hypot(east, north) / LINK_METERS);
    for (let count = 1; count <= linkCount; count++) {
      const share = count / linkCount;
      nodes.push({
        id: share === 1 ? String(corner) : `${name}-${nodes.length}`,
        offset: [start[0] + share * east, start[1] + share * north],
        meter: startMeter + share * Math.hypot(east, north),
      });
    }
  }
  return nodes.slice(1).map((end, index) =>
    createLink(`${name}-${index}`, [nodes[index].offset, end.offset], {
      ...fields,
      streetName: name,
      startNodeId: nodes[index].id,
      endNodeId: end.id,
      fromMeter: nodes[index].meter,
      toMeter: end.meter,
    }),
  );
}

/** The fixes of `parts` in order, one per second. */
export function joinDrives(...parts: PositionFix[][]): PositionFix[] {
  return parts.flat().map((fix, index) => ({ ...fix, time: getFixTime(index) }));
}

/** The state after each fix. */
export function matchFixes(
  links: RoadLink[],
  fixes: PositionFix[],
  initialState: MatcherState = INITIAL_MATCHER_STATE,
): MatcherState[] {
  const linkIndex = createLinkIndex(links);
  let state = initialState;
  return fixes.map((fix) => (state = matchFix(state, fix, linkIndex)));
}

export function getFinalState(...parameters: Parameters<typeof matchFixes>): MatcherState {
  const states = matchFixes(...parameters);
  return states[states.length - 1];
}

export function getRoadName({ match }: MatcherState): string | null {
  return match && match.link.streetName;
}

export function getMeter({ match }: MatcherState): number | null {
  return match && getLinkMeter(match);
}

/** The names of the matched roads, without consecutive repeats; null stands for no match. */
export function getRoadSequence(states: MatcherState[]): (string | null)[] {
  return states.map(getRoadName).filter((name, index, names) => name !== names[index - 1]);
}
