import { getTileKey } from '@/domain/coverage/tile';
import { isInNorway } from '@/domain/geometry/norway';
import type { GeoPoint } from '@/domain/geometry/point';
import { toPoint } from '@/domain/geometry/polyline';
import type { RoadMatch, RoadPoint } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';
import { isDrivable } from '@/domain/routing/cost';
import type { RouteOrigin } from '@/domain/routing/path';
import type { RoadSource } from '@/domain/routing/roadGraph';
import { findRoute, type Route } from '@/domain/routing/route';
import type { SearchFailure } from '@/domain/routing/searchPath';
import type { NavigationTarget } from '@/domain/routing/target';

import { findNearestRoad, getNearestRoadPoint, type NearestRoadFailure } from './nearestRoad';
import type { RoadStore } from './roads/roadStore';

const COVERAGE_SAMPLE_COUNT = 50;

export interface RouteFailure {
  reason: SearchFailure | NearestRoadFailure;
  /** With the reason `missingData`, a point whose county would help. */
  missingPoint: GeoPoint | null;
}

/** Where a route from the user starts: on the matched link, or on the nearest one for cars. */
export async function findOrigin(
  roads: RoadStore,
  match: RoadMatch | null,
  fix: GeoPoint,
): Promise<RouteOrigin | RouteFailure> {
  if (match !== null && isDrivable(match.link)) return match;
  const nearest = await findNearestRoad(roads, fix, isDrivable);
  if (typeof nearest !== 'string') return { ...nearest, direction: null };
  return { reason: nearest, missingPoint: nearest === 'missingData' ? fix : null };
}

export async function loadTargetLink(
  roads: RoadStore,
  { linkId }: NavigationTarget,
): Promise<RoadLink | null> {
  const links = linkId === null ? [] : await roads.getLinksByIds([linkId]);
  return links[0] ?? null;
}

async function findDestination(
  roads: RoadStore,
  target: NavigationTarget,
): Promise<RoadPoint | NearestRoadFailure> {
  const link = await loadTargetLink(roads, target);
  const roadPoint = link !== null && isDrivable(link) ? getNearestRoadPoint([link], target) : null;
  return roadPoint ?? findNearestRoad(roads, target, isDrivable);
}

/**
 * A point without road data on the straight line between two points: `to` itself, or else the
 * middle of the gap, which is clear of the counties around it.
 */
async function findMissingPoint(
  roads: RoadStore,
  from: GeoPoint,
  to: GeoPoint,
): Promise<GeoPoint | null> {
  const samples = Array.from({ length: COVERAGE_SAMPLE_COUNT }, (_, index) => {
    const share = index / COVERAGE_SAMPLE_COUNT;
    const point = {
      lat: to.lat + (from.lat - to.lat) * share,
      lon: to.lon + (from.lon - to.lon) * share,
    };
    return { point, tileKey: getTileKey(point) };
  });
  const uncoveredTiles = await roads.getUncoveredTiles(samples.map(({ tileKey }) => tileKey));
  const missingTileKeys = uncoveredTiles
    .filter(({ fetchedAtMs }) => fetchedAtMs === null)
    .map(({ tileKey }) => tileKey);
  if (missingTileKeys.includes(samples[0].tileKey)) return samples[0].point;
  const gap = samples.filter(
    ({ point, tileKey }) => missingTileKeys.includes(tileKey) && isInNorway(point),
  );
  return gap[Math.floor(gap.length / 2)]?.point ?? null;
}

/** The route to `target` over the stored roads, or the reason why there is none. */
export async function planRoute(
  roads: RoadStore,
  source: RoadSource,
  origin: RouteOrigin,
  target: NavigationTarget,
): Promise<Route | RouteFailure> {
  const destination = await findDestination(roads, target);
  const result =
    typeof destination === 'string' ? destination : await findRoute(source, origin, destination);
  if (typeof result !== 'string') return result;
  if (result === 'noRoadNearby') return { reason: result, missingPoint: null };

  const missingPoint = await findMissingPoint(roads, toPoint(origin.link.geometry[0]), target);
  return { reason: missingPoint === null ? result : 'missingData', missingPoint };
}
