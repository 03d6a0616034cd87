import XmlBuilder from 'fast-xml-builder';

import { createExtendedData } from './extendedData';
import type { PositionWording } from '../saved/describePosition';
import type { SavedReference } from '../saved/savedReference';
import { summarizeReference } from '../saved/summarizeReference';

export const PLACEMARK_STYLE_ID = 'reference';

/** Seven decimals of a degree are about a centimetre. */
const COORDINATE_DECIMALS = 7;

const BALLOON_IMAGE_WIDTH = 400;

export interface KmlOptions {
  wording: PositionWording;
  /** Whether descriptions show the photos, which must then lie at their `filePath` in a KMZ. */
  hasPhotos: boolean;
}

const htmlBuilder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: true });

/** HTML, since viewers render a description as that. The user's text is escaped within it. */
function buildDescription(reference: SavedReference, { wording, hasPhotos }: KmlOptions): string {
  const images = (hasPhotos ? reference.photos : []).map((photo) => ({
    img: { '@_src': photo.filePath, '@_width': BALLOON_IMAGE_WIDTH },
  }));
  const html = htmlBuilder.build({ p: [...summarizeReference(reference, wording), ...images] });
  // A viewer would replace a KML entity such as `$[name]` with that element's unescaped text.
  return html.replaceAll('$[', '&#36;[');
}

/** The content of a Placemark element, in the order of the KML 2.2 schema. */
export function createPlacemark(reference: SavedReference, options: KmlOptions): object {
  const { lat, lon } = reference.position.point;
  return {
    name: reference.name,
    description: buildDescription(reference, options),
    TimeStamp: { when: reference.createdAt },
    styleUrl: `#${PLACEMARK_STYLE_ID}`,
    ExtendedData: createExtendedData(reference),
    Point: {
      coordinates: `${lon.toFixed(COORDINATE_DECIMALS)},${lat.toFixed(COORDINATE_DECIMALS)}`,
    },
  };
}
