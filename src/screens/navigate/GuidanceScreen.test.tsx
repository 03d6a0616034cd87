import { fireEvent, screen } from '@testing-library/react-native';

import type { MapLine } from '@/services/map';

import { createDrive, createFix, type DriveOptions } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { BRIDGE_LOOP_LINKS, DISTANT_LINKS } from '../../../test/fixtures/routing';
import { renderApp } from '../../../test/support/renderApp';
import { startNavigation } from '../../../test/support/startNavigation';

const CYCLE_PATH = createLink('path', '1500,0 1500,-200', {
  subsection: 100,
  roadType: 'footCycle',
});

function createPathDrive(path: string, options?: DriveOptions) {
  return createDrive(path, { speed: 25, ...options });
}

/** Starts guidance at EV6 m400, driving east, 2 s after the start of the clock. */
async function renderGuidance(referenceText: string) {
  const app = await renderApp({
    cachedLinks: [...BRIDGE_LOOP_LINKS, CYCLE_PATH],
    serverLinks: DISTANT_LINKS,
  });
  await app.playFixes(createPathDrive('350,0 400,0'));
  await startNavigation(app, referenceText);
  return {
    ...app,
    continueDrive: (path: string) => app.playFixes(createPathDrive(path, { startSeconds: 3 })),
  };
}

test('shows the next manoeuvre with its distance', async () => {
  await renderGuidance('FV120 S1D1 m200');

  expect(screen.getByRole('heading')).toHaveTextContent(/^600 m.*Turn left onto Fv. 120$/);
});

test("shows the user's own reference", async () => {
  await renderGuidance('FV120 S1D1 m200');

  expect(screen.getByText('You are at EV6 S78D1 m400')).toBeVisible();
});

test('asks the driver to turn around when the target is behind', async () => {
  await renderGuidance('EV6 S78D1 m100');

  expect(screen.getByText('Turn around')).toBeVisible();
});

test('says so when the user is beneath the bridge of the target', async () => {
  const app = await renderGuidance('FV120 S1D1 m1100');

  await app.continueDrive('425,0 500,0');

  expect(screen.getByText('The target is on the bridge.')).toBeVisible();
});

test('a target on a cycle path is routed to the nearest road, and the rest is dashed', async () => {
  await renderGuidance('EV6 S78D100 m150');

  expect(screen.getByLabelText('Along the road: 1.1 km')).toBeVisible();
  expect(screen.getByText('The last 150 m is off the road')).toBeVisible();
  expect(
    screen.getByTestId('map').props.lines.filter((line: MapLine) => line.isDashed),
  ).toHaveLength(1);
});

test('a target beyond the loaded roads has only a straight-line distance', async () => {
  await renderGuidance('EV6 S79D1 m35000');

  expect(screen.getByLabelText('Along the road: Unknown')).toBeVisible();
  expect(screen.getByLabelText('Straight line: 36.6 km')).toBeVisible();
});

test('downloading the offered county brings the route', async () => {
  const app = await renderGuidance('EV6 S79D1 m35000');
  await app.waitForIdle();

  await app.pressControl(/^Download/);

  expect(screen.getByLabelText('Along the road: 36.6 km')).toBeVisible();
});

test('the route appears with the first fix', async () => {
  const app = await renderApp({ cachedLinks: BRIDGE_LOOP_LINKS });
  await startNavigation(app, 'EV6 S78D1 m900');
  expect(screen.getByText('No position yet')).toBeVisible();

  await app.playFixes([createFix([100, 0])]);

  expect(screen.getByLabelText('Along the road: 800 m')).toBeVisible();
});

test('the map starts to follow once the user has set off', async () => {
  const app = await renderGuidance('FV120 S1D1 m200');
  expect(screen.getByTestId('map').props.camera.kind).toBe('fit');

  await app.continueDrive('425,0 500,0');

  expect(screen.getByTestId('map').props.camera.kind).toBe('center');
});

test('a drag releases the map until it is recentred', async () => {
  const app = await renderGuidance('FV120 S1D1 m200');
  fireEvent(screen.getByTestId('map'), 'drag');
  expect(screen.getByTestId('map').props.isCameraReleased).toBe(true);

  await app.pressControl('Centre on my position');

  expect(screen.getByTestId('map').props.isCameraReleased).toBe(false);
});

test('going back keeps the navigation, and its card reopens it', async () => {
  const app = await renderGuidance('FV120 S1D1 m200');
  await app.pressControl('Back');

  await app.pressControl(/Navigation in progress/);

  expect(screen.getByLabelText('Along the road: 800 m')).toBeVisible();
});

test('Live Position reopens a navigation in progress', async () => {
  const app = await renderGuidance('FV120 S1D1 m200');
  await app.pressControl('Back');
  await app.pressControl('Position', 'tab');

  await app.pressControl('Route');

  expect(screen.getByLabelText('Along the road: 800 m')).toBeVisible();
});

test('End navigation returns to the form without a target', async () => {
  const app = await renderGuidance('FV120 S1D1 m200');

  await app.pressControl('End navigation');

  expect(screen.getByRole('button', { name: 'Start navigation' })).toBeVisible();
  expect(screen.queryByText('Navigation in progress')).toBeNull();
});
