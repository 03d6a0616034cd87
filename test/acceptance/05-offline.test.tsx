import { act, screen } from '@testing-library/react-native';

import { createFix } from '../fixtures/drives';
import { createLinkAt, OSLO } from '../fixtures/links';
import { getLiveReference, renderApp } from '../support/renderApp';
import { createPhoneWithAkershus, getCountyState } from '../support/roadDataApp';

const IN_AKERSHUS = [10, 0];
const IN_OSLO = [-19_990, 0];
const LINKS = [createLinkAt('akershus', 0), createLinkAt('oslo', -20_000, { county: OSLO })];

async function renderOfflineAt(offset) {
  const services = await createPhoneWithAkershus(LINKS);
  services.network.setCondition('offline');
  const app = await renderApp({ services, signsIn: false });
  await app.playFixes([createFix(offset)]);
  return app;
}

async function renderWithCountyOffer() {
  const app = await renderOfflineAt(IN_OSLO);
  act(() => app.services.network.setCondition('online'));
  await app.waitForIdle();
  return app;
}

test('a ready county shows the reference and Offline-cached', async () => {
  await renderOfflineAt(IN_AKERSHUS);

  expect(getLiveReference()).toBe('EV6 S78D1 m10');
  expect(screen.getByText('Offline-cached')).toBeVisible();
});

test('another county shows No data and no reference', async () => {
  await renderOfflineAt(IN_OSLO);

  expect(getLiveReference()).toBeNull();
  expect(screen.getByText('No data')).toBeVisible();
});

test('the county without data is offered when the app is next online', async () => {
  await renderWithCountyOffer();

  expect(screen.getByText('Download Oslo?')).toBeVisible();
});

test('accepting the offer downloads the county', async () => {
  const app = await renderWithCountyOffer();

  await app.pressControl('Download Oslo');

  expect(getCountyState(app, OSLO)).toBe('ready');
  expect(screen.queryByText('Download Oslo?')).toBeNull();
});

test('Not now removes the offer', async () => {
  const app = await renderWithCountyOffer();

  await app.pressControl('Not now');

  expect(screen.queryByText('Download Oslo?')).toBeNull();
});
