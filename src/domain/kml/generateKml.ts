import XmlBuilder from 'fast-xml-builder';

import { FIELD_SCHEMA } from './extendedData';
import { createPlacemark, type KmlOptions, PLACEMARK_STYLE_ID } from './placemark';
import type { SavedReference } from '../saved/savedReference';

/** Bounds both the memory of an export and the time between its yields. */
const PLACEMARKS_PER_CHUNK = 50;

/** XML 1.0 cannot hold these, not even escaped: most control characters, and lone surrogates. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

interface KmlChunk {
  text: string;
  placemarkCount: number;
}

function buildEmptyDocument(name: string): string {
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name,
        // A viewer's default balloon would also put the name and the ExtendedData into its HTML.
        Style: { '@_id': PLACEMARK_STYLE_ID, BalloonStyle: { text: '$[description]' } },
        Schema: FIELD_SCHEMA,
      },
    },
  });
}

/** A KML document named `name` with one Placemark per reference, in consecutive chunks. */
export function* generateKml(
  name: string,
  references: SavedReference[],
  options: KmlOptions,
): Generator<KmlChunk> {
  const document = buildEmptyDocument(name);
  const contentEndIndex = document.lastIndexOf('</Document>');
  yield { text: document.slice(0, contentEndIndex), placemarkCount: 0 };

  for (let index = 0; index < references.length; index += PLACEMARKS_PER_CHUNK) {
    const placemarks = references
      .slice(index, index + PLACEMARKS_PER_CHUNK)
      .map((reference) => createPlacemark(reference, options));
    const text = builder.build({ Placemark: placemarks }).replace(INVALID_XML_CHARACTERS, '\uFFFD');
    yield { text, placemarkCount: placemarks.length };
  }
  yield { text: document.slice(contentEndIndex), placemarkCount: 0 };
}
