import type { GeoPoint } from './point';
import { convertToUtm33 } from './utm';

export const COORDINATE_FORMATS = [
  'decimal',
  'degreesMinutes',
  'degreesMinutesSeconds',
  'utm33',
] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

function formatDegreesMinutes(degrees: number): string {
  // Rounding first keeps 59.9996′ from being written as 60.000′.
  const thousandthMinutes = Math.round(Math.abs(degrees) * 60_000);
  const minutes = (thousandthMinutes % 60_000) / 1000;
  return `${Math.floor(thousandthMinutes / 60_000)}°${minutes.toFixed(3).padStart(6, '0')}'`;
}

function formatDegreesMinutesSeconds(degrees: number): string {
  const tenthSeconds = Math.round(Math.abs(degrees) * 36_000);
  const minutes = String(Math.floor(tenthSeconds / 600) % 60).padStart(2, '0');
  const seconds = ((tenthSeconds % 600) / 10).toFixed(1).padStart(4, '0');
  return `${Math.floor(tenthSeconds / 36_000)}°${minutes}'${seconds}"`;
}

function formatWithHemispheres(
  { lat, lon }: GeoPoint,
  formatAngle: (degrees: number) => string,
): string {
  return `${formatAngle(lat)}${lat < 0 ? 'S' : 'N'} ${formatAngle(lon)}${lon < 0 ? 'W' : 'E'}`;
}

/** The same in every language, so that other programs can read a copied value. */
export function formatCoordinates(point: GeoPoint, format: CoordinateFormat): string {
  switch (format) {
    case 'decimal':
      return `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
    case 'degreesMinutes':
      return formatWithHemispheres(point, formatDegreesMinutes);
    case 'degreesMinutesSeconds':
      return formatWithHemispheres(point, formatDegreesMinutesSeconds);
    case 'utm33': {
      const { easting, northing } = convertToUtm33(point);
      return `E ${Math.round(easting)} N ${Math.round(northing)}`;
    }
  }
}

/** For a view that shows UTM33 beside it, so that format gives decimal degrees. */
export function formatWgs84(point: GeoPoint, format: CoordinateFormat): string {
  return formatCoordinates(point, format === 'utm33' ? 'decimal' : format);
}
