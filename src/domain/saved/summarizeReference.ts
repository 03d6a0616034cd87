import { describePosition, type PositionWording } from './describePosition';
import type { SavedReference } from './savedReference';
import { formatTimestamp } from '../text/formatTimestamp';
import { joinDetails } from '../text/joinDetails';

/** The lines that say what was recorded: reference, marks, note, coordinates and time. */
export function summarizeReference(
  { position, note, createdAt }: SavedReference,
  wording: PositionWording,
): string[] {
  const { reference, side, marks, coordinates, accuracy } = describePosition(position, wording);
  return [[reference, side], marks, [note], [coordinates, accuracy], [formatTimestamp(createdAt)]]
    .flatMap((parts) => joinDetails(parts).split(/\r?\n/))
    .filter(Boolean);
}
