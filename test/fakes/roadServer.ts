import type { TileKey } from '@/domain/coverage/tile';
import type { RoadLink } from '@/domain/road/roadLink';
import type {
  Corridor,
  CountyList,
  CountyPage,
  CoverageArea,
  Municipality,
  ReferenceLinks,
} from '@/store/api/generatedApi';

import { createRoadMirror, type RoadMirror, type ScopeEntry } from './roadMirror';
import { createCoverageArea, getLinkTileKeys } from '../fixtures/coverage';

const COUNTY_NAMES = new Map([
  [3, 'Oslo'],
  [11, 'Rogaland'],
  [15, 'Møre og Romsdal'],
  [18, 'Nordland'],
  [31, 'Østfold'],
  [32, 'Akershus'],
  [33, 'Buskerud'],
  [34, 'Innlandet'],
  [39, 'Vestfold'],
  [40, 'Telemark'],
  [42, 'Agder'],
  [46, 'Vestland'],
  [50, 'Trøndelag'],
  [55, 'Troms'],
  [56, 'Finnmark'],
]);

const MUNICIPALITIES: Municipality[] = [
  { number: 301, name: 'Oslo', county: 3 },
  { number: 3201, name: 'Bærum', county: 32 },
  { number: 3203, name: 'Asker', county: 32 },
  { number: 3205, name: 'Lillestrøm', county: 32 },
  { number: 3312, name: 'Lier', county: 33 },
];

/** The fake has no county polygons: a county is the ground this close to its links. */
const COUNTY_MARGIN_METERS = 1500;

interface RoadServerOptions {
  pageSize: number;
  /** A corridor response ends with the tile that reaches this many links. */
  corridorLinkLimit: number;
  unimportedCounties: number[];
}

interface RoadServer extends Pick<RoadMirror, 'upsertLinks' | 'deleteLinks' | 'getLinks'> {
  /** Answers the routes under /roads. */
  fetch(request: Request): Promise<Response>;
  /** The address of every request so far. */
  requests: URL[];
  /** May be changed between requests. */
  options: RoadServerOptions;
  /** Invalidates every token and cursor, as the expiry of tombstones does. */
  expireTokens(): void;
  getCountyPage(countyNumber: number, since: string | null, cursor: string | null): CountyPage;
  getCorridor(tileKeys: TileKey[], since: string | null): Corridor;
}

