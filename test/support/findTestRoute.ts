import type { MeterDirection } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';
import type { RoadSource } from '@/domain/routing/roadGraph';
import { findRoute } from '@/domain/routing/route';
import { openRoadStore } from '@/storage/roads/roadStore';

import { storeCompleteLinks } from './storeCompleteLinks';
import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';

export interface TestRouteOptions {
  direction?: MeterDirection | null;
  fromFraction?: number;
  toFraction?: number;
}

export async function createRoadSource(links: RoadLink[]): Promise<RoadSource> {
  const roads = openRoadStore(createMemoryDatabaseService());
  await storeCompleteLinks(roads, links);
  return { ...roads, yieldThread: async () => {} };
}

/** The route from the first of `links` to the last. Rejects with the reason if there is none. */
export async function findTestRoute(
  links: RoadLink[],
  { direction = null, fromFraction = 0.5, toFraction = 0.5 }: TestRouteOptions = {},
) {
  const route = await findRoute(
    await createRoadSource(links),
    { link: links[0], fraction: fromFraction, direction },
    { link: links[links.length - 1], fraction: toFraction },
  );
  if (typeof route === 'string') throw new Error(route);
  return route;
}
