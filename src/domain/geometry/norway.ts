import { iso1A2Code } from '@rapideditor/country-coder';

import type { GeoPoint } from './point';

/**
 * Whether `point` is in mainland Norway or its coastal waters. Svalbard and Jan Mayen have their
 * own territory code. The polygon is coarse, so known roads nearby take precedence over it.
 */
export function isInNorway(point: GeoPoint): boolean {
  return iso1A2Code([point.lon, point.lat], { level: 'territory' }) === 'NO';
}
