import type { RoadLink } from '@/domain/road/roadLink';
import { openRoadStore } from '@/storage/roads/roadStore';
import { selectCountyStatus } from '@/store/selectors/roadDataSelectors';
import { countySyncRequested } from '@/store/slices/roadDataSlice';

import { killApp, type TestServices } from './createTestServices';
import { getStoredLinks } from './directRoadSync';
import { launchApp } from './launchApp';
import { AKERSHUS } from '../fixtures/links';

type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

export async function requestCountySync(app: LaunchedApp, countyNumber: number) {
  app.store.dispatch(countySyncRequested(countyNumber));
  await app.advanceClock(0);
}

export function getCountyState(app: LaunchedApp, countyNumber: number) {
  return selectCountyStatus(app.store.getState(), countyNumber)?.state;
}

export function getPhoneLinks(app: LaunchedApp) {
  return getStoredLinks(openRoadStore(app.services.database));
}

/** The query parameters of each request that reached a path under `/roads/${route}`. */
export function getRoadRequests(app: LaunchedApp, route: 'corridor' | 'county') {
  return app.services.roadServer.requests
    .filter((url) => url.pathname.split('/')[2] === route)
    .map((url) => Object.fromEntries(url.searchParams));
}

/** Lets `remainingCount` more requests for links succeed, and drops those that follow. */
export function limitLinkRequests({ clock, http, network }: TestServices, remainingCount: number) {
  const limit = { remainingCount, dropTimesMs: [] as number[] };
  const startTimeMs = clock.getTimeMs();
  http.fetch = async (request) => {
    if (/county\/|corridor/.test(request.url) && limit.remainingCount-- <= 0) {
      limit.dropTimesMs.push(clock.getTimeMs() - startTimeMs);
      throw new TypeError('Network request failed');
    }
    return network.fetch(request);
  };
  return limit;
}

/** A phone that downloaded Akershus from a server with `serverLinks`, in an earlier launch. */
export async function createPhoneWithAkershus(serverLinks: RoadLink[]) {
  const app = await launchApp({ serverLinks });
  await requestCountySync(app, AKERSHUS);
  return killApp(app.services);
}
