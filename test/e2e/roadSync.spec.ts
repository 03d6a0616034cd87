import { expect } from '@playwright/test';

import type { AppDriver } from '../../dev/automation/appDriver';
import { test } from '../../dev/automation/fixtures';
import { DEV_EMAILS } from '../../dev/logins';

/** No other test uses this county, so its roads may be changed. */
const FINNMARK_BOUNDS = { south: 68.5, west: 21, north: 71.5, east: 31.5 };

function getStoredLinks(app: AppDriver) {
  return app.control(
    ({ store }, bounds) =>
      store.dispatch((_dispatch, _getState, { storage }) => storage.roads.getLinksInBounds(bounds)),
    FINNMARK_BOUNDS,
  );
}

test('an edit and a deletion in NVDB reach the phone through the server', async ({ app, api }) => {
  await app.launch({ email: DEV_EMAILS.trial, driveId: null });
  await app.openTab('Offline');
  await app.pressButton('Download Finnmark');
  await expect(app.page.getByText(/^Ready/)).toBeVisible();
  const [edited, deleted, ...unchanged] = await getStoredLinks(app);

  await api.patch(`/dev/segments/${edited.id}`, { data: { streetName: 'Ny veg' } });
  await api.delete(`/dev/segments/${deleted.id}`);
  await api.post('/dev/sync');
  await app.launch({ driveId: null });
  await app.openTab('Offline');
  await app.pressButton('Update Finnmark');
  await expect(app.page.getByText(/^Ready/)).toBeVisible();

  expect(new Set(await getStoredLinks(app))).toEqual(
    new Set([{ ...edited, streetName: 'Ny veg', changedAt: expect.any(String) }, ...unchanged]),
  );
});
