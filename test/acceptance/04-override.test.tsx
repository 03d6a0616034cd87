import { screen } from '@testing-library/react-native';

import { createDrive } from '../fixtures/drives';
import { JUNCTION_LINKS } from '../fixtures/junction';
import { getLiveReference, renderApp } from '../support/renderApp';

/** The fix at index n is 25 n metres along EV6. */
const DRIVE = createDrive('0,0 2000,0', { speed: 25 });

async function renderWithParallelRoadPinned() {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes(DRIVE.slice(0, 5));
  await app.pressControl('Choose road');
  await app.pressControl(/FV120 S1D1 m100/);
  return app;
}

test('choosing the parallel road shows the pin', async () => {
  await renderWithParallelRoadPinned();

  expect(screen.getByText('Road chosen by you')).toBeVisible();
});

test('the reference follows the chosen road onto its next link', async () => {
  const app = await renderWithParallelRoadPinned();

  await app.playFixes(DRIVE.slice(5, 13));

  expect(getLiveReference()).toBe('FV120 S1D1 m300');
});

test('Release returns to the predicted road', async () => {
  const app = await renderWithParallelRoadPinned();
  await app.playFixes(DRIVE.slice(5, 13));

  await app.pressControl('Release');

  expect(getLiveReference()).toBe('EV6 S78D1 m1300');
  expect(screen.queryByText('Road chosen by you')).toBeNull();
});

test('leaving the chosen road releases it with a notice', async () => {
  const app = await renderWithParallelRoadPinned();

  await app.playFixes(DRIVE.slice(5, 61));

  expect(getLiveReference()).toBe('EV6 S78D1 m2500');
  expect(screen.getByText('Back to automatic')).toBeOnTheScreen();
});
