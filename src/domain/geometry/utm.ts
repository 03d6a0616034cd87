import proj4, { type Converter } from 'proj4';

import type { GeoPoint } from './point';

export type UtmZone = 32 | 33 | 35;

interface UtmPoint {
  easting: number;
  northing: number;
}

function createConverter(zone: UtmZone): Converter {
  return proj4('WGS84', `+proj=utm +zone=${zone} +ellps=GRS80 +units=m`);
}

const CONVERTERS: Record<UtmZone, Converter> = {
  32: createConverter(32),
  33: createConverter(33),
  35: createConverter(35),
};

/** NVDB uses zone 33 for the whole country, so the easting is negative in the far west. */
export function convertToUtm33(point: GeoPoint): UtmPoint {
  const [easting, northing] = CONVERTERS[33].forward([point.lon, point.lat]);
  return { easting, northing };
}

export function convertFromUtm({ easting, northing }: UtmPoint, zone: UtmZone): GeoPoint {
  const [lon, lat] = CONVERTERS[zone].inverse([easting, northing]);
  return { lat, lon };
}
