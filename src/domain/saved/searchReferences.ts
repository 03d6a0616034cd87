import type { SavedReference } from './savedReference';

/** Every change replaces the array, so its texts are never out of date. */
const searchTextCache = new WeakMap<SavedReference[], string[]>();

function buildSearchText({ name, note, position: { road }, photos }: SavedReference): string {
  const parts = [name, note, ...photos.map((photo) => photo.comment)];
  if (road !== null) {
    const { roadCategory, roadNumber } = road.reference;
    // People write "E18" as signposted, and paste references with or without their spaces.
    const signpostedName = [roadCategory, roadNumber].join('');
    parts.push(road.referenceText.replaceAll(' ', ''), signpostedName, road.streetName ?? '');
  }
  return parts.join(' ').toLowerCase();
}

/** The references that have every word of `query` in their name, note, road or photo comments. */
export function searchReferences(references: SavedReference[], query: string): SavedReference[] {
  const words = query
    .toLowerCase()
    .split(/[\s.,]+/)
    .filter(Boolean);
  if (words.length === 0) return references;

  const texts = searchTextCache.get(references) ?? references.map(buildSearchText);
  searchTextCache.set(references, texts);
  return references.filter((_reference, index) =>
    words.every((word) => texts[index].includes(word)),
  );
}
