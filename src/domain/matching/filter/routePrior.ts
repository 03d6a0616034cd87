import type { RoadCategory } from '../../road/roadLink';
import {
  type DirectedLink,
  getJunctionTurnDegrees,
  getNextLinks,
  isAgainstTraffic,
} from '../directedLink';
import type { LinkIndex } from '../linkIndex';
import type { Motion } from '../motion';
import { isSameRoad } from '../roadIdentity';

/** Minor roads carry less traffic. */
const CATEGORY_WEIGHTS: Record<RoadCategory, number> = { E: 1, R: 1, F: 1, K: 0.7, P: 0.3, S: 0.3 };

/** Most users stay on their road, and sharp turns are rare. */
const OTHER_ROAD_WEIGHT = 0.8;
const TURN_SCALE_DEGREES = 110;

/** Work vehicles do drive against one-ways, but seldom, and only slowly. */
const WRONG_WAY_WEIGHT = 0.01;
const WRONG_WAY_SPEED_SCALE_METERS_PER_SECOND = 15;

/** Most work is on the road rather than on the path beside it, above all in a vehicle. */
const WALKER_ON_PATH_WEIGHT = 0.8;
const VEHICLE_ON_PATH_WEIGHT = 0.02;

/** Ploughs and sweepers work on cycle paths at up to this speed. */
const MAX_PATH_SPEED_METERS_PER_SECOND = 6;

/** A receiver goes on reporting fixes for a moment inside a tunnel, but not for long. */
const TUNNEL_FIX_LIKELIHOOD = 0.4;

/** Where an exit lane adjoins the main road, braking at speed is all that tells them apart. */
const RAMP_BRAKING_LIKELIHOOD = 2;
const MIN_EXIT_SPEED_METERS_PER_SECOND = 12;
const MIN_BRAKING_METERS_PER_SECOND = 1;

export interface Turn extends DirectedLink {
  probability: number;
}

function getAccessWeight(directedLink: DirectedLink, { isOnFoot }: Motion): number {
  if (directedLink.link.roadType === 'footCycle')
    return isOnFoot ? WALKER_ON_PATH_WEIGHT : VEHICLE_ON_PATH_WEIGHT;
  return !isOnFoot && isAgainstTraffic(directedLink) ? WRONG_WAY_WEIGHT : 1;
}

/** How readily the user takes a link, from 0 to 1. */
export function getLinkWeight(directedLink: DirectedLink, motion: Motion): number {
  const categoryWeight = CATEGORY_WEIGHTS[directedLink.link.roadCategory ?? 'P'];
  return categoryWeight * getAccessWeight(directedLink, motion);
}

/** By how much the user is too fast for a link that is closed to ordinary traffic; 0 if it is open. */
function getExcessSpeedRatio(directedLink: DirectedLink, { speed, isOnFoot }: Motion): number {
  if (speed === null || isOnFoot) return 0;
  if (directedLink.link.roadType === 'footCycle')
    return Math.max(0, speed / MAX_PATH_SPEED_METERS_PER_SECOND - 1);
  return isAgainstTraffic(directedLink) ? speed / WRONG_WAY_SPEED_SCALE_METERS_PER_SECOND : 0;
}

function isBrakingFromSpeed({ speed, smoothedSpeed }: Motion): boolean {
  if (speed === null || speed < MIN_EXIT_SPEED_METERS_PER_SECOND) return false;
  return smoothedSpeed - speed > MIN_BRAKING_METERS_PER_SECOND;
}

/** How well the kind of link agrees with the speed, and with receiving a fix at all. */
export function getLinkLikelihood(directedLink: DirectedLink, motion: Motion): number {
  const { structureType, roadType } = directedLink.link;
  const likelihoodPerSecond =
    ((structureType === 'tunnel' ? TUNNEL_FIX_LIKELIHOOD : 1) *
      (roadType === 'ramp' && isBrakingFromSpeed(motion) ? RAMP_BRAKING_LIKELIHOOD : 1)) /
    (1 + getExcessSpeedRatio(directedLink, motion) ** 2);
  // Several fixes in a second are no more evidence than one. The first fix counts in full.
  return likelihoodPerSecond ** Math.min(1, motion.elapsedSeconds || 1);
}

/** The choices at the end of `from`, whose probabilities sum to 1; none at a dead end. */
export function getTurns(from: DirectedLink, motion: Motion, linkIndex: LinkIndex): Turn[] {
  const nextLinks = getNextLinks(from, linkIndex);
  const weights = nextLinks.map(
    (next) =>
      getLinkWeight(next, motion) *
      (isSameRoad(from.link, next.link) ? 1 : OTHER_ROAD_WEIGHT) *
      Math.exp(-((getJunctionTurnDegrees(from, next) / TURN_SCALE_DEGREES) ** 2)),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return nextLinks.map(({ link, direction }, index) => ({
    link,
    direction,
    probability: weights[index] / totalWeight,
  }));
}
