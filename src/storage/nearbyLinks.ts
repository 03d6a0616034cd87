import { type Bounds, getBoundsAround } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import { createLinkIndex, type LinkIndex } from '@/domain/matching/linkIndex';
import type { RoadLink } from '@/domain/road/roadLink';

import type { RoadStore } from './roads/roadStore';

/** The candidate radius, plus 5 s of driving at 40 m/s since the previous fix. */
const NEARBY_RADIUS_METERS = 250;

/** Cells are 330 m square at 60° N. */
const CELL_HEIGHT_DEGREES = 0.003;
const CELL_WIDTH_DEGREES = 0.006;

/** About 7 km², so a crew that works up and down one stretch reads it once. */
const MAX_CACHED_CELL_COUNT = 64;

/** There are no roads nearer to the poles, where the number of cells around a point is unbounded. */
const MAX_LATITUDE_DEGREES = 80;

export interface NearbyLinks {
  /** At least the links within `NEARBY_RADIUS_METERS`; the same object until they change. */
  getLinkIndex(point: GeoPoint): Promise<LinkIndex>;
}

interface Cell {
  key: string;
  bounds: Bounds;
}

/** What was read since the store last changed. */
interface Cache {
  /** Least recently used first. */
  linksByCellKey: Map<string, RoadLink[]>;
  area: { cellKeys: string[]; linkIndex: LinkIndex } | null;
}

function createCache(): Cache {
  return { linksByCellKey: new Map(), area: null };
}

function isOnCellGrid({ lat, lon }: GeoPoint): boolean {
  return Math.abs(lat) <= MAX_LATITUDE_DEGREES && Math.abs(lon) <= 180;
}

function getCellsAround(point: GeoPoint): Cell[] {
  const { south, west, north, east } = getBoundsAround(point, NEARBY_RADIUS_METERS);
  const firstRow = Math.floor(south / CELL_HEIGHT_DEGREES);
  const firstColumn = Math.floor(west / CELL_WIDTH_DEGREES);
  const cells: Cell[] = [];
  for (let row = firstRow; row * CELL_HEIGHT_DEGREES <= north; row++) {
    for (let column = firstColumn; column * CELL_WIDTH_DEGREES <= east; column++) {
      const bounds = {
        south: row * CELL_HEIGHT_DEGREES,
        west: column * CELL_WIDTH_DEGREES,
        north: (row + 1) * CELL_HEIGHT_DEGREES,
        east: (column + 1) * CELL_WIDTH_DEGREES,
      };
      cells.push({ key: `${row},${column}`, bounds });
    }
  }
  return cells;
}

/** Keeps the latest grid cells in memory, so that most fixes need no query. */
export function createNearbyLinks(roadStore: RoadStore): NearbyLinks {
  // A query that overlaps a change writes to the cache that it started with, which is discarded.
  let currentCache = createCache();
  roadStore.subscribe(() => (currentCache = createCache()));

  async function loadCell({ key, bounds }: Cell, { linksByCellKey }: Cache): Promise<RoadLink[]> {
    const links = linksByCellKey.get(key) ?? (await roadStore.getLinksInBounds(bounds));
    linksByCellKey.delete(key);
    linksByCellKey.set(key, links);
    const [oldestKey] = linksByCellKey.keys();
    if (linksByCellKey.size > MAX_CACHED_CELL_COUNT) linksByCellKey.delete(oldestKey);
    return links;
  }

  return {
    async getLinkIndex(point) {
      if (!isOnCellGrid(point)) return createLinkIndex([]);

      const cache = currentCache;
      const { area } = cache;
      const cells = getCellsAround(point);
      if (area && cells.every(({ key }) => area.cellKeys.includes(key))) return area.linkIndex;

      const linksByCell = await Promise.all(cells.map((cell) => loadCell(cell, cache)));
      const linkIndex = createLinkIndex(linksByCell.flat());
      cache.area = { cellKeys: cells.map(({ key }) => key), linkIndex };
      return linkIndex;
    },
  };
}
