/** Decimal units, as the phone's own storage settings use. */
const UNITS = [
  { symbol: 'GB', bytes: 1e9 },
  { symbol: 'MB', bytes: 1e6 },
  { symbol: 'kB', bytes: 1e3 },
];

/** `64 kB`, `7.3 MB` or `21 GB`, with a no-break space. */
export function formatBytes(byteCount: number, locale: string): string {
  const unit = UNITS.find(({ bytes }) => byteCount >= bytes) ?? UNITS[UNITS.length - 1];
  const value = byteCount / unit.bytes;
  const options = { maximumFractionDigits: value < 10 ? 1 : 0, useGrouping: false };
  return `${value.toLocaleString(locale, options)}\u00a0${unit.symbol}`;
}
