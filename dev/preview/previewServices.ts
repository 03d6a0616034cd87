import { createSkiaStamp } from '@/device/skiaStamp';
import type { Services } from '@/services/services';

import { createBrowserDatabaseService } from './browserDatabase';
import { createBrowserFiles } from './browserFiles';
import { loadBrowserSkia } from './browserSkia';
import { createBrowserKeyValueStore } from './browserStorage';
import type { LaunchOptions } from './launchOptions';
import { SvgMapView } from './map/SvgMapView';
import { createTaskTracker } from './taskTracker';
import { createFakeCamera, type FakeCamera } from '../fakes/fakeCamera';
import { createFakeLocation, type FakeLocation } from '../fakes/fakeLocation';
import { createFakeNetwork, type FakeNetwork } from '../fakes/fakeNetwork';
import { createBrowserShare, type FakeShare } from '../fakes/fakeShare';
import { createFakeSystem, type FakeSystem } from '../fakes/fakeSystem';
import { createManualClock, type ManualClock } from '../fakes/manualClock';
import type { MemoryFiles } from '../fakes/memoryFiles';

const CLOCK_RESOLUTION_MS = 50;

export interface PreviewServices extends Services {
  camera: FakeCamera;
  clock: ManualClock;
  files: MemoryFiles;
  location: FakeLocation;
  network: FakeNetwork;
  share: FakeShare;
  system: FakeSystem;
  /** Resolves when no request or write to the browser's storage is under way. */
  waitForIdle(): Promise<void>;
}

/** Follows real time, and can still be set. */
function createRunningClock(): ManualClock {
  let lastTickMs = Date.now();
  const clock = createManualClock(lastTickMs, () => Promise.resolve());
  setInterval(() => {
    const elapsedMs = Date.now() - lastTickMs;
    lastTickMs += elapsedMs;
    void clock.advance(elapsedMs);
  }, CLOCK_RESOLUTION_MS);
  return clock;
}

async function fetchWithBody(request: Request): Promise<Response> {
  const response = await fetch(request);
  await response.clone().arrayBuffer();
  return response;
}

export async function createPreviewServices(options: LaunchOptions): Promise<PreviewServices> {
  const files = await createBrowserFiles();
  const { trackTask, waitForIdle } = createTaskTracker();
  const network = createFakeNetwork((request) => trackTask(fetchWithBody(request)));
  const location = createFakeLocation();
  location.access = options.locationAccess;
  const system = createFakeSystem();
  system.languageCode = new Intl.Locale(navigator.language).language;
  return {
    camera: createFakeCamera(files, () => trackTask(loadBrowserSkia())),
    clock:
      options.pausedAtMs === null
        ? createRunningClock()
        : createManualClock(options.pausedAtMs, waitForIdle),
    createId: () => crypto.randomUUID(),
    database: createBrowserDatabaseService(trackTask),
    files,
    http: { baseUrl: options.apiUrl, fetch: network.fetch },
    location,
    MapView: SvgMapView,
    network,
    photoStamp: createSkiaStamp(loadBrowserSkia),
    preferences: createBrowserKeyValueStore('preferences'),
    secureStore: createBrowserKeyValueStore('secureStore'),
    share: createBrowserShare(files),
    system,
    waitForIdle,
  };
}
