import type { RoadLink } from '@/domain/road/roadLink';
import { getRemainingMeters } from '@/domain/routing/progress';
import { createPointTarget } from '@/domain/routing/target';
import { waitForDelay } from '@/services/clock';

import { createDrive, type DriveOptions } from '../../../test/fixtures/drives';
import { createLink, getGridPoint } from '../../../test/fixtures/links';
import { BRIDGE_LOOP_LINKS, COUNTY_ROAD } from '../../../test/fixtures/routing';
import { killApp } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import {
  guidanceEnded,
  guidanceStarted,
  selectNavigation,
  selectTarget,
} from '../slices/navigationSlice';
import { countySyncRequested } from '../slices/roadDataSlice';
import { signedOut } from '../slices/sessionSlice';
import { storedRoadsChanged } from '../slices/systemSlice';

const BRIDGE_TARGET = { ...createPointTarget(getGridPoint(500, 0)), linkId: 'bridge' };
const EAST_TARGET = { ...createPointTarget(getGridPoint(1550, 0)), linkId: 'east' };

async function launchGuidance(target = BRIDGE_TARGET, cachedLinks: RoadLink[] = BRIDGE_LOOP_LINKS) {
  const app = await launchApp({ cachedLinks });
  app.store.dispatch(guidanceStarted(target));
  await app.advanceClock(0);
  const getNavigation = () => selectNavigation(app.store.getState());
  return {
    ...app,
    getNavigation,
    roads: app.store.dispatch((_dispatch, _getState, { storage }) => storage.roads),
    createDrive: (path: string, options?: DriveOptions) =>
      app.playFixes(createDrive(path, { speed: 20, ...options })),
    getRoadMeters() {
      const { route, progress } = getNavigation();
      return Math.round(getRemainingMeters(route!, progress!));
    },
    async getTargetAfterRestart() {
      await app.advanceClock(0);
      const { store } = await launchApp({ services: killApp(app.services), signsIn: false });
      return selectTarget(store.getState());
    },
  };
}

describe('the route', () => {
  test('counts down from link to link', async () => {
    const app = await launchGuidance();

    await app.createDrive('800,0 1000,0 1000,200');

    expect(app.getRoadMeters()).toBe(900);
  });

  test('is kept while the user follows it and look-ahead stores tiles', async () => {
    const app = await launchGuidance();
    await app.createDrive('800,0 900,0');
    const { route } = app.getNavigation();
    const handleRoadsChange = jest.fn();
    app.roads.subscribe(handleRoadsChange);

    await app.createDrive('920,0 1000,0 1000,200', { startSeconds: 6 });

    expect(handleRoadsChange).toHaveBeenCalled();
    expect(app.getNavigation().route).toBe(route);
  });

  test('takes a shorter road that a county update brings', async () => {
    const app = await launchGuidance();
    await app.createDrive('800,0 900,0');
    app.services.roadServer.upsertLinks([createLink('shortcut', '1000,0 500,50', COUNTY_ROAD)]);

    app.store.dispatch(countySyncRequested(BRIDGE_LOOP_LINKS[0].county));
    await app.advanceClock(1000);

    expect(app.getRoadMeters()).toBe(652);
  });

  test('is recalculated after a missed turn', async () => {
    const nextTurn = createLink('next', '1200,0 1200,-50 500,-50', {
      ...COUNTY_ROAD,
      roadCategory: 'K',
    });
    const [west, , loop, bridge] = BRIDGE_LOOP_LINKS;
    const app = await launchGuidance(BRIDGE_TARGET, [
      west,
      createLink('east', '1000,0 1200,0'),
      nextTurn,
      loop,
      bridge,
    ]);

    await app.createDrive('900,0 1100,0');

    expect(app.getNavigation().route?.steps.map(({ link }) => link.id)).toEqual([
      'east',
      'next',
      'bridge',
    ]);
  });

  test('starts on the nearest road when the user is off the network', async () => {
    const app = await launchGuidance(EAST_TARGET);

    await app.createDrive('200,-120 200,-118', { speed: 1 });

    expect(app.getRoadMeters()).toBe(1350);
  });

  test('leads to the latest of two targets', async () => {
    const app = await launchGuidance();
    await app.createDrive('800,0 900,0');

    app.store.dispatch(guidanceStarted(BRIDGE_TARGET));
    app.store.dispatch(guidanceStarted(EAST_TARGET));
    await app.advanceClock(0);

    expect(app.getRoadMeters()).toBe(650);
  });
});

test.each([
  [1999, false],
  [2000, true],
])(
  '%i ms after a failed search of 100 ms, a repeated search has started: %s',
  async (elapsedMs, expected) => {
    const [west, , , bridge] = BRIDGE_LOOP_LINKS;
    const app = await launchGuidance(BRIDGE_TARGET, [west, bridge]);
    await app.createDrive('800,0 900,0');
    jest.spyOn(app.roads, 'getEdgesInBounds').mockImplementation(async () => {
      await waitForDelay(app.services.clock, 100);
      return [];
    });
    app.store.dispatch(guidanceStarted(BRIDGE_TARGET));
    await app.advanceClock(100);

    app.store.dispatch(storedRoadsChanged());
    await app.advanceClock(elapsedMs);

    expect(app.getNavigation().isSearching).toBe(expected);
  },
);

describe('arrival', () => {
  test('vibrates once', async () => {
    const app = await launchGuidance(EAST_TARGET);

    await app.createDrive('1400,0 1700,0');

    expect(app.services.system.vibrations).toEqual(['alert']);
  });

  test('is detected between two fixes that are both 50 m away', async () => {
    const app = await launchGuidance(EAST_TARGET);

    await app.createDrive('1400,0 1600,0', { speed: 25, intervalSeconds: 4 });

    expect(app.getNavigation().arrival).toBe('atTarget');
  });

  test('beneath the bridge is withdrawn when the user drives on', async () => {
    const app = await launchGuidance();

    await app.createDrive('400,0 620,0');

    expect(app.getNavigation().arrival).toBeNull();
  });

  test('is announced again on the bridge', async () => {
    const app = await launchGuidance();

    await app.createDrive('400,0 1000,0 1000,300 500,300 500,0');

    expect(app.getNavigation().arrival).toBe('atTarget');
    expect(app.services.system.vibrations).toEqual(['alert', 'alert']);
  });

  test('is not claimed for an estimated position in a tunnel', async () => {
    const tunnel = createLink('east', '1000,0 2000,0', { structureType: 'tunnel' });
    const app = await launchGuidance(EAST_TARGET, [BRIDGE_LOOP_LINKS[0], tunnel]);
    await app.createDrive('900,0 1040,0');

    await app.advanceClock(25_000);

    expect(app.getRoadMeters()).toBeLessThan(25);
    expect(app.getNavigation().arrival).toBeNull();
  });
});

describe('after a restart', () => {
  test('the target is restored', async () => {
    const app = await launchGuidance();

    expect(await app.getTargetAfterRestart()).toEqual(BRIDGE_TARGET);
  });

  test('an ended navigation stays ended', async () => {
    const app = await launchGuidance();
    app.store.dispatch(guidanceEnded());

    expect(await app.getTargetAfterRestart()).toBeNull();
  });

  test("the next user does not get the previous user's target", async () => {
    const app = await launchGuidance();
    app.store.dispatch(signedOut());
    await app.signInAsWorker();

    expect(await app.getTargetAfterRestart()).toBeNull();
  });
});
