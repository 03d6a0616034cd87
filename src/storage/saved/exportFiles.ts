import { lightFormat } from 'date-fns/lightFormat';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { generateKml } from '@/domain/kml/generateKml';
import type { PositionWording } from '@/domain/saved/describePosition';
import { getPhotos, type Photo, type SavedReference } from '@/domain/saved/savedReference';
import type { FilePath, FileService } from '@/services/files';

/** Emptied at the next launch, since a receiving app can read a file after the sheet closes. */
export const EXPORT_DIRECTORY = 'cache/exports';

/** fflate writes no ZIP64, so an archive ends at 4 GiB. The margin is for the KML document. */
export const MAX_KMZ_PHOTO_BYTES = 4e9;

/** Bounds how long the checksum blocks the JavaScript thread. */
const PHOTO_CHUNK_BYTES = 512 * 1024;

export interface ExportRequest {
  references: SavedReference[];
  wording: PositionWording;
  timeMs: number;
  /** Called after each write. If it throws, the export stops. */
  onProgress(fraction: number): void;
}

export function getPhotoBytes(references: SavedReference[]): number {
  return getPhotos(references).reduce((sum, photo) => sum + photo.sizeBytes, 0);
}

function getExportName(timeMs: number): string {
  return `references-${lightFormat(timeMs, 'yyyyMMdd')}`;
}

/** Creates the file `name`, and deletes it again if `appendContent` fails. */
async function writeExportFile(
  files: FileService,
  name: string,
  appendContent: (path: FilePath) => Promise<void>,
): Promise<FilePath> {
  const path: FilePath = `${EXPORT_DIRECTORY}/${name}`;
  await files.writeBytes(path, new Uint8Array());
  try {
    await appendContent(path);
    return path;
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}

export function writeKml(
  files: FileService,
  { references, wording, timeMs, onProgress }: ExportRequest,
): Promise<FilePath> {
  const name = getExportName(timeMs);
  return writeExportFile(files, `${name}.kml`, async (path) => {
    let writtenCount = 0;
    for (const chunk of generateKml(name, references, { wording, hasPhotos: false })) {
      await files.appendBytes(path, strToU8(chunk.text));
      writtenCount += chunk.placemarkCount;
      onProgress(writtenCount / references.length);
    }
  });
}

/** Holds one photo in memory at a time. Entries are not compressed, since JPEG does not shrink. */
export function writeKmz(
  files: FileService,
  { references, wording, timeMs, onProgress }: ExportRequest,
): Promise<FilePath> {
  const name = getExportName(timeMs);
  const photos = getPhotos(references);
  return writeExportFile(files, `${name}.kmz`, async (path) => {
    const pendingOutput: Uint8Array[] = [];
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      pendingOutput.push(bytes);
    });
    let writtenCount = 0;

    async function flushOutput(itemCount: number): Promise<void> {
      for (const bytes of pendingOutput.splice(0)) await files.appendBytes(path, bytes);
      writtenCount += itemCount;
      onProgress(writtenCount / (references.length + photos.length));
    }

    // Viewers open the first KML entry of the archive.
    const document = new ZipPassThrough('doc.kml');
    zip.add(document);
    for (const chunk of generateKml(name, references, { wording, hasPhotos: true })) {
      document.push(strToU8(chunk.text));
      await flushOutput(chunk.placemarkCount);
    }
    document.push(new Uint8Array(), true);

    for (const { filePath } of photos) {
      const bytes = await files.readBytes(`documents/${filePath}`);
      const entry = new ZipPassThrough(filePath);
      zip.add(entry);
      for (let offset = 0; offset < bytes.length; offset += PHOTO_CHUNK_BYTES) {
        entry.push(bytes.subarray(offset, offset + PHOTO_CHUNK_BYTES));
        await flushOutput(0);
      }
      entry.push(new Uint8Array(), true);
      await flushOutput(1);
    }
    zip.end();
    await flushOutput(0);
  });
}

/** A copy whose name tells the recipient what it shows: `EV6-S78D1-m1234-20270109-091200.jpg`. */
export function writePhotoCopy(files: FileService, photo: Photo): Promise<FilePath> {
  const subject = photo.position.road?.referenceText.replaceAll(' ', '-') || 'photo';
  const name = `${subject}-${lightFormat(photo.takenAt, 'yyyyMMdd-HHmmss')}.jpg`;
  return writeExportFile(files, name, async (path) =>
    files.appendBytes(path, await files.readBytes(`documents/${photo.filePath}`)),
  );
}
