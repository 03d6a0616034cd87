import type { Services } from '@/services/services';

import { createNearbyLinks, type NearbyLinks } from './nearbyLinks';
import { openRoadStore, type RoadStore } from './roads/roadStore';
import { openSavedStore, type SavedStore } from './saved/savedStore';

export interface AppStorage {
  roads: RoadStore;
  nearbyLinks: NearbyLinks;
  saved: SavedStore;
}

export function createAppStorage(services: Services): AppStorage {
  const roads = openRoadStore(services.database);
  return {
    roads,
    nearbyLinks: createNearbyLinks(roads),
    saved: openSavedStore(services.database, services.files),
  };
}
