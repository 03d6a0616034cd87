import { createDrive } from '../fixtures/drives';
import { JUNCTION_LINKS } from '../fixtures/junction';
import { getLiveReference, renderApp } from '../support/renderApp';

test('the reference stays on the road at 25 m/s under an overpass', async () => {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
  const shownRoads = new Set();

  // With this error, the fix at 500 m lies on the overpass and 6 m from the driven road.
  for (const fix of createDrive('250,0 750,0', { speed: 25, error: [0, -6] })) {
    await app.playFixes([fix]);
    shownRoads.add(getLiveReference().split(' m')[0]);
  }

  expect([...shownRoads]).toEqual(['EV6 S78D1']);
});
