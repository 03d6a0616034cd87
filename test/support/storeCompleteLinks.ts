import type { RoadLink } from '@/domain/road/roadLink';
import type { RoadStore } from '@/storage/roads/roadStore';

import { createCoverageArea, getLinkTileKeys } from '../fixtures/coverage';

const MARGIN_METERS = 500;

/**
 * Stores `links` as a finished download of each of their counties, which then covers the ground
 * within 500 m of them. A second call replaces the county.
 */
export async function storeCompleteLinks(roadStore: RoadStore, links: RoadLink[]): Promise<void> {
  for (const countyNumber of new Set(links.map((link) => link.county))) {
    const countyLinks = links.filter((link) => link.county === countyNumber);
    const tileKeys = countyLinks.flatMap((link) => getLinkTileKeys(link, MARGIN_METERS));
    const page = {
      links: countyLinks,
      deletedIds: [],
      startsFullReload: true,
      progress: 100,
      nextCursor: null,
      changeToken: 'stored-directly',
      coverage: [createCoverageArea([countyNumber], tileKeys)],
    };
    await roadStore.beginCountySync(countyNumber);
    await roadStore.syncCountyPage(countyNumber, async () => page);
    await roadStore.finishCountySync(countyNumber, Date.now());
  }
}
