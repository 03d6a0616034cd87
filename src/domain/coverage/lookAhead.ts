import { millisecondsInDay } from 'date-fns/constants';

import {
  getRequestBatch,
  getTileBounds,
  getTileKeysInBounds,
  parseTileKey,
  type TileKey,
} from './tile';
import { getBoundsAround } from '../geometry/bounds';
import { type GeoPoint, getDistanceMeters, movePoint } from '../geometry/point';
import { CANDIDATE_RADIUS_METERS } from '../matching/candidates';
import type { PositionFix } from '../position/positionFix';

export const LOOK_AHEAD_INTERVAL_MS = 10_000;
const TILE_LIFETIME_MS = millisecondsInDay;

/** Fetched in every direction, also when standing still. */
const SURROUNDINGS_RADIUS_METERS = 1000;
const CORRIDOR_HALF_WIDTH_METERS = 500;

/** The spacing of the points that define a corridor. */
export const CORRIDOR_STEP_METERS = 500;

/** Points in a straight line from `start`, which is excluded, to `distanceMeters` from it. */
export function getPointsAlongBearing(
  start: GeoPoint,
  bearingDegrees: number,
  distanceMeters: number,
): GeoPoint[] {
  const stepCount = Math.ceil(distanceMeters / CORRIDOR_STEP_METERS);
  return Array.from({ length: stepCount }, (_, index) =>
    movePoint(start, bearingDegrees, (distanceMeters * (index + 1)) / stepCount),
  );
}

function getDistanceToTile(point: GeoPoint, tileKey: TileKey): number {
  const { south, west, north, east } = getTileBounds(parseTileKey(tileKey));
  return getDistanceMeters(point, {
    lat: Math.min(north, Math.max(south, point.lat)),
    lon: Math.min(east, Math.max(west, point.lon)),
  });
}

/** The one to four tiles that must be complete to match a fix at `point`. */
export function getPositionTileKeys(point: GeoPoint): TileKey[] {
  return getTileKeysInBounds(getBoundsAround(point, CANDIDATE_RADIUS_METERS));
}

/** The tiles around `fix`, along its heading and along `roadPoints`, nearest first. */
export function getLookAheadTileKeys(
  fix: PositionFix,
  roadPoints: GeoPoint[],
  lookAheadMeters: number,
): TileKey[] {
  const headingPoints =
    fix.heading === null ? [] : getPointsAlongBearing(fix, fix.heading, lookAheadMeters);
  const tileKeys = new Set([
    ...getTileKeysInBounds(getBoundsAround(fix, SURROUNDINGS_RADIUS_METERS)),
    ...[...headingPoints, ...roadPoints].flatMap((point) =>
      getTileKeysInBounds(getBoundsAround(point, CORRIDOR_HALF_WIDTH_METERS)),
    ),
  ]);
  return [...tileKeys]
    .map((tileKey) => ({ tileKey, distanceMeters: getDistanceToTile(fix, tileKey) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ tileKey }) => tileKey);
}

/** A tile that no ready county covers. */
export interface UncoveredTile {
  tileKey: TileKey;
  /** Null when the tile is not cached. */
  fetchedAtMs: number | null;
}

/**
 * The missing tiles, or the expired ones when none is missing. One request cannot hold both,
 * because its change token applies to all of its tiles.
 */
export function getTilesToRequest(tiles: UncoveredTile[], nowMs: number): TileKey[] {
  const missingTiles = tiles.filter(({ fetchedAtMs }) => fetchedAtMs === null);
  const expiredTiles = tiles.filter(
    ({ fetchedAtMs }) => fetchedAtMs !== null && Math.abs(nowMs - fetchedAtMs) > TILE_LIFETIME_MS,
  );
  const dueTiles = missingTiles.length > 0 ? missingTiles : expiredTiles;
  return getRequestBatch(dueTiles.map(({ tileKey }) => tileKey));
}
