import { getTravelPolyline, type RouteStep } from './routeStep';
import { getBearingDegrees, getTurnDegrees } from '../geometry/bearing';
import type { GeoPoint } from '../geometry/point';
import { getLengthMeters, getPointAtFraction, type Polyline, toPoint } from '../geometry/polyline';
import { isOppositeCarriageway, isSameRoad } from '../matching/roadIdentity';
import type { RoadLink } from '../road/roadLink';

/** Bearings are taken over this distance, because NVDB joins roads with short angled links. */
const BEARING_SPAN_METERS = 25;
const MIN_TURN_DEGREES = 40;
const MIN_U_TURN_DEGREES = 150;

/** Two ways on that differ by less than this are a fork. */
const MAX_FORK_DEGREES = 35;

/** NVDB draws one crossroads with a node for each carriageway, island and driveway. */
const MAX_JUNCTION_METERS = 15;

type Side = 'left' | 'right';

export type ManeuverAction =
  | { kind: 'turn' | 'fork' | 'ramp'; side: Side }
  /** `exitNumber` is null when the route ends in the roundabout. */
  | { kind: 'roundabout'; exitNumber: number | null }
  | { kind: 'roundaboutExit' | 'ferry' | 'turnAround' };

export interface Maneuver {
  action: ManeuverAction;
  /** The step at whose start the manoeuvre is made. */
  stepIndex: number;
  /** A link of the road that it leads onto. */
  link: RoadLink;
}

function getPointAtMeters(polyline: Polyline, meters: number): GeoPoint {
  const fraction = meters <= 0 ? 0 : Math.min(1, meters / getLengthMeters(polyline));
  return getPointAtFraction(polyline, fraction).point;
}

/** The point of the route that lies `offsetMeters` after the start of a step, or before it. */
function getRoutePoint(steps: RouteStep[], stepIndex: number, offsetMeters: number): GeoPoint {
  const meters = steps[stepIndex].startMeters + offsetMeters;
  let index = stepIndex;
  while (index > 0 && steps[index].startMeters > meters) index--;
  while (index < steps.length - 1 && steps[index].endMeters < meters) index++;
  return getPointAtMeters(getTravelPolyline(steps[index]), meters - steps[index].startMeters);
}

function getSide(turnDegrees: number): Side {
  return turnDegrees < 0 ? 'left' : 'right';
}

/** Null where a driver who gets no instruction would stay on the route. */
function getJunctionAction(steps: RouteStep[], stepIndex: number): ManeuverAction | null {
  const previous = steps[stepIndex - 1];
  const { link, polyline } = steps[stepIndex];
  const junction = toPoint(polyline[0]);
  const entryBearing = getBearingDegrees(
    getRoutePoint(steps, stepIndex, -BEARING_SPAN_METERS),
    junction,
  );
  const getTurnTowards = (point: GeoPoint): number =>
    getTurnDegrees(entryBearing, getBearingDegrees(junction, point));

  const turnDegrees = getTurnTowards(getRoutePoint(steps, stepIndex, BEARING_SPAN_METERS));
  const [straightestBranch] = previous.branches
    .map((branch) => ({
      link: branch.link,
      turnDegrees: getTurnTowards(getPointAtMeters(getTravelPolyline(branch), BEARING_SPAN_METERS)),
    }))
    .sort((a, b) => Math.abs(a.turnDegrees) - Math.abs(b.turnDegrees));
  const forkDegrees = getTurnDegrees(straightestBranch.turnDegrees, turnDegrees);
  const staysOnRoad = isSameRoad(previous.link, link);

  if (Math.abs(turnDegrees) >= MIN_U_TURN_DEGREES && staysOnRoad) return { kind: 'turnAround' };
  if (Math.abs(turnDegrees) >= MIN_TURN_DEGREES) {
    const isBend =
      staysOnRoad &&
      Math.abs(turnDegrees) + MAX_FORK_DEGREES < Math.abs(straightestBranch.turnDegrees);
    return isBend ? null : { kind: 'turn', side: getSide(turnDegrees) };
  }
  if (link.roadType === 'ramp' && previous.link.roadType !== 'ramp') {
    return { kind: 'ramp', side: getSide(forkDegrees) };
  }
  const passesSideRoad = staysOnRoad && !isSameRoad(previous.link, straightestBranch.link);
  if (passesSideRoad || Math.abs(forkDegrees) >= MAX_FORK_DEGREES) return null;
  return { kind: 'fork', side: getSide(forkDegrees) };
}

function isRoundabout({ link }: { link: RoadLink }): boolean {
  return link.roadType === 'roundabout';
}

function getRoundaboutManeuver(steps: RouteStep[], stepIndex: number): Maneuver {
  let exitNumber = 1;
  for (let index = stepIndex; index < steps.length - 1; index++) {
    const next = steps[index + 1];
    if (!isRoundabout(next))
      return { action: { kind: 'roundabout', exitNumber }, stepIndex, link: next.link };
    exitNumber += steps[index].branches.filter((branch) => !isRoundabout(branch)).length;
  }
  return {
    action: { kind: 'roundabout', exitNumber: null },
    stepIndex,
    link: steps[stepIndex].link,
  };
}

/** The manoeuvre from the step before `stepIndex` onto that step, if one is needed. */
export function getManeuver(steps: RouteStep[], stepIndex: number): Maneuver | null {
  const previous = steps[stepIndex - 1];
  const { link } = steps[stepIndex];
  if (isRoundabout({ link }))
    return isRoundabout(previous) ? null : getRoundaboutManeuver(steps, stepIndex);
  if (isRoundabout(previous)) return { action: { kind: 'roundaboutExit' }, stepIndex, link };
  if (link.roadType === 'ferry') {
    return previous.link.roadType === 'ferry'
      ? null
      : { action: { kind: 'ferry' }, stepIndex, link };
  }
  const action = previous.branches.length === 0 ? null : getJunctionAction(steps, stepIndex);
  return action && { action, stepIndex, link };
}

function getActionSide(action: ManeuverAction): Side | null {
  if (action.kind === 'turnAround') return 'left';
  return action.kind === 'turn' || action.kind === 'fork' ? action.side : null;
}

/** One manoeuvre for two that go to the same side within one junction; otherwise null. */
export function mergeManeuvers(
  steps: RouteStep[],
  first: Maneuver,
  second: Maneuver,
): Maneuver | null {
  const side = getActionSide(first.action);
  const gapMeters = steps[second.stepIndex].startMeters - steps[first.stepIndex].startMeters;
  if (side === null || side !== getActionSide(second.action) || gapMeters > MAX_JUNCTION_METERS)
    return null;

  const entryLink = steps[first.stepIndex - 1].link;
  const isUTurn =
    first.action.kind === 'turnAround' ||
    (isSameRoad(entryLink, second.link) && isOppositeCarriageway(entryLink, second.link));
  if (isUTurn) return { ...second, action: { kind: 'turnAround' } };
  return second.action.kind === 'fork' ? { ...second, action: first.action } : second;
}
