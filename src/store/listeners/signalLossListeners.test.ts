import { getLinkMeter } from '@/domain/reference/roadReference';

import { createDrive, createFix, getFixTime } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { launchApp } from '../../../test/support/launchApp';
import { selectPosition, selectPositionStatus } from '../slices/positionSlice';

const LINKS = [
  createLink('approach', '0,0 1000,0'),
  createLink('tunnel-1', '1000,0 2000,0', { fromMeter: 1000, structureType: 'tunnel' }),
  createLink('tunnel-2', '2000,0 3000,0', { fromMeter: 2000, structureType: 'tunnel' }),
  createLink('exit', '3000,0 4000,0', { fromMeter: 3000 }),
];

const DRIVE_IN_THE_OPEN = createDrive('0,0 100,0', { speed: 20 });
const DRIVE_TO_THE_PORTAL = createDrive('890,0 990,0', { speed: 20 });

async function launchWithSignalGap(fixes, gapMs) {
  const app = await launchApp({ cachedLinks: LINKS });
  await app.playFixes(fixes);
  await app.advanceClock(gapMs);
  return app;
}

async function suspendAtPortal(durationMs) {
  const app = await launchWithSignalGap(DRIVE_TO_THE_PORTAL, 0);
  app.services.system.setForeground(false);
  await app.advanceClock(durationMs);
  app.services.system.setForeground(true);
  await app.advanceClock(0);
  return app;
}

function getEstimatedMeter({ store }) {
  const position = selectPosition(store.getState());
  return position.status === 'estimated' ? getLinkMeter(position.match) : null;
}

test.each([
  [4999, 'matched'],
  [5000, 'lost'],
])('%d ms after a moving fix the position is %s', async (gapMs, expected) => {
  const { store } = await launchWithSignalGap(DRIVE_IN_THE_OPEN, gapMs);

  expect(selectPositionStatus(store.getState())).toBe(expected);
});

test.each([
  [29_999, 'matched'],
  [30_000, 'lost'],
])('%d ms after a fix at rest the position is %s', async (gapMs, expected) => {
  const { store } = await launchWithSignalGap([createFix([100, 0])], gapMs);

  expect(selectPositionStatus(store.getState())).toBe(expected);
});

test('the estimate advances at the entry speed onto links that were not loaded at the portal', async () => {
  const app = await launchWithSignalGap(DRIVE_TO_THE_PORTAL, 75_000);

  expect(getEstimatedMeter(app)).toBe(2490);
});

test('the estimate stops at the exit', async () => {
  const app = await launchWithSignalGap(DRIVE_TO_THE_PORTAL, 150_000);

  expect(getEstimatedMeter(app)).toBe(3000);
});

test('the estimate catches up after the app was suspended', async () => {
  const app = await suspendAtPortal(75_000);

  expect(getEstimatedMeter(app)).toBe(2490);
});

test.each([
  [3_600_000, 'estimated'],
  [3_600_001, 'lost'],
])('%d ms after the portal the position is %s', async (durationMs, expected) => {
  const { store } = await suspendAtPortal(durationMs);

  expect(selectPositionStatus(store.getState())).toBe(expected);
});

test('the first fix after the tunnel ends the estimate', async () => {
  const app = await launchWithSignalGap(DRIVE_TO_THE_PORTAL, 0);

  await app.playFixes([createFix([3050, 0], { speed: 20, heading: 90, time: getFixTime(108) })]);

  expect(selectPositionStatus(app.store.getState())).toBe('matched');
});

test('a cached fix from before the launch is not shown as current', async () => {
  const { store } = await launchWithSignalGap([createFix([100, 0], { time: getFixTime(-600) })], 0);

  expect(selectPosition(store.getState())).toMatchObject({ status: 'lost', ageSeconds: 600 });
});
