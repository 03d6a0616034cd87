import { convertToUtm33 } from '../geometry/utm';
import { formatSequencePosition } from '../saved/describePosition';
import type { SavedReference } from '../saved/savedReference';

const SCHEMA_ID = 'referenceFields';

/** With a type for each field, a GIS sorts and filters metres as numbers. */
const FIELD_TYPES = {
  reference: 'string',
  municipalityNumber: 'int',
  roadCategory: 'string',
  phase: 'string',
  roadNumber: 'int',
  section: 'int',
  subsection: 'int',
  meter: 'int',
  partKind: 'string',
  partNumber: 'int',
  partMeter: 'int',
  streetName: 'string',
  side: 'string',
  isPinned: 'bool',
  sequenceId: 'int',
  sequencePosition: 'double',
  quality: 'string',
  accuracyMeters: 'double',
  fixTime: 'string',
  utm33Easting: 'double',
  utm33Northing: 'double',
  note: 'string',
  createdAt: 'string',
  photoCount: 'int',
} as const;

type FieldName = keyof typeof FIELD_TYPES;
type FieldValues = Record<FieldName, string | number | null | undefined>;

const FIELD_NAMES = Object.keys(FIELD_TYPES) as FieldName[];

/** The content of the document's Schema element. */
export const FIELD_SCHEMA = {
  '@_id': SCHEMA_ID,
  '@_name': SCHEMA_ID,
  SimpleField: FIELD_NAMES.map((name) => ({ '@_name': name, '@_type': FIELD_TYPES[name] })),
};

function getFieldValues({ position, note, createdAt, photos }: SavedReference): FieldValues {
  const { quality, point, fix, road } = position;
  const { easting, northing } = convertToUtm33(point);
  const reference = road?.reference;
  return {
    reference: road?.referenceText,
    municipalityNumber: reference?.municipalityNumber,
    roadCategory: reference?.roadCategory,
    phase: reference?.phase,
    roadNumber: reference?.roadNumber,
    section: reference?.section,
    subsection: reference?.subsection,
    meter: reference?.meter,
    partKind: reference?.referencePart?.kind,
    partNumber: reference?.referencePart?.number,
    partMeter: reference?.referencePart?.meter,
    streetName: road?.streetName,
    side: road?.side,
    // GDAL reads a bool as an integer, which would turn `true` into 0.
    isPinned: road && Number(road.isPinned),
    sequenceId: road?.sequenceId,
    sequencePosition: road && formatSequencePosition(road),
    quality,
    accuracyMeters: fix?.accuracy?.toFixed(1),
    fixTime: fix?.time,
    utm33Easting: easting.toFixed(2),
    utm33Northing: northing.toFixed(2),
    note,
    createdAt,
    photoCount: photos.length,
  };
}

/** The content of a placemark's ExtendedData element, without the fields that have no value. */
export function createExtendedData(reference: SavedReference): object {
  const values = getFieldValues(reference);
  const names = FIELD_NAMES.filter((name) => (values[name] ?? '') !== '');
  return {
    SchemaData: {
      '@_schemaUrl': `#${SCHEMA_ID}`,
      SimpleData: names.map((name) => ({ '@_name': name, '#text': values[name] })),
    },
  };
}
