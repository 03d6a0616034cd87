import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkParagraph,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import {
  BAND,
  BAND_TEXT_STYLES,
  type BandTextStyle,
  getPictureSize,
  getPixelsPerUnit,
  type ImageSize,
} from '@/domain/stamp/bandLayout';
import type { StampLine } from '@/domain/stamp/stampLines';
import type { PhotoStampService, StampedImages } from '@/services/photoStamp';

// Importing Skia's enums would load its native module, and this file also runs on CanvasKit.
export const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

const JPEG_QUALITY = 88;
const THUMBNAIL_SIZE: ImageSize = { width: 360, height: 360 };

/** The part of Skia that has the same type natively and on CanvasKit. */
export type SkiaApi = Omit<typeof Skia, 'Recorder'>;

export interface SkiaResources {
  skia: SkiaApi;
  /** The contents of a TrueType file for each weight. */
  fontFiles: Record<BandTextStyle['weight'], Uint8Array>;
}

interface Renderer {
  skia: SkiaApi;
  fonts: SkTypefaceFontProvider;
}

interface DrawingContext extends Renderer {
  /** Disposes of `resource` when the stamp is finished or has failed. */
  track<Resource extends { dispose(): void }>(resource: Resource): Resource;
}

function createRenderer({ skia, fontFiles }: SkiaResources): Renderer {
  const fonts = skia.TypefaceFontProvider.Make();
  for (const [weight, bytes] of Object.entries(fontFiles)) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (typeface === null) throw new Error(`fontFiles.${weight} is not a valid font`);
    fonts.registerFont(typeface, weight);
  }
  return { skia, fonts };
}

function renderImage(
  { skia, track }: DrawingContext,
  { width, height }: ImageSize,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${width}×${height} pixels`);
  drawContent(track(surface).getCanvas());
  return track(surface.makeImageSnapshot());
}

/** Draws `image` with its pixel at `left` and `top` in the corner of `canvas`. */
function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  scale: number,
  left: number,
  top: number,
): void {
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, -left, -top, LINEAR_FILTER, NEAREST_MIPMAP);
  canvas.restore();
}

function layOutLine(
  { skia, fonts, track }: DrawingContext,
  line: StampLine,
  picture: ImageSize,
): SkParagraph {
  const scale = getPixelsPerUnit(picture);
  const { weight, fontSize, color } = BAND_TEXT_STYLES[line.kind];
  const paragraph = skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({ fontFamilies: [weight], fontSize: fontSize * scale, color: skia.Color(color) })
    .addText(line.text)
    .build();
  paragraph.layout(picture.width - 2 * BAND.padding * scale);
  return track(paragraph);
}

function renderPhoto(
  context: DrawingContext,
  capture: SkImage,
  picture: ImageSize,
  lines: StampLine[],
): SkImage {
  const { skia, track } = context;
  const scale = getPixelsPerUnit(picture);
  const paragraphs = lines.map((line) => layOutLine(context, line, picture));
  const textHeight = paragraphs.reduce((sum, paragraph) => sum + paragraph.getHeight(), 0);
  const spacingUnits = BAND.ruleHeight + 2 * BAND.padding + (lines.length - 1) * BAND.lineGap;
  const height = picture.height + Math.ceil(textHeight + spacingUnits * scale);

  return renderImage(context, { width: picture.width, height }, (canvas) => {
    canvas.clear(skia.Color(BAND.color));
    drawScaledImage(canvas, capture, picture.width / capture.width(), 0, 0);

    const rulePaint = track(skia.Paint());
    rulePaint.setColor(skia.Color(BAND.ruleColor));
    canvas.drawRect(
      skia.XYWHRect(0, picture.height, picture.width, BAND.ruleHeight * scale),
      rulePaint,
    );

    let top = picture.height + (BAND.ruleHeight + BAND.padding) * scale;
    for (const paragraph of paragraphs) {
      paragraph.paint(canvas, BAND.padding * scale, top);
      top += paragraph.getHeight() + BAND.lineGap * scale;
    }
  });
}

function renderThumbnail(context: DrawingContext, photo: SkImage, picture: ImageSize): SkImage {
  const side = Math.min(picture.width, picture.height);
  const left = (picture.width - side) / 2;
  const top = (picture.height - side) / 2;
  return renderImage(context, THUMBNAIL_SIZE, (canvas) =>
    drawScaledImage(canvas, photo, THUMBNAIL_SIZE.width / side, left, top),
  );
}

function renderImages(
  context: DrawingContext,
  bytes: Uint8Array,
  lines: StampLine[],
): StampedImages {
  const { skia, track } = context;
  // Decoding applies the EXIF orientation, so the image is upright.
  const capture = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(bytes)));
  if (capture === null) throw new Error(`Cannot decode a capture of ${bytes.length} bytes`);
  track(capture);

  const picture = getPictureSize({ width: capture.width(), height: capture.height() });
  const photo = renderPhoto(context, capture, picture, lines);
  return {
    photo: photo.encodeToBytes(JPEG_FORMAT, JPEG_QUALITY),
    thumbnail: renderThumbnail(context, photo, picture).encodeToBytes(JPEG_FORMAT, JPEG_QUALITY),
  };
}

/** `loadResources` runs at the first stamp, and again after it has failed. */
export function createSkiaStamp(loadResources: () => Promise<SkiaResources>): PhotoStampService {
  let renderer: Renderer | undefined;
  return {
    async stampPhoto(capture, lines) {
      renderer ??= createRenderer(await loadResources());
      // A 12-megapixel bitmap takes 48 MB, too much to leave to the garbage collector.
      const resources: { dispose(): void }[] = [];
      const track: DrawingContext['track'] = (resource) => {
        resources.unshift(resource);
        return resource;
      };
      try {
        return renderImages({ ...renderer, track }, capture, lines);
      } finally {
        resources.forEach((resource) => resource.dispose());
      }
    },
  };
}
