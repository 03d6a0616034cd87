import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';

import { inspectStamp } from '../support/inspectStamp';
import { DRIVE, renderAtRoadside } from '../support/renderAtRoadside';

async function savePhotoWithComment() {
  const app = await renderAtRoadside();
  await app.openCamera();
  await app.savePhoto('Crack in railing');
  return { app, photo: app.getReferences()[0].photos[0] };
}

test('the stamp has the comment, the reference, the coordinates and the time', async () => {
  const { photo } = await savePhotoWithComment();

  expect(photo.stampedText.split('\n')).toEqual([
    'EV6 S78D1 m1100 · Right side',
    'Crack in railing',
    `60.00500, 11.05179 · ±5 m · ${lightFormat(DRIVE[4].time, 'yyyy-MM-dd HH:mm')}`,
  ]);
});

test('the three lines are burned into the saved image, below the picture', async () => {
  const { app, photo } = await savePhotoWithComment();

  const image = await inspectStamp(
    await app.services.files.readBytes(`documents/${photo.filePath}`),
  );

  const lineWidths = image.findTextLines(800).map(({ left, right }) => right - left);
  // The digits of the last line, and so its width, depend on the time zone.
  expect(lineWidths).toEqual([
    expect.closeTo(390, -1),
    expect.closeTo(157, -1),
    expect.closeTo(440, -2),
  ]);
});

test('the photo is attached to a reference', async () => {
  const { app } = await savePhotoWithComment();

  await app.pressControl('Close');
  await app.pressControl('Saved', 'tab');

  expect(screen.getByRole('button', { name: /Crack in railing/ })).toHaveTextContent(
    /EV6 S78D1 m1100.*1 photo/,
  );
});
