import { createFix, getFixTime } from '../../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import { roadPinned, roadReleased, selectShownMatch } from '../slices/positionSlice';

const PIN_ACTION = roadPinned(JUNCTION_LINKS.find(({ id }) => id === 'parallel-1'));

async function getMatchAfterRestart(actions, restartOffset) {
  const app = await launchApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes([createFix([100, 0])]);
  actions.forEach((action) => app.store.dispatch(action));
  await app.advanceClock(0);

  const services = { ...createTestServices(), preferences: app.services.preferences };
  const restartedApp = await launchApp({ services, cachedLinks: JUNCTION_LINKS });
  await restartedApp.playFixes([createFix(restartOffset, { time: getFixTime(1) })]);
  return selectShownMatch(restartedApp.store.getState());
}

test('an override survives a restart', async () => {
  expect(await getMatchAfterRestart([PIN_ACTION], [100, 0])).toMatchObject({
    link: { id: 'parallel-1' },
    mode: 'manual',
  });
});

test('a released override is not restored', async () => {
  expect((await getMatchAfterRestart([PIN_ACTION, roadReleased()], [100, 0])).mode).toBe('auto');
});

test('an override is not restored far from its link', async () => {
  expect((await getMatchAfterRestart([PIN_ACTION], [1800, 0])).mode).toBe('auto');
});
