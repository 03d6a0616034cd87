import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { MARK_ARTWORK } from '@/components/brand/markArtwork';

/** A launcher shows the middle 72 of an adaptive layer's 108 units, and may mask that to a circle. */
const ADAPTIVE_ICON_SCALE = 0.62;

const { size, cornerRadius, backgroundColor, shapes } = MARK_ARTWORK;

function drawBackground(radius: number): string {
  return `<rect width="${size}" height="${size}" rx="${radius}" fill="${backgroundColor}"/>`;
}

function drawShapes(overrideColor?: string): string {
  return shapes
    .map(({ color, path }) => `<path d="${path}" fill="${overrideColor ?? color}"/>`)
    .join('');
}

function drawAdaptiveLayer(overrideColor?: string): string {
  const margin = (size * (1 - ADAPTIVE_ICON_SCALE)) / 2;
  const transform = `translate(${margin} ${margin}) scale(${ADAPTIVE_ICON_SCALE})`;
  return `<g transform="${transform}">${drawShapes(overrideColor)}</g>`;
}

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>\n`;
}

function writePng(fileName: string, content: string, widthPixels = size): void {
  const renderer = new Resvg(createSvg(content), { fitTo: { mode: 'width', value: widthPixels } });
  writeFileSync(`assets/${fileName}`, renderer.render().asPng());
}

const roundedMark = drawBackground(cornerRadius) + drawShapes();

writePng('icon.png', drawBackground(0) + drawShapes());
writePng('adaptive-icon-foreground.png', drawAdaptiveLayer());
writePng('adaptive-icon-monochrome.png', drawAdaptiveLayer('#FFFFFF'));
writePng('notification-icon.png', drawShapes('#FFFFFF'), 96);
writePng('splash-icon.png', roundedMark);
writeFileSync('server/app/templates/mark.svg', createSvg(roundedMark));
