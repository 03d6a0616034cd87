import type { GeoPoint } from '../geometry/point';
import { getPointAtFraction } from '../geometry/polyline';
import type { LaneSide, RoadMatch } from '../matching/roadMatch';
import { getSignalTimeoutMs, isMoving } from '../position/fixTiming';
import { getShownMatch, isInaccurate, type Position } from '../position/position';
import type { PositionFix } from '../position/positionFix';
import { formatReference } from '../reference/formatReference';
import { getLinkMeter, getReference, type PartialReference } from '../reference/roadReference';
import type { LinkPosition } from '../road/roadLink';

const MAX_CERTAIN_FIX_AGE_MS = 2000;

/** A copy of the road data at the time of recording, which no later sync alters. */
export interface RecordedRoad {
  reference: PartialReference;
  /** Empty on an unnumbered road. */
  referenceText: string;
  streetName: string | null;
  linkId: string;
  /** With `sequencePosition`, NVDB's permanent address: link ids and metres change. */
  sequenceId: number;
  sequencePosition: number;
  side: LaneSide | null;
  isPinned: boolean;
}

export interface RecordedPosition {
  /** `lastKnown` is the last fix before the signal was lost. */
  quality: 'measured' | 'uncertain' | 'manual' | 'lastKnown';
  /** The fix's coordinates, or those of the reference if `quality` is `manual`. */
  point: GeoPoint;
  /** Null if `quality` is `manual`. */
  fix: PositionFix | null;
  road: RecordedRoad | null;
}

/** What can be recorded at one moment. */
export type PositionSnapshot =
  | { status: 'recorded'; position: RecordedPosition }
  /** Nothing was measured, so the user must confirm `suggestion` or enter another reference. */
  | {
      status: 'unconfirmed';
      suggestion: RecordedPosition | null;
      /** For a user who has no reference to enter, or no road data or coverage to resolve it. */
      fallback: RecordedPosition | null;
      approximatePoint: GeoPoint;
    };

function recordRoad(linkPosition: LinkPosition): RecordedRoad {
  const { link, fraction } = linkPosition;
  const reference = getReference(linkPosition);
  return {
    reference,
    referenceText: formatReference(reference),
    streetName: link.streetName,
    linkId: link.id,
    sequenceId: link.sequenceId,
    sequencePosition: link.startPos + (link.endPos - link.startPos) * fraction,
    side: null,
    isPinned: false,
  };
}

export function recordManualPosition(linkPosition: LinkPosition): RecordedPosition {
  const { point } = getPointAtFraction(linkPosition.link.geometry, linkPosition.fraction);
  return { quality: 'manual', point, fix: null, road: recordRoad(linkPosition) };
}

function suggestPosition(match: RoadMatch | null): RecordedPosition | null {
  // A reference without a metre names no point, so the user cannot confirm it as one.
  return match !== null && getLinkMeter(match) !== null ? recordManualPosition(match) : null;
}

function createEstimateSnapshot(estimate: RoadMatch): PositionSnapshot {
  return {
    status: 'unconfirmed',
    suggestion: suggestPosition(estimate),
    fallback: null,
    approximatePoint: estimate.point,
  };
}

function createSignalLossSnapshot(
  lastMatch: RoadMatch | null,
  lastFix: PositionFix,
): PositionSnapshot {
  const point = { lat: lastFix.lat, lon: lastFix.lon };
  return {
    status: 'unconfirmed',
    suggestion: suggestPosition(lastMatch),
    // The accuracy of `lastFix` says nothing about how far the user has moved since.
    fallback: { quality: 'lastKnown', point, fix: { ...lastFix, accuracy: null }, road: null },
    approximatePoint: point,
  };
}

/** Null before the first fix and outside Norway, where nothing can be recorded. */
export function createPositionSnapshot(position: Position, nowMs: number): PositionSnapshot | null {
  if (position.status === 'waiting' || position.status === 'outsideNorway') return null;

  const match = getShownMatch(position);
  if (position.status === 'estimated') return createEstimateSnapshot(position.match);
  if (position.status === 'lost') return createSignalLossSnapshot(match, position.lastFix);

  const { fix } = position;
  const ageMs = nowMs - position.measuredAtMs;
  // Just after the app resumes, `position` does not yet report that the signal is lost.
  if (ageMs >= getSignalTimeoutMs(fix)) return createSignalLossSnapshot(match, fix);

  const isStale = isMoving(fix) && ageMs > MAX_CERTAIN_FIX_AGE_MS;
  const isAmbiguous = position.status === 'matched' && position.alternative !== null;
  return {
    status: 'recorded',
    position: {
      quality: isInaccurate(fix) || isStale || isAmbiguous ? 'uncertain' : 'measured',
      point: { lat: fix.lat, lon: fix.lon },
      fix,
      road: match && { ...recordRoad(match), side: match.side, isPinned: match.mode === 'manual' },
    },
  };
}

/** The recorded position, or the one that is recorded if the user confirms the suggestion. */
export function getSnapshotPosition(snapshot: PositionSnapshot): RecordedPosition | null {
  return snapshot.status === 'recorded' ? snapshot.position : snapshot.suggestion;
}

/** For finding what is nearby. It is never recorded. */
export function getApproximatePoint(snapshot: PositionSnapshot): GeoPoint {
  return snapshot.status === 'recorded' ? snapshot.position.point : snapshot.approximatePoint;
}
