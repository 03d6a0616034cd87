import type { PositionSnapshot, RecordedPosition } from './recordedPosition';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 200;

export interface Photo {
  id: string;
  savedRefId: string;
  /** Relative to the documents directory, as `thumbnailPath` is. */
  filePath: string;
  thumbnailPath: string;
  sizeBytes: number;
  comment: string;
  stampedText: string;
  /** ISO 8601. */
  takenAt: string;
  /** Where this photo was taken, which can differ from its reference's position. */
  position: RecordedPosition;
}

export interface SavedReference {
  id: string;
  userId: string;
  name: string;
  note: string;
  /** ISO 8601, as `updatedAt` is. */
  createdAt: string;
  updatedAt: string;
  position: RecordedPosition;
  /** Oldest first. */
  photos: Photo[];
}

export type ReferenceText = Pick<SavedReference, 'name' | 'note'>;

/** Who was where at one moment. */
export interface Observation {
  userId: string;
  /** ISO 8601. */
  takenAt: string;
  snapshot: PositionSnapshot;
}

/** A captured picture that is not yet stamped. The photo that it becomes has the same `id`. */
export interface PhotoDraft extends Observation {
  id: string;
  comment: string;
  /** Null attaches the photo to a new reference. */
  savedRefId: string | null;
}

export function getPhotos(references: SavedReference[]): Photo[] {
  return references.flatMap(({ photos }) => photos);
}

/** The files of one photo, relative to the documents directory. */
export function getPhotoPaths(
  photoId: string,
): Record<'capturePath' | 'filePath' | 'thumbnailPath', string> {
  return {
    capturePath: `captures/${photoId}.jpg`,
    filePath: `photos/${photoId}.jpg`,
    thumbnailPath: `thumbnails/${photoId}.jpg`,
  };
}
