export type Axis = 'north' | 'east';

export interface NumberToken {
  kind: 'number';
  magnitude: number;
  isNegative: boolean;
  decimalCount: number;
  hasDegreeSign: boolean;
}

/** A hemisphere stands before or after its number; the name of an axis stands before it. */
interface LabelToken {
  kind: 'hemisphere' | 'axisName';
  axis: Axis;
  isNegative: boolean;
}

export type CoordinateToken = NumberToken | LabelToken;

const LABELS: [word: RegExp, token: LabelToken][] = [
  [/^(m?n|nord|north)$/, { kind: 'hemisphere', axis: 'north', isNegative: false }],
  [/^(s|sør|syd|south)$/, { kind: 'hemisphere', axis: 'north', isNegative: true }],
  [/^(m?e|m?ø|øst|ost|aust|east)$/, { kind: 'hemisphere', axis: 'east', isNegative: false }],
  [/^(w|v|vest|west)$/, { kind: 'hemisphere', axis: 'east', isNegative: true }],
  [
    /^(lat|latitude|bredde|breddegrad|northing)$/,
    { kind: 'axisName', axis: 'north', isNegative: false },
  ],
  [
    /^(lon|lng|long|longitude|lengde|lengdegrad|easting)$/,
    { kind: 'axisName', axis: 'east', isNegative: false },
  ],
];

/** X and Y say nothing: surveyors use X for north, and GIS programs use it for east. */
const IGNORED_WORD = /^(x|y|m|og|and|deg|grader|min|minutter|sec|sek|sekunder)$/;

/** Seven digits, and the separator if they are grouped: `6 649 000`. */
export const NORTHING = /(?<!\d|\d\.|(?<!\d{4})\d,)[67]([ .,]?)\d{3}\1\d{3}(?!\d)/;

/** A number or a word. `10.74.609`, and the `D1` and `m60` of a road reference, are words. */
const TOKEN =
  /\d+(?:\.\d+){2,}|((?<!\d)-)?(\d+(?:\.\d+(?:e\+\d\d?(?![\d.]))?)?)( ?°)?|[dm]\d+|[a-zæøå]+|[·±@?]/g;

/** A point or a comma groups the easting's thousands only if it groups the northing's. */
function removeDigitGrouping(text: string): string {
  const match = NORTHING.exec(text);
  if (!match) return text;
  const northing = match[0];
  const separator = match[1] || ' ';
  const easting = new RegExp(`(?<!\\d[.,]?)\\d{1,3}(?:[${separator}]\\d{3})+(?!\\d)`);
  const joinGroups = (digits: string): string => digits.split(separator).join('');
  return text.replace(northing, joinGroups).replace(easting, joinGroups);
}

/** Whether four comma-separated parts are columns, as in `101,262000,6649000,12`. */
function isUtmRow(parts: string[]): boolean {
  const [first, second, third, fourth] = parts.map((part) => part.length);
  return Math.max(first, third) > 3 && second > Math.max(3, fourth);
}

/** Rewrites each comma between digits as a decimal point or a space. */
function resolveCommas(text: string): string {
  const isSingleRun = text.match(/\d[\d.,]{2,}\d/g)?.length === 1;
  return text.replace(/\d[\d.,]*\d/g, (run) => {
    const parts = run.split(',');
    const isUtmPair = /^(\d{4,6},\d{7}|\d{7},\d{5,7})$/.test(run);
    if (run.includes('.') || (isUtmPair && isSingleRun)) return parts.join(' ');
    if (parts.length === 2) return parts.join('.');
    if (parts.length === 4 && !isUtmRow(parts))
      return `${parts[0]}.${parts[1]} ${parts[2]}.${parts[3]}`;
    return parts.join(' ');
  });
}

/** Splits normalized `text` into the sequences of numbers and labels between its other words. */
export function tokenizeCoordinates(text: string): CoordinateToken[][] {
  const sequences: CoordinateToken[][] = [[]];
  const matches = resolveCommas(removeDigitGrouping(text)).matchAll(TOKEN);
  for (const [word, minusSign, digits, degreeSign] of matches) {
    const sequence = sequences[sequences.length - 1];
    const label = LABELS.find(([pattern]) => pattern.test(word));
    if (digits !== undefined) {
      sequence.push({
        kind: 'number',
        magnitude: Number(digits),
        isNegative: minusSign !== undefined,
        decimalCount: digits.split('.')[1]?.length ?? 0,
        hasDegreeSign: degreeSign !== undefined,
      });
    } else if (label) {
      sequence.push(label[1]);
    } else if (!IGNORED_WORD.test(word)) {
      sequences.push([]);
    }
  }
  return sequences;
}
