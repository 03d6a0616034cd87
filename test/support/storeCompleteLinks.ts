import { getTileKeysInBounds, type TileKey } from '@/domain/coverage/tile';
import { getBoundsAround } from '@/domain/geometry/point';
import { getPolylineBounds } from '@/domain/geometry/polyline';
import type { RoadLink } from '@/domain/road/roadLink';
import type { RoadStore } from '@/storage/roads/roadStore';

const PAGE_SIZE = 1000;
const MARGIN_METERS = 500;

function getTileKeysAround(link: RoadLink): TileKey[] {
  const bounds = getPolylineBounds(link.geometry);
  const { south, west } = getBoundsAround({ lat: bounds.south, lon: bounds.west }, MARGIN_METERS);
  const { north, east } = getBoundsAround({ lat: bounds.north, lon: bounds.east }, MARGIN_METERS);
  return getTileKeysInBounds({ south, west, north, east });
}

/** Stores `links` as a finished download that covers the ground within 500 m of each link. */
export async function storeCompleteLinks(roadStore: RoadStore, links: RoadLink[]): Promise<void> {
  for (let offset = 0; offset < links.length; offset += PAGE_SIZE) {
    const page = links.slice(offset, offset + PAGE_SIZE);
    await roadStore.storeTiles([...new Set(page.flatMap(getTileKeysAround))], page);
  }
}
