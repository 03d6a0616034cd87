import { strFromU8, unzipSync } from 'fflate';

import { writeKmz, writePhotoCopy } from './exportFiles';
import { createMemoryFiles } from '../../../dev/fakes/memoryFiles';
import {
  createPhoto,
  createSavedReference,
  SAVED_TIME,
  WORDING,
} from '../../../test/fixtures/savedReferences';
import { readPlacemarks } from '../../../test/support/readPlacemarks';

/** Longer than one chunk. */
const PHOTO_BYTES = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
const REQUEST = {
  references: [createSavedReference({ photos: [createPhoto('photo-1')] })],
  wording: WORDING,
  timeMs: Date.parse(SAVED_TIME),
  onProgress() {},
};

function createFiles() {
  const files = createMemoryFiles();
  files.contents.set('documents/photos/photo-1.jpg', PHOTO_BYTES);
  return files;
}

test('a KMZ has the document first, then the unchanged photos', async () => {
  const files = createFiles();

  const entries = unzipSync(await files.readBytes(await writeKmz(files, REQUEST)));

  expect(Object.keys(entries)).toEqual(['doc.kml', 'photos/photo-1.jpg']);
  expect(readPlacemarks(strFromU8(entries['doc.kml']))[0].name).toBe('Pothole');
  expect(Buffer.compare(entries['photos/photo-1.jpg'], PHOTO_BYTES)).toBe(0);
});

test('the progress of a KMZ counts placemarks and photos', async () => {
  const fractions = new Set();

  await writeKmz(createFiles(), { ...REQUEST, onProgress: (fraction) => fractions.add(fraction) });

  expect([...fractions]).toEqual([0, 0.5, 1]);
});

test('a failed export leaves no partial file', async () => {
  const files = createFiles();
  files.freeBytes = 100_000;

  await expect(writeKmz(files, REQUEST)).rejects.toThrow('ENOSPC');

  expect([...files.contents.keys()]).toEqual(['documents/photos/photo-1.jpg']);
});

test('a shared photo is named after its reference and time', async () => {
  expect(await writePhotoCopy(createFiles(), createPhoto('photo-1'))).toBe(
    'cache/exports/EV6-S78D1-m1234-20270109-091200.jpg',
  );
});
