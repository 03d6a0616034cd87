import { formatMunicipalityNumber } from './formatReference';
import type { Municipality } from '../coverage/county';

/** The name, with the number where another municipality has the same name (Herøy, Våler). */
export function formatMunicipality(
  municipalityNumber: number,
  municipalities: Municipality[],
): string {
  const digits = formatMunicipalityNumber(municipalityNumber);
  const name = municipalities.find(({ number }) => number === municipalityNumber)?.name;
  if (name === undefined) return digits;
  const isUnique = municipalities.filter((other) => other.name === name).length === 1;
  return isUnique ? name : `${name} ${digits}`;
}

/** The municipalities with a word that starts with `text`, shortest name first. */
export function searchMunicipalities(text: string, municipalities: Municipality[]): Municipality[] {
  const toWords = (name: string): string =>
    ` ${name
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, ' ')}`;
  const query = toWords(text);
  return municipalities
    .filter(({ name }) => toWords(name).includes(query))
    .sort((a, b) => a.name.length - b.name.length);
}

/** The one municipality that `text` names, by number, name or the start of a name; else null. */
export function parseMunicipality(text: string, municipalities: Municipality[]): number | null {
  const digits = /\b\d{3,4}\b/.exec(text);
  if (digits) return Number(digits[0]);
  const matches = searchMunicipalities(text, municipalities);
  const exactMatches = matches.filter(({ name }) => name.length === text.trim().length);
  const candidates = exactMatches.length > 0 ? exactMatches : matches;
  return candidates.length === 1 ? candidates[0].number : null;
}
