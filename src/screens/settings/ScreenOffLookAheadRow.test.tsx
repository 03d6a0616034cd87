import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

const SWITCH_NAME = 'Look ahead with the screen off';

async function renderExplanation() {
  const app = await renderApp();
  await app.pressControl('Settings', 'tab');
  await app.pressControl(SWITCH_NAME, 'switch');
  return app;
}

test('background location is not requested when the explanation is declined', async () => {
  const app = await renderExplanation();

  await app.pressControl('Cancel');

  expect(app.services.location.backgroundRequestCount).toBe(0);
});

test('granting background location turns the setting on', async () => {
  const app = await renderExplanation();

  await app.pressControl('Continue');

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});

test('denying background location leaves the setting off and leads to the system settings', async () => {
  const app = await renderExplanation();
  app.services.location.isBackgroundAccessGranted = false;

  await app.pressControl('Continue');
  await app.pressControl('Open Settings');

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(app.services.system.settingsOpenCount).toBe(1);
});
