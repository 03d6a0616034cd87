import fc from 'fast-check';

import { LANGUAGES } from '@/i18n/language';
import { rootReducer } from '@/store/rootReducer';
import { selectPositionWording } from '@/store/selectors/savedSelectors';
import { settingsChanged } from '@/store/slices/settingsSlice';

import { getStampLines } from './stampLines';
import { getGridPoint } from '../../../test/fixtures/links';
import { createPhoto, createRecordedPosition } from '../../../test/fixtures/savedReferences';
import { COORDINATE_FORMATS } from '../geometry/formatCoordinates';
import { parseCoordinates } from '../geometry/parseCoordinates';
import { type GeoPoint, getDistanceMeters } from '../geometry/point';
import { parseReference } from '../reference/parseReference';
import { ROAD_CATEGORIES } from '../road/roadLink';

/** The whole text of a photo stamp, in any language and coordinate format. */
const stamps = fc
  .record({
    settings: fc.record({
      language: fc.constantFrom(...LANGUAGES),
      coordinateFormat: fc.constantFrom(...COORDINATE_FORMATS),
    }),
    roadCategory: fc.constantFrom(...ROAD_CATEGORIES),
    fromMeter: fc.nat(20_000),
    westMeters: fc.nat(300_000),
    northMeters: fc.nat(200_000),
  })
  .map(({ settings, westMeters, northMeters, ...linkFields }) => {
    const point = getGridPoint(-westMeters, northMeters);
    const position = createRecordedPosition({ point, quality: 'uncertain' }, linkFields);
    const wording = selectPositionWording(rootReducer(undefined, settingsChanged(settings)));
    const lines = getStampLines(createPhoto('photo', { position }), wording);
    return { position, text: lines.map((line) => line.text).join('\n') };
  });

test('the reference is read back from a stamp', () => {
  fc.assert(
    fc.property(stamps, ({ position, text }) => {
      expect(parseReference(text)).toEqual({ reference: position.road?.reference });
    }),
    { seed: 1 },
  );
});

test('the coordinates are read back from a stamp to within 2 m', () => {
  fc.assert(
    fc.property(stamps, ({ position, text }) => {
      const { point } = parseCoordinates(text) as { point: GeoPoint };
      expect(getDistanceMeters(point, position.point)).toBeLessThan(2);
    }),
    { seed: 1 },
  );
});
