import { isNumberedPerMunicipality, type RoadReference } from './roadReference';
import { MAX_INPUT_LENGTH, normalizeInput } from '../geometry/normalizeInput';
import type { ReferencePartKind, RoadCategory, RoadPhase } from '../road/roadLink';

export const MAX_ROAD_NUMBER = 99_999;

/** Also the limit of subsection and part numbers. */
export const MAX_SECTION_NUMBER = 9999;
export const MAX_METER = 999_999;

export type ReferenceParseError =
  | 'unrecognized'
  | 'legacy_format'
  | 'missing_section'
  | 'missing_meter'
  | 'road_number_out_of_range';

type Parsed<Value> = Value | { error: ReferenceParseError };

export type ReferenceParseResult = Parsed<{ reference: RoadReference }>;

const ABBREVIATIONS: [word: RegExp, abbreviation: string][] = [
  [/europave[gi]/g, 'ev'],
  [/riksve[gi]/g, 'rv'],
  [/fylkesve[gi]/g, 'fv'],
  [/kommunal ?ve[gi]/g, 'kv'],
  [/privat ?ve[gi]/g, 'pv'],
  [/skogs(bil)?ve[gi]/g, 'sv'],
  [/delstrekning/g, 'd'],
  [/strekning/g, 's'],
  [/kryssdel/g, 'kd'],
  [/sideanlegg(sdel)?/g, 'sd'],
  [/meter(verdi)?|metre/g, 'm'],
];

const SEPARATORS = '[^a-zæøå0-9]*';
const WORD_START = '(?<![a-zæøå])';

/** Joins the parts of a pattern so that any separators can stand between them. */
function createPattern(parts: string[], flags?: string): RegExp {
  return new RegExp(parts.join(SEPARATORS), flags);
}

const ROAD = createPattern([`${WORD_START}([erfkps])(?:([apf])|${SEPARATORS}(v))?`, '(\\d+)'], 'g');
const SECTION = createPattern([`^(?:${SEPARATORS}[kg])?`, 's', '(\\d+)', 'd', '(\\d+)']);
const LANE = createPattern(['^', 'f(?:elt)?', '\\d+']);
const PART = createPattern(['^', '(kd|sd)(?![a-zæøå])', '(\\d*)']);
const UNKNOWN_PART = createPattern([
  '^',
  `(?:(?:ks|sa)\\d|(?![erfkps]v)[a-z]{2} ?\\d+${SEPARATORS}m ?\\d)`,
]);
const LEGACY_SECTION = createPattern([`${WORD_START}hp`, '\\d']);

/** Three or four digits that are not the end of a date, a time or another reference. */
const MUNICIPALITY = createPattern(['(?<![a-zæøå\\d]|\\d[.:/-]|kl\\.? ?)(\\d{3,4})', '$']);

