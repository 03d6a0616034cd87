import type { TileKey } from '@/domain/coverage/tile';
import { getBoundsAround } from '@/domain/geometry/bounds';
import type { RoadLink } from '@/domain/road/roadLink';
import type { DatabaseService } from '@/services/database';
import { openRoadStore, type RoadStore } from '@/storage/roads/roadStore';
import { ROAD_DATABASE_NAME } from '@/storage/roads/schema';

import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';
import { createRoadServer } from '../fakes/roadServer';
import { getGridPoint, GRID_ORIGIN } from '../fixtures/links';

export function sortById(links: RoadLink[]) {
  return [...links].sort((a, b) => a.id.localeCompare(b.id));
}

export async function getStoredLinks(roadStore: RoadStore) {
  return sortById(await roadStore.getLinksInBounds(getBoundsAround(GRID_ORIGIN, 50_000)));
}

/** A road store that syncs from the fake road server without HTTP or Redux between them. */
export function createDirectRoadSync(links: RoadLink[]) {
  const databaseService = createMemoryDatabaseService();
  const roadStore = openRoadStore(databaseService);
  const server = createRoadServer(links);

  async function syncPage(countyNumber: number) {
    await roadStore.beginCountySync(countyNumber);
    return roadStore.syncCountyPage(countyNumber, async ({ since, cursor }) =>
      server.getCountyPage(countyNumber, since, cursor),
    );
  }

  return {
    databaseService,
    roadStore,
    server,
    syncPage,
    async syncCounty(countyNumber: number) {
      let isLastPage = false;
      while (!isLastPage) ({ isLastPage } = await syncPage(countyNumber));
      await roadStore.finishCountySync(countyNumber, 1000);
    },
    syncTiles: (tileKeys: TileKey[]) =>
      roadStore.syncTiles(tileKeys, async (since) => server.getCorridor(tileKeys, since), 1000),
    getStoredIds: async () => (await getStoredLinks(roadStore)).map((link) => link.id),
    isCompleteAt: (eastMeters: number) =>
      roadStore.isComplete(getBoundsAround(getGridPoint(eastMeters, 0), 50)),
  };
}

/** Stops the road database from growing. Returns the function that lets it grow again. */
export async function fillDisk(databaseService: DatabaseService) {
  const connection = await databaseService.openConnection(ROAD_DATABASE_NAME);
  await connection.executeScript('PRAGMA max_page_count = 1');
  return () => connection.executeScript('PRAGMA max_page_count = 100000');
}
