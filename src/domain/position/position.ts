import type { PositionFix } from './positionFix';
import type { Polyline } from '../geometry/polyline';
import type { RoadMatch, RoadOption } from '../matching/roadMatch';

const MAX_CERTAIN_ACCURACY_METERS = 30;

/** What was measured and matched at the last accepted fix. */
export interface PositionReading {
  fix: PositionFix;
  /** When `fix` was measured, by the phone's clock. */
  measuredAtMs: number;
  roadData: 'complete' | 'missing' | 'outsideNorway';
  match: RoadMatch | null;
  /** Another road that is about as probable as the match. */
  alternative: RoadOption | null;
  /** The matched road near the position, in travel order. */
  roadPolyline: Polyline | null;
}

export interface SignalLoss {
  ageSeconds: number;
  /** Null unless the signal ended at a tunnel. */
  estimate: { match: RoadMatch; roadPolyline: Polyline } | null;
}

interface Measurement {
  fix: PositionFix;
  measuredAtMs: number;
}

export type Position =
  | { status: 'waiting' }
  | { status: 'outsideNorway' }
  | ({ status: 'noData' | 'noRoad' } & Measurement)
  | ({ status: 'matched'; match: RoadMatch; alternative: RoadOption | null } & Measurement)
  | { status: 'estimated'; match: RoadMatch }
  | { status: 'lost'; lastFix: PositionFix; lastMatch: RoadMatch | null; ageSeconds: number };

export function getPosition(
  reading: PositionReading | null,
  signalLoss: SignalLoss | null,
): Position {
  if (reading === null) return { status: 'waiting' };
  const { fix, measuredAtMs, roadData, match, alternative } = reading;
  if (roadData === 'outsideNorway') return { status: 'outsideNorway' };
  if (signalLoss?.estimate) return { status: 'estimated', match: signalLoss.estimate.match };
  if (signalLoss)
    return { status: 'lost', lastFix: fix, lastMatch: match, ageSeconds: signalLoss.ageSeconds };
  if (roadData === 'missing') return { status: 'noData', fix, measuredAtMs };
  if (match === null) return { status: 'noRoad', fix, measuredAtMs };
  return { status: 'matched', fix, measuredAtMs, match, alternative };
}

export function getShownMatch(position: Position): RoadMatch | null {
  if (position.status === 'matched' || position.status === 'estimated') return position.match;
  return position.status === 'lost' ? position.lastMatch : null;
}

/** Whether a reference that rests on `fix` must be marked uncertain. */
export function isInaccurate(fix: PositionFix): boolean {
  return fix.accuracy === null || fix.accuracy > MAX_CERTAIN_ACCURACY_METERS;
}
