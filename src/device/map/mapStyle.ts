import type { MapStyleElement } from 'react-native-maps';

import type { ColorName, Palette } from '@/theme/palettes';

type Selector = [featureType: string, elementType: string];

/** A later rule overrides an earlier one. */
const COLOR_RULES: [...Selector, color: ColorName][] = [
  ['all', 'geometry', 'mapLand'],
  ['all', 'labels.text.fill', 'textSecondary'],
  ['all', 'labels.text.stroke', 'mapLand'],
  ['administrative', 'geometry.stroke', 'mapPath'],
  ['poi.park', 'geometry', 'mapPark'],
  ['water', 'geometry', 'mapWater'],
  ['transit.line', 'geometry', 'mapPath'],
  ['road', 'geometry.fill', 'mapRoad'],
  ['road', 'geometry.stroke', 'mapRoadCasing'],
  ['road.highway', 'geometry.fill', 'mapMainRoad'],
  ['road.highway', 'geometry.stroke', 'mapMainRoadCasing'],
];

/** Road number shields stay visible. */
const HIDDEN_SELECTORS: Selector[] = [
  ['poi', 'labels'],
  ['transit', 'labels'],
  ['administrative.land_parcel', 'all'],
];

export function createMapStyle(palette: Palette): MapStyleElement[] {
  return [
    ...COLOR_RULES.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color: palette[color] }],
    })),
    ...HIDDEN_SELECTORS.map(([featureType, elementType]) => ({
      featureType,
      elementType,
      stylers: [{ visibility: 'off' }],
    })),
  ];
}
