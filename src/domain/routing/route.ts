import { getManeuver, type Maneuver, mergeManeuvers } from './maneuver';
import type { PathStep, RouteOrigin } from './path';
import type { RoadSource } from './roadGraph';
import { getTravelPolyline, type RouteStep } from './routeStep';
import { type SearchFailure, searchPath } from './searchPath';
import type { GeoPoint } from '../geometry/point';
import { getLengthMeters, getPointAtFraction, slicePolyline } from '../geometry/polyline';
import { type DirectedLink, orientFraction } from '../matching/directedLink';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** About 15 ms of work without a JIT. */
const STEPS_PER_TASK = 400;

export interface Route {
  steps: RouteStep[];
  maneuvers: Maneuver[];
  endPoint: GeoPoint;
}

function getBranches({ link, direction }: DirectedLink, exitLinks: RoadLink[]): DirectedLink[] {
  const nodeId = direction === 'ascending' ? link.endNodeId : link.startNodeId;
  return exitLinks.map((exitLink) => ({
    link: exitLink,
    direction: exitLink.startNodeId === nodeId ? 'ascending' : 'descending',
  }));
}

async function loadLinks(
  source: RoadSource,
  pathSteps: PathStep[],
): Promise<Map<string, RoadLink>> {
  const linkIds = new Set(pathSteps.flatMap(({ linkId, exitLinkIds }) => [linkId, ...exitLinkIds]));
  const links = await source.getLinksByIds([...linkIds]);
  return new Map(links.map((link) => [link.id, link]));
}

/** Null if an update has removed one of the links since the search. */
async function loadSteps(
  source: RoadSource,
  pathSteps: PathStep[],
  endFraction: number,
): Promise<RouteStep[] | null> {
  const steps: RouteStep[] = [];
  let links = new Map<string, RoadLink>();
  for (let index = 0; index < pathSteps.length; index++) {
    if (index % STEPS_PER_TASK === 0) {
      links = await loadLinks(source, pathSteps.slice(index, index + STEPS_PER_TASK));
    }
    const { linkId, direction, exitLinkIds } = pathSteps[index];
    const link = links.get(linkId);
    if (link === undefined) return null;

    const branchLinks = [...new Set(exitLinkIds)]
      .filter((exitLinkId) => exitLinkId !== linkId && exitLinkId !== pathSteps[index + 1].linkId)
      .flatMap((exitLinkId) => links.get(exitLinkId) ?? []);
    const polyline =
      index === pathSteps.length - 1
        ? slicePolyline(link.geometry, orientFraction(0, direction), endFraction)
        : getTravelPolyline({ link, direction });
    const startMeters = index === 0 ? 0 : steps[index - 1].endMeters;
    steps.push({
      link,
      direction,
      polyline,
      startMeters,
      endMeters: startMeters + getLengthMeters(polyline),
      branches: getBranches({ link, direction }, branchLinks),
    });
  }
  return steps;
}

async function findManeuvers(source: RoadSource, steps: RouteStep[]): Promise<Maneuver[]> {
  const maneuvers: Maneuver[] = [];
  for (let stepIndex = 1; stepIndex < steps.length; stepIndex++) {
    if (stepIndex % STEPS_PER_TASK === 0) await source.yieldThread();
    const maneuver = getManeuver(steps, stepIndex);
    if (maneuver === null) continue;
    const lastIndex = maneuvers.length - 1;
    const merged = lastIndex < 0 ? null : mergeManeuvers(steps, maneuvers[lastIndex], maneuver);
    if (merged === null) maneuvers.push(maneuver);
    else maneuvers[lastIndex] = merged;
  }
  return maneuvers;
}

/** The cheapest legal route by car, with its geometry and manoeuvres. */
export async function findRoute(
  source: RoadSource,
  origin: RouteOrigin,
  destination: LinkPosition,
): Promise<Route | SearchFailure> {
  const path = await searchPath(source, origin, destination);
  if (typeof path === 'string') return path;
  const steps = await loadSteps(source, path.steps, destination.fraction);
  if (steps === null) return 'unreachable';

  const maneuvers = await findManeuvers(source, steps);
  const endPoint = getPointAtFraction(destination.link.geometry, destination.fraction).point;
  return { steps, maneuvers, endPoint };
}
