import { generateKml } from './generateKml';
import {
  createPhoto,
  createRecordedPosition,
  createSavedReference,
  SAVED_TIME,
  WORDING,
} from '../../../test/fixtures/savedReferences';
import { readPlacemarks } from '../../../test/support/readPlacemarks';

function exportText(references, hasPhotos = false) {
  const chunks = [...generateKml('references', references, { wording: WORDING, hasPhotos })];
  return chunks.map(({ text }) => text).join('');
}

function exportPlacemark(fields, hasPhotos) {
  return readPlacemarks(exportText([createSavedReference(fields)], hasPhotos))[0];
}

test('coordinates are longitude, then latitude', () => {
  expect(exportPlacemark().Point.coordinates).toBe('10.7500000,59.9100000');
});

test('the description has the reference, each line of the note and the time', () => {
  expect(exportPlacemark({ note: 'Deep\nMarked with paint' }).description).toBe(
    '<p>EV6 S78D1 m1234</p><p>Deep</p><p>Marked with paint</p><p>59.91000, 10.75000 · ±5 m</p><p>2027-01-09 09:12</p>',
  );
});

test('the description has the marks', () => {
  const position = createRecordedPosition({ quality: 'uncertain' });

  expect(exportPlacemark({ position }).description).toContain('<p>Uncertain position</p>');
});

test('ExtendedData has the fields of the reference', () => {
  const position = createRecordedPosition(
    {},
    { fromMeter: 0, referencePart: { kind: 'KD', number: 3, anchorMeter: 7191 } },
  );

  const { SimpleData } = exportPlacemark({ position }).ExtendedData.SchemaData;

  expect(Object.fromEntries(SimpleData.map((data) => [data['@_name'], data['#text']]))).toEqual({
    reference: 'EV6 S78D1 m7191 KD3 m50',
    roadCategory: 'E',
    phase: 'V',
    roadNumber: '6',
    section: '78',
    subsection: '1',
    meter: '7191',
    partKind: 'KD',
    partNumber: '3',
    partMeter: '50',
    isPinned: '0',
    sequenceId: '1',
    sequencePosition: '0.50000000',
    quality: 'measured',
    accuracyMeters: '5.0',
    fixTime: position.fix.time,
    utm33Easting: '262409.73',
    utm33Northing: '6649017.75',
    createdAt: SAVED_TIME,
    photoCount: '0',
  });
});

test('the schema declares the metre as an integer', () => {
  expect(exportText([createSavedReference()])).toContain('<SimpleField name="meter" type="int">');
});

test.each(['Sign & post', '<b>1 < 2</b>', ']]><!--', '&amp;', 'Kárášjohka 🚧'])(
  'the name %s stays text',
  (name) => {
    expect(exportPlacemark({ name }).name).toBe(name);
  },
);

test('HTML in a note stays text when the description is rendered as HTML', () => {
  expect(exportPlacemark({ note: '<img src=x> & ]]>' }).description).toContain(
    '<p>&lt;img src=x&gt; &amp; ]]&gt;</p>',
  );
});

test('a KML entity in a note stays text', () => {
  expect(exportPlacemark({ note: '$[name]' }).description).toContain('<p>&#36;[name]</p>');
});

test('characters that XML forbids become replacement characters', () => {
  expect(exportPlacemark({ name: 'a\u0000b\u001Bc\uD83Dd\uFFFF' }).name).toBe(
    'a\uFFFDb\uFFFDc\uFFFDd\uFFFD',
  );
});

test('a description for a KMZ shows the photos', () => {
  expect(exportPlacemark({ photos: [createPhoto('photo-1')] }, true).description).toContain(
    '<img src="photos/photo-1.jpg" width="400"/>',
  );
});

test('a description for a KML links no photo', () => {
  expect(exportPlacemark({ photos: [createPhoto('photo-1')] }).description).not.toContain('<img');
});

test('a document of several chunks has every reference in order', () => {
  const names = Array.from({ length: 60 }, (_, index) => `Point ${index}`);

  const placemarks = readPlacemarks(
    exportText(names.map((name) => createSavedReference({ name }))),
  );

  expect(placemarks.map(({ name }) => name)).toEqual(names);
});
