import type { StampLine } from './stampLines';

/** The length of a photo's shorter side in band units, which is about a phone's width in points. */
const SHORT_SIDE_UNITS = 390;

/** Keeps a 12-megapixel capture as it is, and bounds the memory that a larger one needs. */
const MAX_LONG_SIDE_PIXELS = 4096;

/** Lengths are in band units. The colours are part of the record, so no theme changes them. */
export const BAND = {
  padding: 14,
  lineGap: 3,
  ruleHeight: 3,
  color: '#000000',
  ruleColor: '#FFB300',
};

export interface BandTextStyle {
  weight: 'medium' | 'bold';
  fontSize: number;
  color: string;
}

export const BAND_TEXT_STYLES: Record<StampLine['kind'], BandTextStyle> = {
  reference: { weight: 'bold', fontSize: 18, color: '#FFFFFF' },
  marks: { weight: 'bold', fontSize: 14, color: '#FFC53D' },
  comment: { weight: 'medium', fontSize: 15, color: '#FFFFFF' },
  details: { weight: 'medium', fontSize: 13, color: '#C3CBD6' },
};

export interface ImageSize {
  width: number;
  height: number;
}

/** The size of the picture above the band. */
export function getPictureSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Follows the shorter side, so that the text is equally large in portrait and landscape. */
export function getPixelsPerUnit({ width, height }: ImageSize): number {
  return Math.min(width, height) / SHORT_SIDE_UNITS;
}
