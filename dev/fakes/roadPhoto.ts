import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/device/skiaStamp';
import type { ImageSize } from '@/domain/stamp/bandLayout';

import { createRandom } from '../../test/fixtures/random';

/** The scene is a square of this side, which the photo crops. */
const SCENE_SIZE = 1000;
const HORIZON_Y = 500;

interface Shape {
  /** SVG path data. */
  path: string;
  /** A vertical gradient from the top of the shape to its bottom, or one colour. */
  colors: string[];
}

const LANDSCAPE: Shape[] = [
  { path: 'M0 0H1000V520H0Z', colors: ['#6FA3D6', '#E4EEF4'] },
  { path: 'M90 170q20-34 62-24q30-36 76-8q52-6 62 32Z', colors: ['#FFFFFF', '#FFFFFF55'] },
  { path: 'M690 120q24-30 60-18q40-30 78 0q34-2 44 18Z', colors: ['#FFFFFF', '#FFFFFF55'] },
  {
    path: 'M0 380L120 290L190 320L300 215L370 290L410 275L500 370L590 270L630 285L720 185L810 280L860 262L1000 370V520H0Z',
    colors: ['#6C839B', '#A9BDCB'],
  },
  { path: 'M300 215L352 271L322 262L304 288L282 260L240 272Z', colors: ['#FFFFFF', '#DCE6EF'] },
  { path: 'M720 185L786 255L748 243L726 276L700 240L658 254Z', colors: ['#FFFFFF', '#DCE6EF'] },
  { path: 'M1000 350Q860 380 760 450T560 505H1000Z', colors: ['#4B6A6B', '#6E8B88'] },
  { path: 'M480 500H1000V860H480Z', colors: ['#9CC0D6', '#2F6285'] },
  {
    path: 'M0 300Q170 340 290 430T520 500Q700 610 1000 720V1000H0Z',
    colors: ['#3F6247', '#6F8F47'],
  },
];

/** Projects a point: `offset` from the centre line and `height` are in metres, `depth` starts at 1. */
function projectPoint(offset: number, depth: number, height = 0): string {
  const bend = 20 - 40 / depth;
  return `${500 + bend + (offset * 125) / depth} ${HORIZON_Y + (500 - height * 125) / depth}`;
}

function createPolygon(points: string[], ...colors: string[]): Shape {
  return { path: `M${points.join('L')}Z`, colors };
}

function createStrip(
  left: number,
  right: number,
  near: number,
  far: number,
  ...colors: string[]
): Shape {
  const corners = [
    projectPoint(left, near),
    projectPoint(left, far),
    projectPoint(right, far),
    projectPoint(right, near),
  ];
  return createPolygon(corners, ...colors);
}

/** Asphalt with Norway's yellow centre line and white edge lines. */
function createRoad(): Shape[] {
  return [
    createStrip(-3.9, 3.9, 1, 90, '#A7A69C', '#8B887C'),
    createStrip(-3.5, 3.5, 1, 90, '#7C828A', '#3F434A'),
    createStrip(-3.2, -3.07, 1, 90, '#E9EBEC'),
    createStrip(3.07, 3.2, 1, 90, '#E9EBEC'),
    ...Array.from({ length: 24 }, (_, index) =>
      createStrip(-0.07, 0.07, 1.05 + index * 0.8, 1.45 + index * 0.8, '#F2BE2E'),
    ),
  ];
}

function createGuardrail(): Shape[] {
  const posts = Array.from({ length: 30 }, (_, index) => {
    const depth = 1.1 + index * 0.4;
    return createPolygon(
      [
        projectPoint(3.8, depth),
        projectPoint(3.8, depth, 1),
        projectPoint(3.95, depth, 1),
        projectPoint(3.95, depth),
      ],
      '#5C5148',
    );
  });
  const rail = [
    projectPoint(3.75, 0.8, 0.65),
    projectPoint(3.75, 60, 0.65),
    projectPoint(3.75, 60, 1.1),
    projectPoint(3.75, 0.8, 1.1),
  ];
  return [...posts, createPolygon(rail, '#E3E8EC', '#AEB7BF')];
}

function createForest(seed: number): Shape[] {
  const random = createRandom(seed);
  return Array.from({ length: 44 }, (_, index) => {
    const depth = 1.7 + (43 - index) ** 2 / 130;
    const offset = -5.6 - random() * 7;
    const height = 5 + random() * 2.5;
    return [0, 1, 2, 3].map((tier) => {
      const base = height * (0.06 + tier * 0.2);
      const radius = 1.3 - tier * 0.26;
      return createPolygon(
        [
          projectPoint(offset - radius, depth, base),
          projectPoint(offset, depth, base + height * 0.38),
          projectPoint(offset + radius, depth, base),
        ],
        '#35603F',
        '#1B3927',
      );
    });
  }).flat();
}

function drawShape(skia: SkiaApi, canvas: SkCanvas, { path, colors }: Shape): void {
  const outline = skia.Path.MakeFromSVGString(path);
  if (outline === null) throw new Error(`Invalid SVG path: ${path}`);
  const { y, height } = outline.getBounds();
  const stops = [colors[0], colors[colors.length - 1]].map((color) => skia.Color(color));
  const paint = skia.Paint();
  paint.setShader(
    skia.Shader.MakeLinearGradient(skia.Point(0, y), skia.Point(0, y + height), stops, null, 0),
  );
  canvas.drawPath(outline, paint);
}

/** A road between a spruce forest and a fjord. */
export function drawRoadPhoto(skia: SkiaApi, { width, height }: ImageSize): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${width}×${height} pixels`);
  const canvas = surface.getCanvas();
  const side = Math.max(width, height);
  canvas.translate((width - side) / 2, (height - side) / 2);
  canvas.scale(side / SCENE_SIZE, side / SCENE_SIZE);
  for (const shape of [...LANDSCAPE, ...createRoad(), ...createGuardrail(), ...createForest(1)]) {
    drawShape(skia, canvas, shape);
  }
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
