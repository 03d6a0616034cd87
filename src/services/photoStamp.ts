import type { StampLine } from '@/domain/stamp/stampLines';

/** Two JPEG files. */
export interface StampedImages {
  /** Upright, with the band added below the captured picture. */
  photo: Uint8Array;
  /** A square from the middle of the captured picture. */
  thumbnail: Uint8Array;
}

export interface PhotoStampService {
  stampPhoto(capture: Uint8Array, lines: StampLine[]): Promise<StampedImages>;
}
