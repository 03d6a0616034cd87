import { loadNodeSkia } from '../../dev/fakes/nodeSkia';

const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;
const MIN_TEXT_BRIGHTNESS = 128;

/** Decodes a JPEG for assertions on its pixels. */
export async function inspectStamp(bytes: Uint8Array) {
  const { skia } = await loadNodeSkia();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes))!;
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: RGBA_8888,
    alphaType: UNPREMULTIPLIED,
  })!;
  image.dispose();

  const getBrightness = (x: number, y: number) => pixels[(y * width + x) * 4 + 1];

  /** The extent of each line of light text below `bandTop`. */
  function findTextLines(bandTop: number) {
    const lines: { left: number; right: number; top: number; bottom: number }[] = [];
    for (let y = bandTop; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (getBrightness(x, y) < MIN_TEXT_BRIGHTNESS) continue;
        const line = lines.at(-1);
        if (line === undefined || y > line.bottom + 1)
          lines.push({ left: x, right: x, top: y, bottom: y });
        else
          Object.assign(line, {
            left: Math.min(line.left, x),
            right: Math.max(line.right, x),
            bottom: y,
          });
      }
    }
    // The first is the rule between the picture and the band.
    return lines.slice(1);
  }

  return { width, height, getBrightness, findTextLines };
}
