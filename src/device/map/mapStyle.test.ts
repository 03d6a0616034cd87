import { PALETTES } from '@/theme/palettes';

import { createMapStyle } from './mapStyle';

// Google Maps ignores a style that has any other selector.
const FEATURE_TYPES = `all administrative administrative.country administrative.land_parcel
  administrative.locality administrative.neighborhood administrative.province landscape
  landscape.man_made landscape.natural landscape.natural.landcover landscape.natural.terrain poi
  poi.attraction poi.business poi.government poi.medical poi.park poi.place_of_worship poi.school
  poi.sports_complex road road.arterial road.highway road.highway.controlled_access road.local
  transit transit.line transit.station transit.station.airport transit.station.bus
  transit.station.rail water`.split(/\s+/);

const ELEMENT_TYPES = `all geometry geometry.fill geometry.stroke labels labels.icon labels.text
  labels.text.fill labels.text.stroke`.split(/\s+/);

test('uses only selectors that Google Maps defines', () => {
  const invalidRules = createMapStyle(PALETTES.light).filter(
    (rule) =>
      !FEATURE_TYPES.includes(rule.featureType) || !ELEMENT_TYPES.includes(rule.elementType),
  );
  expect(invalidRules).toEqual([]);
});

test.each([
  ['light', '#E9EEE6'],
  ['dark', '#1A2028'],
])('colours the ground from the %s palette', (scheme, color) => {
  expect(createMapStyle(PALETTES[scheme])[0]).toEqual({
    featureType: 'all',
    elementType: 'geometry',
    stylers: [{ color }],
  });
});