export function createRoadServer(initialLinks: RoadLink[] = []): RoadServer {
  const mirror = createRoadMirror();
  const requests: URL[] = [];
  const options: RoadServerOptions = {
    pageSize: 1000,
    corridorLinkLimit: 1500,
    unimportedCounties: [],
  };
  const countiesByTileKey = new Map<TileKey, number[]>();
  let epoch = 1;

  function upsertLinks(links: RoadLink[]): void {
    mirror.upsertLinks(links);
    for (const link of links) {
      for (const tileKey of getLinkTileKeys(link, COUNTY_MARGIN_METERS)) {
        countiesByTileKey.set(tileKey, [...new Set([...getTileCounties(tileKey), link.county])]);
      }
    }
  }

  function getTileCounties(tileKey: TileKey): number[] {
    return countiesByTileKey.get(tileKey) ?? [];
  }

  function isImported(countyNumber: number): boolean {
    return !options.unimportedCounties.includes(countyNumber);
  }

  /** The revisions in a token or cursor; none if it is missing or expired. */
  function parseRevisions(token: string | null): number[] {
    const [tokenEpoch, ...revisions] = (token ?? '').split('.').map(Number);
    return tokenEpoch === epoch ? revisions : [];
  }

  function getCountyToken(countyNumber: number): string {
    return `${epoch}.${mirror.getEntries(countyNumber).at(-1)?.revision ?? 0}`;
  }

  function getCoverage(countyNumber: number): CoverageArea[] {
    return [...countiesByTileKey]
      .filter(([, counties]) => counties.includes(countyNumber))
      .map(([tileKey, counties]) => createCoverageArea(counties, [tileKey]));
  }

  function getCountyPage(
    countyNumber: number,
    since: string | null,
    cursor: string | null,
  ): CountyPage {
    const revisions = parseRevisions(cursor ?? since);
    const startsFullReload = revisions.length === 0;
    const [after, leftAfter = after] = startsFullReload ? [0, mirror.getRevision()] : revisions;
    const entries = mirror.getEntries(countyNumber);
    const remainingEntries = entries.filter(
      ({ revision, hasLeft }) => revision > after && (!hasLeft || revision > leftAfter),
    );
    const pageEntries = remainingEntries.splice(0, options.pageSize);
    const isLastPage = remainingEntries.length === 0;
    return {
      ...mirror.getChanges(pageEntries),
      startsFullReload,
      progress: isLastPage
        ? 100
        : Math.floor(100 - (100 * remainingEntries.length) / entries.length),
      nextCursor: isLastPage ? null : `${epoch}.${pageEntries.at(-1)?.revision}.${leftAfter}`,
      changeToken: isLastPage ? getCountyToken(countyNumber) : null,
      coverage: isLastPage ? getCoverage(countyNumber) : null,
    };
  }

  function getCorridor(tileKeys: TileKey[], since: string | null): Corridor {
    const [after] = parseRevisions(since);
    const isDelta = after !== undefined;
    const isSent = (entry: ScopeEntry): boolean =>
      isDelta ? entry.revision > after : !entry.hasLeft;
    const tiles: Corridor['tiles'] = [];
    const entries: ScopeEntry[] = [];
    for (const key of tileKeys) {
      const counties = getTileCounties(key);
      const isComplete = counties.every(isImported);
      tiles.push({ key, county: counties[0] ?? null, isComplete });
      if (isComplete) entries.push(...mirror.getEntries(key).filter(isSent));
      if (entries.length >= options.corridorLinkLimit) break;
    }
    const changeToken = `${epoch}.${mirror.getRevision()}`;
    return { ...mirror.getChanges(entries), tiles, isDelta, changeToken };
  }

  function listCounties(tileKey: TileKey | null): CountyList {
    const counties = [...COUNTY_NAMES].map(([number, name]) => ({
      number,
      name,
      linkCount: mirror.getLinks().filter((link) => link.county === number).length,
      downloadBytes: 10e6,
      storageBytes: 60e6,
      changeToken: isImported(number) ? getCountyToken(number) : null,
    }));
    return { counties, tileCounty: getTileCounties(tileKey ?? '')[0] ?? null };
  }

  /** Returns the whole subsection, which is a superset of the real server's answer. */
  function getReferenceLinks(query: URLSearchParams): ReferenceLinks {
    const fields = [
      'roadCategory',
      'phase',
      'roadNumber',
      'section',
      'subsection',
      'municipalityNumber',
    ] as const;
    const links = mirror
      .getLinks()
      .filter((link) =>
        fields.every((name) => [null, String(link[name])].includes(query.get(name))),
      );
    return { links, isComplete: options.unimportedCounties.length === 0 };
  }

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    requests.push(url);
    const query = url.searchParams;
    const [route, countyNumber] = url.pathname.split('/').slice(2);
    switch (route) {
      case 'corridor':
        return Response.json(getCorridor(query.get('tiles')?.split(',') ?? [], query.get('since')));
      case 'county':
        return isImported(Number(countyNumber))
          ? Response.json(
              getCountyPage(Number(countyNumber), query.get('since'), query.get('cursor')),
            )
          : Response.json({ code: 'county_not_imported', message: '' }, { status: 409 });
      case 'counties':
        return Response.json(listCounties(query.get('tile')));
      case 'municipalities':
        return Response.json(MUNICIPALITIES);
      case 'reference':
        return Response.json(getReferenceLinks(query));
      default:
        throw new Error(`The fake road server has no route ${url.pathname}`);
    }
  }

  upsertLinks(initialLinks);
  return {
    fetch: handleRequest,
    requests,
    options,
    upsertLinks,
    deleteLinks: mirror.deleteLinks,
    getLinks: mirror.getLinks,
    expireTokens: () => void epoch++,
    getCountyPage,
    getCorridor,
  };
}
