import type { Services } from '@/services/services';

import { createNearbyLinks, type NearbyLinks } from './nearbyLinks';
import { openRoadStore, type RoadStore } from './roads/roadStore';

export interface AppStorage {
  roads: RoadStore;
  nearbyLinks: NearbyLinks;
}

export function createAppStorage(services: Services): AppStorage {
  const roads = openRoadStore(services.database);
  return { roads, nearbyLinks: createNearbyLinks(roads) };
}
