import { createSkiaStamp, JPEG_FORMAT } from './skiaStamp';
import { loadNodeSkia } from '../../dev/fakes/nodeSkia';
import { drawRoadPhoto } from '../../dev/fakes/roadPhoto';
import { inspectStamp } from '../../test/support/inspectStamp';

const LINES = [{ kind: 'reference', text: 'EV6 S78D1 m1234' }];

/** An APP1 segment with orientation 6: the picture is upright after a quarter turn clockwise. */
const ROTATED_EXIF = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

const { stampPhoto } = createSkiaStamp(loadNodeSkia);

async function createCapture(width, height) {
  return drawRoadPhoto((await loadNodeSkia()).skia, { width, height }).encodeToBytes(
    JPEG_FORMAT,
    95,
  );
}

async function stampAndInspect(capture, lines = LINES) {
  return inspectStamp((await stampPhoto(capture, lines)).photo);
}

test('the band is added below the picture and hides none of it', async () => {
  const capture = await createCapture(600, 800);
  const original = await inspectStamp(capture);

  const stamped = await stampAndInspect(capture);

  expect([stamped.width, stamped.height]).toEqual([600, 882]);
  expect(stamped.getBrightness(100, 798)).toBeCloseTo(original.getBrightness(100, 798), -1);
});

test('a capture that is rotated by its EXIF data comes out upright', async () => {
  const capture = await createCapture(800, 600);

  const stamped = await stampAndInspect(
    new Uint8Array(Buffer.concat([capture.subarray(0, 2), ROTATED_EXIF, capture.subarray(2)])),
  );

  expect([stamped.width, stamped.height]).toEqual([600, 882]);
});

test('the text is equally large in portrait and landscape', async () => {
  const [portrait] = (await stampAndInspect(await createCapture(600, 800))).findTextLines(800);
  const [landscape] = (await stampAndInspect(await createCapture(800, 600))).findTextLines(600);

  expect(landscape.right).toBe(portrait.right);
});

test('200 wide characters without a space wrap inside the band', async () => {
  const stamped = await stampAndInspect(await createCapture(600, 800), [
    { kind: 'comment', text: 'W'.repeat(200) },
  ]);

  const lines = stamped.findTextLines(800);

  expect(lines).toHaveLength(9);
  expect(Math.max(...lines.map(({ right }) => right))).toBeLessThan(580);
  expect(lines[8].bottom).toBeLessThan(stamped.height - 20);
});

test.each(['medium', 'bold'])('the %s font has Norwegian and Sámi letters', async (weight) => {
  const { skia, fontFiles } = await loadNodeSkia();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontFiles[weight]));

  expect(skia.Font(typeface, 12).getGlyphIDs('æøåÆØÅáčđŋšŧžÁČĐŊŠŦŽïöñ±·°′″')).not.toContain(0);
});

test('the thumbnail is a square of 360 pixels', async () => {
  const { thumbnail } = await stampPhoto(await createCapture(800, 600), LINES);

  expect(await inspectStamp(thumbnail)).toMatchObject({ width: 360, height: 360 });
});

test('a capture that is not an image is refused', async () => {
  await expect(stampPhoto(Uint8Array.of(1, 2, 3), LINES)).rejects.toThrow(
    'Cannot decode a capture of 3 bytes',
  );
});
