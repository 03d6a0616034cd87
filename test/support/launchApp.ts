import type { PositionFix } from '@/domain/position/positionFix';
import type { RoadLink } from '@/domain/road/roadLink';
import { openRoadStore } from '@/storage/roads/roadStore';
import { createStore } from '@/store/createStore';
import { signIn } from '@/store/thunks/sessionThunks';

import { createTestServices, type TestServices } from './createTestServices';
import { storeCompleteLinks } from './storeCompleteLinks';
import { WORKER_LOGIN } from '../../dev/fakes/accountServer';

export interface LaunchOptions {
  /** The phone to launch on; a new one by default. */
  services?: TestServices;
  /** Links that only the server has. */
  serverLinks?: RoadLink[];
  /** Links that the server has and that the phone has as a ready county. */
  cachedLinks?: RoadLink[];
  /** False leaves the session as the phone stored it. */
  signsIn?: boolean;
}

/** Starts the store without a view. */
export async function launchApp({
  services = createTestServices(),
  serverLinks = [],
  cachedLinks = [],
  signsIn = true,
}: LaunchOptions = {}) {
  services.roadServer.upsertLinks([...serverLinks, ...cachedLinks]);
  // This also waits for SQLite to load, which the manual clock cannot observe.
  await services.database.openConnection(':memory:');
  if (cachedLinks.length > 0)
    await storeCompleteLinks(openRoadStore(services.database), cachedLinks);

  const store = createStore(services);

  async function signInAsWorker() {
    await store.dispatch(signIn(WORKER_LOGIN));
    await services.clock.advance(0);
  }

  /** Delivers each fix at its own time. */
  async function playFixes(fixes: PositionFix[]) {
    for (const fix of fixes) {
      await services.clock.advance(Math.max(0, Date.parse(fix.time) - services.clock.getTimeMs()));
      services.location.emitFix(fix);
      await services.clock.advance(0);
    }
  }

  await services.clock.advance(0);
  if (signsIn) await signInAsWorker();
  return { services, store, signInAsWorker, playFixes, advanceClock: services.clock.advance };
}
