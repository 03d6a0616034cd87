import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';
import { strFromU8 } from 'fflate';

import { readPlacemarks } from '../support/readPlacemarks';
import { DRIVE, renderAtRoadside } from '../support/renderAtRoadside';

async function renderWithTwoReferences() {
  const app = await renderAtRoadside();
  await app.pressControl('Save reference');
  await app.playFixes(DRIVE.slice(5, 9));
  await app.pressControl('Save reference');
  await app.pressControl('Saved', 'tab');
  return app;
}

test('Export KML is disabled while nothing is selected', async () => {
  await renderWithTwoReferences();

  expect(screen.getByRole('button', { name: 'Export KML' })).toBeDisabled();
});

test('exporting both references shares a KML file with two placemarks', async () => {
  const app = await renderWithTwoReferences();

  await app.pressControl('Select Trondheimsvegen m1100', 'checkbox');
  await app.pressControl('Select Trondheimsvegen m1200', 'checkbox');
  await app.pressControl('Export KML');

  const [{ name, mimeType, bytes }] = app.services.share.sharedFiles;
  expect(name).toBe(`references-${lightFormat(DRIVE[8].time, 'yyyyMMdd')}.kml`);
  expect(mimeType).toBe('application/vnd.google-earth.kml+xml');
  expect(readPlacemarks(strFromU8(bytes))).toMatchObject([
    { name: 'Trondheimsvegen m1200', Point: { coordinates: '11.0535867,60.0050000' } },
    { name: 'Trondheimsvegen m1100', Point: { coordinates: '11.0517934,60.0050000' } },
  ]);
});
