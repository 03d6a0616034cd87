import { secondsInHour } from 'date-fns/constants';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const UNITS = {
  metric: { short: { symbol: 'm', meters: 1 }, long: { symbol: 'km', meters: 1000 } },
  imperial: { short: { symbol: 'ft', meters: 0.3048 }, long: { symbol: 'mi', meters: 1609.344 } },
};

/** `87 m`, `870 m`, `8.7 km` or `187 km`. The metres of a reference are never converted. */
export function formatDistance(meters: number, unitSystem: UnitSystem, locale: string): string {
  const { short, long } = UNITS[unitSystem];
  const shortValue = meters / short.meters;
  const step = shortValue < 100 ? 1 : 10;
  const roundedValue = Math.round(shortValue / step) * step;
  if (roundedValue < 1000) return `${roundedValue} ${short.symbol}`;

  const longValue = meters / long.meters;
  const digitCount = longValue < 100 ? 1 : 0;
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return `${longValue.toLocaleString(locale, options)} ${long.symbol}`;
}

/** Whole kilometres or miles per hour. */
export function convertSpeed(metersPerSecond: number, unitSystem: UnitSystem): number {
  return Math.round((metersPerSecond * secondsInHour) / UNITS[unitSystem].long.meters);
}

/** Rounded up, so that it never claims a better fix than was measured. */
export function formatAccuracy(meters: number): string {
  return `±${Math.ceil(meters)} m`;
}
