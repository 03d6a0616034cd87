import { selectPositionStatus } from '@/store/slices/positionSlice';

import { createDrive } from '../fixtures/drives';
import { createLink } from '../fixtures/links';
import { launchApp } from '../support/launchApp';

const LINK_METERS = 100;
const COVERAGE_SECONDS = 60;
const GAP_SECONDS = 180;

/**
 * 24 km that swing up to 160° from north, in long curves and short bends. They are straight until
 * the first gap, so the heading alone does not predict them.
 */
function createWindingPath() {
  const path = [[0, 0]];
  for (let meters = 0; meters < 24_000; meters += LINK_METERS) {
    const windingMeters = Math.max(0, meters - 1500);
    const angle = 2 * Math.sin(windingMeters / 1700) + 0.8 * Math.sin(windingMeters / 290);
    const [east, north] = path.at(-1);
    path.push([east + LINK_METERS * Math.sin(angle), north + LINK_METERS * Math.cos(angle)]);
  }
  return path;
}

const PATH = createWindingPath();
const LINKS = PATH.slice(1).map((end, index) =>
  createLink(`${index}`, [PATH[index], end], { fromMeter: index * LINK_METERS }),
);

test.each(['offline', 'hanging'])(
  'a winding drive at 25 m/s keeps its reference through 3-minute gaps that are %s',
  async (gapCondition) => {
    const app = await launchApp({ serverLinks: LINKS });
    const unmatchedSeconds = [];

    for (const [second, fix] of createDrive(PATH, { speed: 25 }).entries()) {
      const isInGap = second % (COVERAGE_SECONDS + GAP_SECONDS) >= COVERAGE_SECONDS;
      app.services.network.setCondition(isInGap ? gapCondition : 'online');
      await app.playFixes([fix]);
      if (selectPositionStatus(app.store.getState()) !== 'matched') unmatchedSeconds.push(second);
    }

    expect(unmatchedSeconds).toEqual([]);
  },
);
