import { createFix, getFixTime } from '../../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { launchApp } from '../../../test/support/launchApp';
import {
  fixReceived,
  roadPinned,
  selectPositionStatus,
  selectReading,
  selectShownMatch,
} from '../slices/positionSlice';
import { signedOut } from '../slices/sessionSlice';

async function launchOnMainRoad() {
  const app = await launchApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes([createFix([100, 0])]);
  return app;
}

test.each([
  ['without coordinates', { lat: NaN, lon: NaN }],
  ['thousands of kilometres away', { lat: 0, lon: 0 }],
])('a fix %s leaves the reading unchanged', async (_description, point) => {
  const app = await launchOnMainRoad();

  await app.playFixes([createFix([0, 0], { ...point, time: getFixTime(1) })]);

  expect(selectReading(app.store.getState())).toMatchObject({
    fix: { time: getFixTime(0) },
    roadData: 'complete',
  });
});

test('a background fix after sign-out is not tracked', async () => {
  const app = await launchOnMainRoad();

  app.store.dispatch(signedOut());
  app.store.dispatch(fixReceived(createFix([100, 0], { time: getFixTime(1) })));
  await app.advanceClock(1000);

  expect(selectPositionStatus(app.store.getState())).toBe('waiting');
});

test('an override does not survive sign-out', async () => {
  const app = await launchOnMainRoad();
  app.store.dispatch(roadPinned(JUNCTION_LINKS.find(({ id }) => id === 'parallel-1')));

  app.store.dispatch(signedOut());
  await app.signInAsWorker();
  await app.playFixes([createFix([100, 0], { time: getFixTime(1) })]);

  expect(selectShownMatch(app.store.getState())).toMatchObject({
    link: { id: 'main-1' },
    mode: 'auto',
  });
});
