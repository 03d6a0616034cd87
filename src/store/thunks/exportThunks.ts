import type { Photo, SavedReference } from '@/domain/saved/savedReference';
import {
  getPhotoBytes,
  MAX_KMZ_PHOTO_BYTES,
  writeKml,
  writeKmz,
  writePhotoCopy,
} from '@/storage/saved/exportFiles';

import { selectPositionWording } from '../selectors/savedSelectors';
import type { AppThunk } from '../storeTypes';

const FORMATS = {
  kml: { writeFile: writeKml, mimeType: 'application/vnd.google-earth.kml+xml' },
  kmz: { writeFile: writeKmz, mimeType: 'application/vnd.google-earth.kmz' },
};

export type ExportFormat = keyof typeof FORMATS;

interface ExportOptions {
  format: ExportFormat;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Writes the file and opens the share sheet. */
export function exportReferences(
  references: SavedReference[],
  { format, signal, onProgress }: ExportOptions,
): AppThunk<Promise<'shared' | 'cancelled' | 'tooLarge' | 'noSpace'>> {
  return async (_dispatch, getState, { services: { clock, files, share } }) => {
    const photoBytes = format === 'kmz' ? getPhotoBytes(references) : 0;
    if (photoBytes > MAX_KMZ_PHOTO_BYTES) return 'tooLarge';
    if (photoBytes > files.getFreeBytes()) return 'noSpace';

    const cancellation = new Error('The export was cancelled');
    try {
      const path = await FORMATS[format].writeFile(files, {
        references,
        wording: selectPositionWording(getState()),
        timeMs: clock.getTimeMs(),
        onProgress(fraction) {
          if (signal.aborted) throw cancellation;
          onProgress(fraction);
        },
      });
      await share.shareFile(path, FORMATS[format].mimeType);
      return 'shared';
    } catch (error) {
      if (error === cancellation) return 'cancelled';
      throw error;
    }
  };
}

export function sharePhoto(photo: Photo): AppThunk {
  return async (_dispatch, _getState, { services: { files, share } }) =>
    share.shareFile(await writePhotoCopy(files, photo), 'image/jpeg');
}
