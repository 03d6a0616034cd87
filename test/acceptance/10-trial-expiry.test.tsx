import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { renderApp } from '../support/renderApp';

/** Signs in during the trial, moves its start 31 days back, and launches the app again. */
async function renderAfterTrial() {
  const { services } = await launchApp();
  services.accountServer.worker.trialStart = '2026-05-01T08:00:00Z';
  return renderApp({ services, signsIn: false });
}

test.each(['Position', 'Navigate', 'Offline'])('%s is locked', async (name) => {
  await renderAfterTrial();

  expect(screen.queryByRole('tab', { name })).toBeNull();
});

test('the License screen is shown with the quote form', async () => {
  await renderAfterTrial();

  expect(screen.getByRole('heading', { name: 'Trial ended' })).toBeVisible();
  expect(screen.getByLabelText('Company')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Request quote' })).toBeVisible();
});

test.each([
  ['Saved', 'Saved references'],
  ['Settings', 'Settings'],
])('%s stays usable', async (tabName, expectedHeading) => {
  const app = await renderAfterTrial();

  await app.pressControl(tabName, 'tab');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});
