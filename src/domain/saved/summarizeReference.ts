import { describePosition, type PositionWording } from './describePosition';
import { formatTimestamp, type SavedReference } from './savedReference';

/** The lines that say what was recorded: reference, marks, note, coordinates and time. */
export function summarizeReference(
  { position, note, createdAt }: SavedReference,
  wording: PositionWording,
): string[] {
  const { reference, side, marks, coordinates, accuracy } = describePosition(position, wording);
  return [[reference, side], marks, [note], [coordinates, accuracy], [formatTimestamp(createdAt)]]
    .flatMap((parts) => parts.filter(Boolean).join(' · ').split(/\r?\n/))
    .filter(Boolean);
}
