import { setImmediate } from 'node:timers/promises';
import { createElement } from 'react';

import { createSkiaStamp } from '@/device/skiaStamp';
import type { MapViewProps } from '@/services/map';

import { createAccountServer } from '../../dev/fakes/accountServer';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeShare } from '../../dev/fakes/fakeShare';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { createManualClock } from '../../dev/fakes/manualClock';
import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';
import { createMemoryFiles } from '../../dev/fakes/memoryFiles';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { loadNodeSkia } from '../../dev/fakes/nodeSkia';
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
  const files = createMemoryFiles();
  let idCount = 0;
  return {
    accountServer,
    roadServer,
    camera: createFakeCamera(files, loadNodeSkia),
    clock,
    createId: () => `id-${++idCount}`,
    database: createMemoryDatabaseService(),
    files,
    http: { baseUrl: 'https://api.example.com', fetch: network.fetch },
    location: createFakeLocation(),
    MapView: TestMapView,
    network,
    photoStamp: createSkiaStamp(loadNodeSkia),
    preferences: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    share: createFakeShare(files),
    system: createFakeSystem(),
  };
}

/** The same phone after its app was killed: no timer or event reaches the old store any more. */
export function killApp(services: TestServices): TestServices {
  const { clock, location, system } = createTestServices();
  const network = createFakeNetwork(services.accountServer.fetch);
  clock.setTime(services.clock.getTimeMs());
  const http = { baseUrl: services.http.baseUrl, fetch: network.fetch };
  return { ...services, clock, http, location, network, system };
}
