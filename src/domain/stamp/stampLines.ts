import { describePosition, type PositionWording } from '../saved/describePosition';
import type { Photo } from '../saved/savedReference';
import { formatTimestamp } from '../text/formatTimestamp';
import { joinDetails } from '../text/joinDetails';

/** One paragraph of the band. It wraps if it is wider than the photo. */
export interface StampLine {
  kind: 'reference' | 'marks' | 'comment' | 'details';
  text: string;
}

/** Line breaks could make the band taller than the photo, and control characters have no glyph. */
export function normalizeComment(comment: string): string {
  return comment.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function createLine(kind: StampLine['kind'], parts: (string | null)[]): StampLine {
  return { kind, text: joinDetails(parts) };
}

export function getStampLines(
  { position, comment, takenAt }: Pick<Photo, 'position' | 'comment' | 'takenAt'>,
  wording: PositionWording,
): StampLine[] {
  const { reference, side, marks, coordinates, accuracy } = describePosition(position, wording);
  return [
    createLine('reference', [reference, side]),
    createLine('marks', marks),
    createLine('comment', [normalizeComment(comment)]),
    createLine('details', [coordinates, accuracy, formatTimestamp(takenAt)]),
  ].filter((line) => line.text !== '');
}
