import { PALETTES, SIGN_COLORS, TONES } from './palettes';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, tint }) => [
    [foreground, tint],
    [foreground, 'background'],
    [foreground, 'surface'],
    ['text', tint],
    ['textSecondary', tint],
    ['onFill', foreground],
  ]),
  ['text', 'background'],
  ['text', 'surface'],
  ['primary', 'inset'],
];

const MAP_LINE_PAIRS = [
  ['primary', 'mapLineCasing'],
  ['primary', 'mapLand'],
  ['mapOverride', 'mapOverrideCasing'],
];

describe.each(Object.values(PALETTES))('the $scheme palette', (palette) => {
  function findPairsBelow(pairs, minContrast) {
    return pairs.filter(
      ([first, second]) => getContrast(palette[first], palette[second]) < minContrast,
    );
  }

  test('gives text a contrast of 4.5:1', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives map lines a contrast of 3:1', () => {
    expect(findPairsBelow(MAP_LINE_PAIRS, 3)).toEqual([]);
  });
});

test('a green road plate has a contrast of 4.5:1', () => {
  expect(getContrast(SIGN_COLORS.white, SIGN_COLORS.green)).toBeGreaterThan(4.5);
});
