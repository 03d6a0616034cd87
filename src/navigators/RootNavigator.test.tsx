import { act, screen } from '@testing-library/react-native';

import { createFix } from '../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../test/fixtures/junction';
import { lockApp } from '../../test/support/lockApp';
import { renderApp } from '../../test/support/renderApp';
import { renderSettingsPage } from '../../test/support/renderSettingsPage';

async function unlockApp(app) {
  act(() => app.services.network.setCondition('online'));
  await app.waitForIdle();
}

test.each(['Navigate', 'Position', 'Offline'])('a lock replaces %s with License', async (name) => {
  const app = await renderApp();
  await app.pressControl(name, 'tab');

  await lockApp(app);

  expect(screen.getByRole('tab', { name: 'License' })).toBeSelected();
});

test('a lock keeps an allowed screen open', async () => {
  const app = await renderSettingsPage('About');

  await lockApp(app);

  expect(screen.getByRole('heading', { name: 'About' })).toBeVisible();
});

test('an edited note survives a lock and an unlock', async () => {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes([createFix([100, 0])]);
  await app.pressControl('Save reference');
  await app.pressControl('Saved', 'tab');
  await app.pressControl(/^EV6/);
  await app.typeText('Note', 'Loose railing');

  await lockApp(app);
  await unlockApp(app);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Loose railing');
});
