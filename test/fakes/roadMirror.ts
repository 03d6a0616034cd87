import type { LinkChanges } from '@/domain/coverage/roadChanges';
import type { TileKey } from '@/domain/coverage/tile';
import type { RoadLink } from '@/domain/road/roadLink';

import { getLinkTileKeys } from '../fixtures/coverage';

/** A county number or a tile key. */
type Scope = number | TileKey;

/** The last revision in which a link entered, changed in or left a scope. */
export interface ScopeEntry {
  linkId: string;
  revision: number;
  hasLeft: boolean;
}

/** The fake road server's links and their history. */
export interface RoadMirror {
  upsertLinks(links: RoadLink[]): void;
  deleteLinks(linkIds: string[]): void;
  getLinks(): RoadLink[];
  getRevision(): number;
  /** In ascending order of revision. */
  getEntries(scope: Scope): ScopeEntry[];
  /** The current state of the links of `entries`. */
  getChanges(entries: ScopeEntry[]): LinkChanges;
}

export function createRoadMirror(): RoadMirror {
  const linksById = new Map<string, RoadLink>();
  const entriesByScope = new Map<Scope, Map<string, ScopeEntry>>();
  let revision = 0;

  function recordEntries(link: RoadLink, hasLeft: boolean): void {
    for (const scope of [link.county, ...getLinkTileKeys(link)]) {
      const entries = entriesByScope.get(scope) ?? new Map<string, ScopeEntry>();
      entriesByScope.set(scope, entries.set(link.id, { linkId: link.id, revision, hasLeft }));
    }
  }

  function deleteLink(linkId: string): void {
    revision++;
    const link = linksById.get(linkId);
    if (link) recordEntries(link, true);
    linksById.delete(linkId);
  }

  return {
    upsertLinks(links) {
      for (const link of links) {
        deleteLink(link.id);
        linksById.set(link.id, link);
        recordEntries(link, false);
      }
    },
    deleteLinks: (linkIds) => linkIds.forEach(deleteLink),
    getLinks: () => [...linksById.values()],
    getRevision: () => revision,
    getEntries: (scope) =>
      [...(entriesByScope.get(scope)?.values() ?? [])].sort((a, b) => a.revision - b.revision),
    getChanges(entries) {
      const linkIds = [...new Set(entries.map((entry) => entry.linkId))];
      return {
        links: linkIds.flatMap((linkId) => linksById.get(linkId) ?? []),
        deletedIds: linkIds.filter((linkId) => !linksById.has(linkId)),
      };
    },
  };
}
