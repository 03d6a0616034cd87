import { type Bounds, type GeoPoint, getBoundsAround } from '@/domain/geometry/point';
import { createLinkIndex, type LinkIndex } from '@/domain/matching/linkIndex';
import type { RoadLink } from '@/domain/road/roadLink';

import type { RoadStore } from './roads/roadStore';

/** The candidate radius, plus 5 s of driving at 40 m/s since the previous fix. */
const NEARBY_RADIUS_METERS = 250;

/** Cells are 330 m square at 60° N. */
const CELL_HEIGHT_DEGREES = 0.003;
const CELL_WIDTH_DEGREES = 0.006;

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

interface LoadedArea {
  linksByCellKey: Map<string, RoadLink[]>;
  linkIndex: LinkIndex;
  /** The store's change count when loading began. */
  revision: number;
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

/** Keeps the grid cells around the latest point in memory, so that most fixes need no query. */
export function createNearbyLinks(
  roadStore: Pick<RoadStore, 'getLinksInBounds' | 'subscribe'>,
): NearbyLinks {
  let revision = 0;
  let latestArea: LoadedArea | null = null;
  roadStore.subscribe(() => revision++);

  async function loadArea(cells: Cell[], reusableArea: LoadedArea | null): Promise<LoadedArea> {
    const startRevision = revision;
    const linksByCellKey = new Map<string, RoadLink[]>();
    for (const { key, bounds } of cells) {
      const cachedLinks = reusableArea?.linksByCellKey.get(key);
      linksByCellKey.set(key, cachedLinks ?? (await roadStore.getLinksInBounds(bounds)));
    }
    const linkIndex = createLinkIndex([...linksByCellKey.values()].flat());
    return { linksByCellKey, linkIndex, revision: startRevision };
  }

  return {
    async getLinkIndex(point) {
      if (!isOnCellGrid(point)) return createLinkIndex([]);

      const cells = getCellsAround(point);
      const area = latestArea?.revision === revision ? latestArea : null;
      if (area && cells.every(({ key }) => area.linksByCellKey.has(key))) return area.linkIndex;

      latestArea = await loadArea(cells, area);
      return latestArea.linkIndex;
    },
  };
}