/** In a list, the digits after a space or comma can be the next reference's municipality. */
const NOT_A_MUNICIPALITY = '(?!\\d{3,4} ?[kps]v)';
const NUMBER = `(\\d{1,3}(?: ${NOT_A_MUNICIPALITY}\\d{3}(?!\\d))+|\\d+)(?:[.,]${NOT_A_MUNICIPALITY}(\\d+))?`;
const METER = createPattern(['^', `m[^a-zæøå0-9-]*${NUMBER}(?: ?- ?m?${NUMBER})?`]);
const MALFORMED_METER = createPattern(['^', 'm[ :=]*(?:- ?|[a-z])\\d']);
const INTERRUPTED_METER = /^(?![ks]d|f\d|felt|m\b)([a-zæøå]|'\d)/;

/** Reads the metre, or the first value of a range, at the start of `text`. */
function readMeter(text: string): Parsed<{ meter: number; remainder: string }> {
  const match = METER.exec(text);
  if (!match) return { error: MALFORMED_METER.test(text) ? 'unrecognized' : 'missing_meter' };

  const [matchedText, integerDigits, decimalDigits = '0'] = match;
  const remainder = text.slice(matchedText.length);
  const meter = Math.round(Number(`${integerDigits.replace(/ /g, '')}.${decimalDigits}`));
  // `1.234` is about 1 or exactly 1234, depending on who wrote it.
  const isAmbiguous = /^[1-9]\d{0,2}$/.test(integerDigits) && decimalDigits.length === 3;
  if (isAmbiguous || meter > MAX_METER || INTERRUPTED_METER.test(remainder)) {
    return { error: 'unrecognized' };
  }
  return { meter, remainder: remainder.replace(LANE, '') };
}

/** Reads a metre that is typed on its own, by the rules for the metre of a reference. */
export function parseMeter(text: string): number | null {
  const result = readMeter(normalizeInput(text).trim().replace(/^m?/, 'm'));
  return 'error' in result || result.remainder !== '' ? null : result.meter;
}

function readPart(text: string): Parsed<Pick<RoadReference, 'referencePart'>> {
  const match = PART.exec(text);
  if (!match) return UNKNOWN_PART.test(text) ? { error: 'unrecognized' } : { referencePart: null };

  const [matchedText, kind, digits] = match;
  if (digits === '' || Number(digits) > MAX_SECTION_NUMBER) return { error: 'unrecognized' };
  const partMeter = readMeter(text.slice(matchedText.length));
  if ('error' in partMeter) return partMeter;
  return {
    referencePart: {
      kind: kind.toUpperCase() as ReferencePartKind,
      number: Number(digits),
      meter: partMeter.meter,
    },
  };
}

/** Reads the reference that starts at a match of `ROAD`; null if the match is not a road. */
function readReference(text: string, roadMatch: RegExpExecArray): ReferenceParseResult | null {
  const [roadText, categoryLetter, otherPhaseLetter, operationalPhaseLetter, digits] = roadMatch;
  const phaseLetter: string | undefined = otherPhaseLetter ?? operationalPhaseLetter;
  const roadCategory = categoryLetter.toUpperCase() as RoadCategory;
  const roadNumber = Number(digits);
  const isInRange = roadNumber >= 1 && roadNumber <= MAX_ROAD_NUMBER;
  const afterRoad = text.slice(roadMatch.index + roadText.length);
  const sectionMatch = SECTION.exec(afterRoad);

  // On their own, `S78` is a section and `E 262000` is an easting.
  if (!sectionMatch && !phaseLetter && (roadCategory === 'S' || !isInRange)) return null;
  if (!isInRange) return { error: 'road_number_out_of_range' };
  if (!sectionMatch) return { error: 'missing_section' };

  const [section, subsection] = sectionMatch.slice(1).map(Number);
  if (Math.max(section, subsection) > MAX_SECTION_NUMBER) return { error: 'unrecognized' };
  const mainMeter = readMeter(afterRoad.slice(sectionMatch[0].length));
  if ('error' in mainMeter) return mainMeter;
  const part = readPart(mainMeter.remainder);
  if ('error' in part) return part;

  const prefix = MUNICIPALITY.exec(text.slice(0, roadMatch.index));
  return {
    reference: {
      municipalityNumber:
        prefix && isNumberedPerMunicipality(roadCategory) ? Number(prefix[1]) : null,
      roadCategory,
      phase: (phaseLetter ?? 'v').toUpperCase() as RoadPhase,
      roadNumber,
      section,
      subsection,
      meter: mainMeter.meter,
      referencePart: part.referencePart,
    },
  };
}

function hasError(result: ReferenceParseResult, ...errors: ReferenceParseError[]): boolean {
  return 'error' in result && errors.includes(result.error);
}

/** Reads the first reference in `text`. A missing value is an error and never gets a default. */
export function parseReference(text: string): ReferenceParseResult {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'unrecognized' };
  const plainText = ABBREVIATIONS.reduce(
    (result, [word, abbreviation]) => result.replace(word, abbreviation),
    normalizeInput(text),
  );
  const results = [...plainText.matchAll(ROAD)].flatMap(
    (roadMatch) => readReference(plainText, roadMatch) ?? [],
  );

  // A message can mention a road before it gives the full reference.
  const fullResult = results.find(
    (result) => !hasError(result, 'missing_section', 'missing_meter'),
  );
  if (fullResult) return fullResult;
  if (LEGACY_SECTION.test(plainText)) return { error: 'legacy_format' };
  if (results.some((result) => hasError(result, 'missing_meter')))
    return { error: 'missing_meter' };
  return { error: results.length > 0 ? 'missing_section' : 'unrecognized' };
}
