import type { ManeuverAction } from './maneuver';
import type { RouteOrigin } from './path';
import type { Route } from './route';
import type { RouteStep } from './routeStep';
import { type GeoPoint, getDistanceMeters } from '../geometry/point';
import {
  getLengthMeters,
  getPointAtFraction,
  type Polyline,
  slicePolyline,
} from '../geometry/polyline';
import { orientFraction, reverseDirection } from '../matching/directedLink';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** Longer than one fix at 130 km/h, so a single wrong match at a junction costs no search. */
const OFF_ROUTE_METERS = 40;

/** Absorbs the rounding between the length of a link and that of the part that a route uses. */
const END_TOLERANCE_METERS = 1;

export interface RouteProgress {
  stepIndex: number;
  /** The distance along the route. */
  meters: number;
  point: GeoPoint;
  /** Whether the user travels against the route's direction. */
  isReversed: boolean;
}

export interface Instruction {
  /** `continue` leads to the end of the route. */
  action: ManeuverAction | { kind: 'continue' };
  distanceMeters: number;
  link: RoadLink;
}

function getLinkPoint({ link, fraction }: LinkPosition): GeoPoint {
  return getPointAtFraction(link.geometry, fraction).point;
}

/**
 * Where `origin` is on `route`, or null if it is not on it. A route that loops back to its first
 * link has that link twice, so the steps from `previousStepIndex` on take precedence.
 */
export function getProgress(
  { steps }: Route,
  origin: RouteOrigin,
  previousStepIndex: number,
): RouteProgress | null {
  const isOriginStep = (step: RouteStep): boolean => step.link.id === origin.link.id;
  const aheadIndex = steps.findIndex(
    (step, index) => index >= previousStepIndex && isOriginStep(step),
  );
  const stepIndex = aheadIndex === -1 ? steps.findIndex(isOriginStep) : aheadIndex;
  if (stepIndex === -1) return null;

  const { link, direction, startMeters, endMeters } = steps[stepIndex];
  const meters =
    startMeters + orientFraction(origin.fraction, direction) * getLengthMeters(link.geometry);
  if (meters > endMeters + END_TOLERANCE_METERS) return null;
  return {
    stepIndex,
    meters: Math.min(meters, endMeters),
    point: getLinkPoint(origin),
    isReversed: origin.direction === reverseDirection(direction),
  };
}

/** Whether an `origin` that is not on the route is far enough from it to need a new one. */
export function hasLeftRoute(lastProgress: RouteProgress, origin: LinkPosition): boolean {
  return getDistanceMeters(lastProgress.point, getLinkPoint(origin)) > OFF_ROUTE_METERS;
}

export function getRemainingMeters({ steps }: Route, progress: RouteProgress): number {
  return steps[steps.length - 1].endMeters - progress.meters;
}

export function getNextInstruction(route: Route, progress: RouteProgress): Instruction {
  const { link } = route.steps[progress.stepIndex];
  if (progress.isReversed) return { action: { kind: 'turnAround' }, distanceMeters: 0, link };

  const maneuver = route.maneuvers.find(({ stepIndex }) => stepIndex > progress.stepIndex);
  if (maneuver === undefined) {
    return {
      action: { kind: 'continue' },
      distanceMeters: getRemainingMeters(route, progress),
      link,
    };
  }
  const distanceMeters = route.steps[maneuver.stepIndex].startMeters - progress.meters;
  return { action: maneuver.action, distanceMeters, link: maneuver.link };
}

/** The rest of the step that the user is on. */
export function getRemainingStepPolyline({ steps }: Route, progress: RouteProgress): Polyline {
  const { polyline, startMeters, endMeters } = steps[progress.stepIndex];
  if (endMeters === startMeters) return polyline;
  return slicePolyline(polyline, (progress.meters - startMeters) / (endMeters - startMeters), 1);
}
