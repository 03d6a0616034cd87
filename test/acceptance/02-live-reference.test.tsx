import { screen } from '@testing-library/react-native';

import { createFix } from '../fixtures/drives';
import { JUNCTION_LINKS } from '../fixtures/junction';
import { createTestServices } from '../support/createTestServices';
import { getLiveReference, renderApp } from '../support/renderApp';

const FIX = createFix([234, -2], { speed: 25, heading: 90, accuracy: 4 });

test('a fix in a cached county shows the reference, the coordinates and the badge', async () => {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });

  await app.playFixes([FIX]);

  expect(getLiveReference()).toBe('EV6 S78D1 m1234');
  expect(screen.getByText('60.00498, 11.05420')).toBeVisible();
  expect(screen.getByText('E 280032 N 6658530')).toBeVisible();
  expect(screen.getByText('Online')).toBeVisible();
});

test('the reference does not wait for a server that does not answer', async () => {
  const services = createTestServices();
  const app = await renderApp({ services, cachedLinks: JUNCTION_LINKS });
  services.network.setCondition('hanging');

  await app.playFixes([FIX]);

  expect(getLiveReference()).toBe('EV6 S78D1 m1234');
});
