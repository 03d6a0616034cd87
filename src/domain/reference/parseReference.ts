import { readMeter } from './parseMeter';
import { isNumberedPerMunicipality, type RoadReference } from './roadReference';
import type { ReferencePartKind, RoadCategory, RoadPhase } from '../road/roadLink';
import { MAX_INPUT_LENGTH, normalizeInput } from '../text/normalizeInput';

export const MAX_ROAD_NUMBER = 99_999;

/** Also the limit of subsection and part numbers. */
export const MAX_SECTION_NUMBER = 9999;

export type ReferenceParseError =
  | 'unrecognized'
  | 'legacy_format'
  | 'missing_section'
  | 'missing_meter'
  | 'road_number_out_of_range';

type Parsed<Value> = Value | { error: ReferenceParseError };

type ReferenceParseResult = Parsed<{ reference: RoadReference }>;

const ABBREVIATIONS: [word: RegExp, abbreviation: string][] = [
  [/europave[gi](en)?/g, 'ev'],
  [/riksve[gi](en)?/g, 'rv'],
  [/fylkesve[gi](en)?/g, 'fv'],
  [/kommunal ?ve[gi]/g, 'kv'],
  [/privat ?ve[gi]/g, 'pv'],
  [/skogs(bil)?ve[gi]/g, 'sv'],
  [/hovedparsell/g, 'hp'],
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

const PHASE = `(?:([apf])|${SEPARATORS}(v|[apf](?!\\d)))?`;
const ROAD = createPattern([`${WORD_START}([erfkps])${PHASE}`, '(\\d+)'], 'g');
const SECTION = createPattern([`^(?:${SEPARATORS}[kg])?`, 's', '(\\d+)', 'd', '(\\d+)']);
const ADJACENT_PART = createPattern([
  `^(?:${SEPARATORS}f(?:elt)? ?\\d+)?`,
  '([ks])d(?![a-zæøå]|-[a-zæøå]{2})',
  '(\\d*)',
]);

/** A whole part after a unit, a lane or a word, but before any other metre: `m40 rampe KD2 m9`. */
const DETACHED_PART = createPattern([
  `^(?:(?!m ?\\d).){1,24}?${WORD_START}([ks]) ?d`,
  `(\\d+)(?=${SEPARATORS}m ?\\d)`,
]);

/** `KS1`, a second part, or a mistyped name before a metre. Roads and short words are not parts. */
const MISTYPED_PART_NAME = '(?![erfkps]v|ca|hp|kl|og|om)(?:k|[a-z]{2}) ?\\d+|[ks]d[a-z]\\d*';
const UNKNOWN_PART = createPattern([
  '^',
  `(?:(?:ks ?|sa|[ks]d)\\d|(?:${MISTYPED_PART_NAME})${SEPARATORS}m ?\\d)`,
]);
const LEGACY_SECTION = createPattern([`${WORD_START}hp`, '\\d']);

const TIME_OR_DATE = '\\d[.:/-]|\\bkl(?:okk(?:a|en))?\\W{0,3}|\\d\\.? [a-z]{3,9}\\.? (?=20)';

/** Three or four digits that are not the end of a date, a time or another reference. */
const MUNICIPALITY_PREFIX = createPattern([`(?<![a-zæøå\\d]|${TIME_OR_DATE})0?(\\d{3,4})`, '$']);
const LABELLED_MUNICIPALITY = /kommune(?:nr|nummer)?[ .:="]{0,3}(\d{4})(?!\d)/;

function readMunicipalityNumber(text: string, roadIndex: number): number | null {
  const match =
    MUNICIPALITY_PREFIX.exec(text.slice(0, roadIndex)) ?? LABELLED_MUNICIPALITY.exec(text);
  return match && Number(match[1]);
}

function readPart(text: string): Parsed<Pick<RoadReference, 'referencePart'>> {
  const match = ADJACENT_PART.exec(text) ?? DETACHED_PART.exec(text);
  if (!match) return UNKNOWN_PART.test(text) ? { error: 'unrecognized' } : { referencePart: null };

  const [matchedText, kindLetter, digits] = match;
  if (digits === '' || Number(digits) > MAX_SECTION_NUMBER) return { error: 'unrecognized' };
  const partMeter = readMeter(text.slice(matchedText.length));
  if ('error' in partMeter) return partMeter;
  if (UNKNOWN_PART.test(partMeter.remainder)) return { error: 'unrecognized' };
  return {
    referencePart: {
      kind: `${kindLetter.toUpperCase()}D` as ReferencePartKind,
      number: Number(digits),
      meter: partMeter.meter,
    },
  };
}

/** Reads the reference that starts at a match of `ROAD`; null if the match is not a road. */
function readReference(text: string, roadMatch: RegExpExecArray): ReferenceParseResult | null {
  const [roadText, categoryLetter, joinedPhaseLetter, separatePhaseLetter, digits] = roadMatch;
  const phaseLetter: string | undefined = joinedPhaseLetter ?? separatePhaseLetter;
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

  return {
    reference: {
      municipalityNumber: isNumberedPerMunicipality(roadCategory)
        ? readMunicipalityNumber(text, roadMatch.index)
        : null,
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
  const result = results.find(
    (candidate) => !('error' in candidate) || candidate.error !== 'missing_section',
  );
  if (result && 'reference' in result) return result;
  if (LEGACY_SECTION.test(plainText)) return { error: 'legacy_format' };
  return result ?? results[0] ?? { error: 'unrecognized' };
}
