import { screen } from '@testing-library/react-native';

import { ROAD_DATABASE_NAME } from '@/storage/roads/schema';
import { selectCountyPackage } from '@/store/slices/roadDataSlice';

import { AKERSHUS, createLinkAt } from '../fixtures/links';
import { renderApp } from '../support/renderApp';
import { createPhoneWithAkershus, getPhoneLinks } from '../support/roadDataApp';

const LINKS = ['a', 'b', 'c', 'd'].map((id, index) => createLinkAt(id, index * 20));

async function renderWithTwoChangedLinks() {
  const services = await createPhoneWithAkershus(LINKS);
  services.roadServer.upsertLinks([LINKS[1], LINKS[3]].map((link) => ({ ...link, section: 79 })));
  await services.clock.advance(3_600_000);
  const app = await renderApp({ services });
  await app.pressControl('Offline', 'tab');
  return app;
}

test('Update replaces only the two changed links', async () => {
  const app = await renderWithTwoChangedLinks();

  await app.pressControl('Update Akershus');

  const connection = await app.services.database.openConnection(ROAD_DATABASE_NAME);
  const rewrittenRows = await connection.query('SELECT id FROM links WHERE write_order > 4');
  expect(rewrittenRows).toEqual([{ id: 'b' }, { id: 'd' }]);
  expect((await getPhoneLinks(app)).map((link) => link.section)).toEqual([78, 79, 78, 79]);
});

test('Update records the time of the sync', async () => {
  const app = await renderWithTwoChangedLinks();

  await app.pressControl('Update Akershus');

  expect(selectCountyPackage(app.store.getState(), AKERSHUS).lastSyncAt).toBe(
    '2026-06-01T09:00:00.000Z',
  );
});

test('Update turns "Update available" into "Ready"', async () => {
  const app = await renderWithTwoChangedLinks();
  expect(screen.getByText(/^Update available/)).toBeVisible();

  await app.pressControl('Update Akershus');

  expect(screen.getByText(/^Ready/)).toBeVisible();
});
