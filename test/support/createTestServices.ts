import { setImmediate } from 'node:timers/promises';
import { createElement } from 'react';

import type { MapViewProps } from '@/services/map';

import { createAccountServer } from '../../dev/fakes/accountServer';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { createManualClock } from '../../dev/fakes/manualClock';
import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { createRoadServer } from '../fakes/roadServer';
import { getFixTime } from '../fixtures/drives';

/** Tests read and call the props of `getByTestId('map')`. */
function TestMapView(props: MapViewProps) {
  return createElement('MapView', { testID: 'map', ...props });
}

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone and its servers. Passing the same value to a second launch restarts the app. */
export function createTestServices() {
  const clock = createManualClock(Date.parse(getFixTime(0)), () => setImmediate());
  const roadServer = createRoadServer([]);
  const accountServer = createAccountServer(clock, roadServer.fetch);
  const network = createFakeNetwork(accountServer.fetch);
  let idCount = 0;
  return {
    accountServer,
    roadServer,
    clock,
    createId: () => `id-${++idCount}`,
    database: createMemoryDatabaseService(),
    http: { baseUrl: 'https://api.example.com', fetch: network.fetch },
    location: createFakeLocation(),
    MapView: TestMapView,
    network,
    preferences: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    system: createFakeSystem(),
  };
}
