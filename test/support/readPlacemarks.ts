import { XMLParser } from 'fast-xml-parser';

interface Placemark {
  name: string;
  description: string;
  ExtendedData: { SchemaData: { SimpleData: { '@_name': string; '#text': string }[] } };
  Point: { coordinates: string };
}

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  isArray: (name) => name === 'Placemark',
});

/** Throws if `kml` is not well-formed XML. */
export function readPlacemarks(kml: string): Placemark[] {
  return parser.parse(kml, true).kml.Document.Placemark;
}
