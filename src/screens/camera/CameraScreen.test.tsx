import { act, screen } from '@testing-library/react-native';

import { killApp } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { DRIVE, renderAtRoadside } from '../../../test/support/renderAtRoadside';

async function renderCamera() {
  const app = await renderAtRoadside();
  await app.openCamera();
  return app;
}

function getComments(app) {
  return app.getReferences().map(({ photos }) => photos.map(({ comment }) => comment));
}

async function failToSave(app) {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await app.pressControl('Save photo');
}

test('without permission, Photo explains why it is needed and opens no camera', async () => {
  const app = await renderAtRoadside();
  app.services.camera.isGranted = false;

  await app.openCamera();

  expect(screen.getByText(/needs the camera to take photos/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo', { includeHiddenElements: true })).toBeNull();
});

test('the chosen flash mode is used', async () => {
  const app = await renderCamera();

  await app.pressControl('Flash: Auto');
  await app.takePhoto('');

  expect(app.services.camera.flashModes).toEqual(['on']);
});

test('position and time are frozen at the shutter', async () => {
  const app = await renderCamera();
  await app.takePhoto('');

  await app.playFixes(DRIVE.slice(5, 9));
  await app.pressControl('Save photo');

  expect(app.getReferences()[0].photos[0]).toMatchObject({
    takenAt: DRIVE[4].time,
    position: { road: { referenceText: 'EV6 S78D1 m1100' } },
  });
});

test('Retake keeps the comment and deletes the first capture', async () => {
  const app = await renderCamera();
  await app.takePhoto('Crack in railing');

  await app.pressControl('Retake');
  await app.pressControl('Take photo');

  expect(screen.getByDisplayValue('Crack in railing')).toBeOnTheScreen();
  expect(app.services.files.contents.size).toBe(1);
});

test('photos in a row at one site share a reference', async () => {
  const app = await renderCamera();

  await app.savePhoto('First');
  await app.savePhoto('Second');

  expect(getComments(app)).toEqual([['First', 'Second']]);
});

test('a photo further along the road gets a new reference', async () => {
  const app = await renderCamera();
  await app.savePhoto('First');

  await app.playFixes(DRIVE.slice(5, 7));
  await app.savePhoto('Second');

  expect(getComments(app)).toEqual([['Second'], ['First']]);
});

test('a photo that is attached to an existing reference keeps its own position', async () => {
  const app = await renderAtRoadside();
  await app.pressControl('Save reference');
  await app.playFixes(DRIVE.slice(5, 9));
  await app.openCamera();
  await app.takePhoto('');

  await app.pressControl('Attach to a new reference');
  await app.pressControl(/100 m · EV6 S78D1 m1100/);
  await app.pressControl('Save photo');

  expect(app.getReferences()).toMatchObject([
    {
      name: 'Trondheimsvegen m1100',
      photos: [{ position: { road: { referenceText: 'EV6 S78D1 m1200' } } }],
    },
  ]);
});

test('without a signal, the photo is stamped as entered manually', async () => {
  const app = await renderCamera();
  await app.advanceClock(6000);

  await app.savePhoto('');
  await app.pressControl('Confirm');

  expect(app.getReferences()[0].photos[0].stampedText).toMatch(
    /^EV6 S78D1 m1100\nEntered manually\n/,
  );
});

test('without a signal, road data or coverage, a photo is saved at the last known position', async () => {
  const app = await renderAtRoadside({ cachedLinks: [] });
  await act(async () => app.services.network.setCondition('offline'));
  await app.openCamera();
  await app.advanceClock(6000);

  await app.savePhoto('');
  await app.pressControl('Use last known position');

  expect(app.getReferences()[0].photos[0].stampedText).toMatch(
    /^No road reference\nLast known position · GPS /,
  );
});

test.each([
  [200, false],
  [201, true],
])('with a comment of %d characters, Save photo is disabled: %s', async (length, disabled) => {
  const app = await renderCamera();

  await app.takePhoto('æ'.repeat(length));

  expect(screen.getByRole('button', { name: 'Save photo', disabled })).toBeOnTheScreen();
});

test.each([
  [80, 0],
  [81, 81],
])('a comment of %d characters gives a new reference a note of %d', async (length, noteLength) => {
  const app = await renderCamera();

  await app.savePhoto('æ'.repeat(length));

  expect(app.getReferences()[0].note).toHaveLength(noteLength);
});

test('a failed stamp keeps the capture and the comment for a retry', async () => {
  const app = await renderCamera();
  await app.takePhoto('Crack in railing');
  jest.spyOn(app.services.photoStamp, 'stampPhoto').mockRejectedValueOnce(new Error('No memory'));
  await failToSave(app);

  await app.pressControl('Save photo');

  expect(getComments(app)).toEqual([['Crack in railing']]);
});

test('after a full disk, the user can leave to free space and then save', async () => {
  const app = await renderCamera();
  await app.takePhoto('Crack in railing');
  app.services.files.freeBytes = 0;
  await failToSave(app);
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();

  await app.pressControl('Close');
  app.services.files.freeBytes = 1e9;
  await app.openCamera('Unsaved photo');
  await app.pressControl('Save photo');

  expect(getComments(app)).toEqual([['Crack in railing']]);
});

test('a capture and its comment survive the app being ended in the background', async () => {
  const { services, takePhoto } = await renderCamera();
  await takePhoto('Crack in railing');
  await act(async () => services.system.setForeground(false));
  screen.unmount();

  const restartedApp = await renderApp({ services: killApp(services), signsIn: false });
  await restartedApp.pressControl('Unsaved photo');

  expect(screen.getByDisplayValue('Crack in railing')).toBeOnTheScreen();
});

test('closing the review deletes the capture once the user confirms it', async () => {
  const app = await renderCamera();
  await app.takePhoto('');

  await app.pressControl('Close');
  await app.pressControl('Discard');

  expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  expect(app.services.files.contents.size).toBe(0);
});
