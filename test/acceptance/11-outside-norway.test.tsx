import { screen } from '@testing-library/react-native';

import { createFix } from '../fixtures/drives';
import { JUNCTION_LINKS } from '../fixtures/junction';
import { getLiveReference, renderApp } from '../support/renderApp';

test.each([
  ['Stockholm', 59.329, 18.069],
  ['Berlin', 52.52, 13.405],
])('a position in %s shows the message and no reference', async (_name, lat, lon) => {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });

  await app.playFixes([createFix([0, 0], { lat, lon })]);

  expect(screen.getByText('Outside supported road network')).toBeVisible();
  expect(getLiveReference()).toBeNull();
});
