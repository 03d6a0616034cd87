import { screen } from '@testing-library/react-native';

import { DRIVE, renderAtRoadside } from '../../../test/support/renderAtRoadside';

/** An accurate reference at m1100 and an uncertain one at m1200. */
async function renderList() {
  const app = await renderAtRoadside();
  await app.pressControl('Save reference');
  await app.playFixes(DRIVE.slice(5, 9));
  await app.advanceClock(3000);
  await app.pressControl('Save reference');
  await app.pressControl('Saved', 'tab');
  return app;
}

test('a row shows its mark', async () => {
  await renderList();

  expect(screen.getByRole('button', { name: /m1200/ })).toHaveTextContent(/Uncertain position/);
});

test('Select all selects only the matches of the search', async () => {
  const app = await renderList();

  await app.typeText('Search name, note or road', 'm1100');
  await app.pressControl('Select all');

  expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
});

test('deleting a selection keeps the other references', async () => {
  const app = await renderList();
  await app.pressControl('Select Trondheimsvegen m1100', 'checkbox');

  await app.pressControl('More actions');
  await app.pressControl('Delete selected');
  await app.pressControl('Delete');

  expect(app.getReferences()).toMatchObject([{ name: 'Trondheimsvegen m1200' }]);
});

test('the menu exports the selection as KMZ', async () => {
  const app = await renderList();
  await app.pressControl('Select all');

  await app.pressControl('More actions');
  await app.pressControl('Export KMZ with photos');

  expect(app.services.share.sharedFiles[0].name).toMatch(/^references-\d{8}\.kmz$/);
});
