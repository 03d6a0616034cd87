import type { RecordedPosition, RecordedRoad } from './recordedPosition';
import { type CoordinateFormat, formatCoordinates } from '../geometry/formatCoordinates';
import type { LaneSide } from '../matching/roadMatch';
import { formatTimestamp } from '../text/formatTimestamp';
import { formatAccuracy } from '../text/units';

/** What a reader must know before relying on a position. */
type PositionMark = 'uncertain' | 'manual' | 'lastKnown' | 'pinned';

/** The user's coordinate format, and the words of their language. */
export interface PositionWording {
  coordinateFormat: CoordinateFormat;
  labels: Record<PositionMark | LaneSide | 'noReference', string>;
}

export interface PositionDescription {
  reference: string;
  side: string | null;
  coordinates: string;
  accuracy: string | null;
  marks: string[];
}

/** The one source of a position's text for the list, the stamp and the export. */
export function describePosition(
  { quality, point, fix, road }: RecordedPosition,
  { coordinateFormat, labels }: PositionWording,
): PositionDescription {
  const marks: string[] = [];
  if (quality !== 'measured') marks.push(labels[quality]);
  if (quality === 'lastKnown' && fix) marks.push(`GPS ${formatTimestamp(fix.time)}`);
  if (road?.isPinned) marks.push(labels.pinned);
  return {
    reference: road?.referenceText || labels.noReference,
    side: road?.side ? labels[road.side] : null,
    coordinates: formatCoordinates(point, coordinateFormat),
    accuracy: fix?.accuracy ? formatAccuracy(fix.accuracy) : null,
    marks,
  };
}

/** With eight decimals, as NVDB writes it. */
export function formatSequencePosition({ sequencePosition }: RecordedRoad): string {
  return sequencePosition.toFixed(8);
}
