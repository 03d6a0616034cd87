import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('Saved references is empty, with a hint to save from Live Position', async () => {
  const app = await renderApp();

  await app.pressControl('Saved', 'tab');

  expect(screen.getByRole('heading', { name: 'No saved references yet' })).toBeVisible();
  expect(screen.getByText(/Save reference .* on Live Position/)).toBeVisible();
});

test('License shows 30 trial days left', async () => {
  const app = await renderApp();

  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^License/);

  expect(screen.getByText('Free trial')).toBeVisible();
  expect(screen.getByRole('heading', { name: '30 days left' })).toBeVisible();
});
