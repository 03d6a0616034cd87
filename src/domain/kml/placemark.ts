import XmlBuilder from 'fast-xml-builder';

import { convertToUtm33 } from '../geometry/utm';
import { formatSequencePosition, type PositionWording } from '../saved/describePosition';
import type { RecordedRoad } from '../saved/recordedPosition';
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

type DataFields = Record<string, string | number | boolean | null | undefined>;

const htmlBuilder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: true });

/** HTML, since viewers render a description as that. The user's text is escaped within it. */
function buildDescription(reference: SavedReference, { wording, hasPhotos }: KmlOptions): string {
  const images = (hasPhotos ? reference.photos : []).map((photo) => ({
    img: { '@_src': photo.filePath, '@_width': BALLOON_IMAGE_WIDTH },
  }));
  return htmlBuilder.build({ p: [...summarizeReference(reference, wording), ...images] });
}

function getRoadFields(road: RecordedRoad): DataFields {
  const { referencePart, ...mainLine } = road.reference;
  return {
    reference: road.referenceText,
    ...mainLine,
    partKind: referencePart?.kind,
    partNumber: referencePart?.number,
    partMeter: referencePart?.meter,
    streetName: road.streetName,
    side: road.side,
    isPinned: road.isPinned,
    sequenceId: road.sequenceId,
    sequencePosition: formatSequencePosition(road),
  };
}

function getDataFields({ position, note, createdAt, photos }: SavedReference): DataFields {
  const { easting, northing } = convertToUtm33(position.point);
  return {
    ...(position.road && getRoadFields(position.road)),
    quality: position.quality,
    accuracyMeters: position.fix?.accuracy?.toFixed(1),
    utm33Easting: easting.toFixed(2),
    utm33Northing: northing.toFixed(2),
    note,
    createdAt,
    photoCount: photos.length,
  };
}

/** The content of a Placemark element, in the order of the KML 2.2 schema. */
export function createPlacemark(reference: SavedReference, options: KmlOptions): object {
  const { lat, lon } = reference.position.point;
  return {
    name: reference.name,
    description: buildDescription(reference, options),
    TimeStamp: { when: reference.createdAt },
    styleUrl: `#${PLACEMARK_STYLE_ID}`,
    ExtendedData: {
      Data: Object.entries(getDataFields(reference))
        .filter(([, value]) => (value ?? '') !== '')
        .map(([name, value]) => ({ '@_name': name, value })),
    },
    Point: {
      coordinates: `${lon.toFixed(COORDINATE_DECIMALS)},${lat.toFixed(COORDINATE_DECIMALS)}`,
    },
  };
}
