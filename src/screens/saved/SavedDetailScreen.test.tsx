import { screen } from '@testing-library/react-native';

import { selectTarget } from '@/store/slices/navigationSlice';

import { lockApp } from '../../../test/support/lockApp';
import { renderAtRoadside } from '../../../test/support/renderAtRoadside';

async function renderDetail() {
  const app = await renderAtRoadside();
  await app.openCamera();
  await app.savePhoto('Pothole');
  await app.pressControl('Close');
  await app.pressControl('Saved', 'tab');
  await app.pressControl(/Pothole/);
  return app;
}

test('the list shows an edited name', async () => {
  const app = await renderDetail();

  await app.typeText('Name', ' Deep pothole ');
  await app.pressControl('Save changes');
  await app.pressControl('Back');

  expect(screen.getByRole('checkbox', { name: 'Select Deep pothole' })).toBeOnTheScreen();
});

test('a name of 80 and a note of 500 characters are saved', async () => {
  const app = await renderDetail();

  await app.typeText('Name', 'æ'.repeat(80));
  await app.typeText('Note', 'ø'.repeat(500));
  await app.pressControl('Save changes');

  expect(app.getReferences()).toMatchObject([{ name: 'æ'.repeat(80), note: 'ø'.repeat(500) }]);
});

test.each([
  ['Name', 'Enter a name.', '  '],
  ['Name', 'Use at most 80 characters', 'a'.repeat(81)],
  ['Note', 'Use at most 500 characters', 'a'.repeat(501)],
])('%s shows the error "%s"', async (label, message, text) => {
  const app = await renderDetail();

  await app.typeText(label, text);
  await app.pressControl('Save changes');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('going back with unsaved text asks first', async () => {
  const app = await renderDetail();
  await app.typeText('Note', 'Marked with paint');

  await app.pressControl('Back');
  await app.pressControl('Keep editing');

  expect(screen.getByDisplayValue('Marked with paint')).toBeOnTheScreen();
});

test('Share sends the name, reference and coordinates', async () => {
  const app = await renderDetail();

  await app.pressControl('Share reference');

  expect(app.services.share.sharedTexts[0]).toContain(
    'Pothole\nEV6 S78D1 m1100 · Right side\n60.00500, 11.05179 · ±5 m\n',
  );
});

test('a cancelled deletion keeps the reference', async () => {
  const app = await renderDetail();

  await app.pressControl('Delete reference');
  await app.pressControl('Cancel');

  expect(app.getReferences()).toHaveLength(1);
});

test('a confirmed deletion removes the reference and its photo files', async () => {
  const app = await renderDetail();

  await app.pressControl('Delete reference');
  await app.pressControl('Delete');

  expect(screen.getByText('No saved references yet')).toBeOnTheScreen();
  expect(app.services.files.contents.size).toBe(0);
});

test('the full-screen view shares its photo', async () => {
  const app = await renderDetail();

  await app.pressControl('Photo 1 of 1');
  await app.pressControl('Share photo');

  expect(app.services.share.sharedFiles.map(({ mimeType }) => mimeType)).toEqual(['image/jpeg']);
});

test('a second tap on Share photo does nothing while the share sheet is open', async () => {
  const app = await renderDetail();
  await app.pressControl('Photo 1 of 1');
  const shareFile = jest
    .spyOn(app.services.share, 'shareFile')
    .mockReturnValue(new Promise(() => {}));

  await app.pressControl('Share photo');
  await app.pressControl('Share photo');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('deleting the only photo returns to its reference', async () => {
  const app = await renderDetail();
  await app.pressControl('Photo 1 of 1');

  await app.pressControl('Delete photo');
  await app.pressControl('Delete');

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  expect(app.getReferences()[0].photos).toEqual([]);
});

test('Navigate here starts guidance to the reference', async () => {
  const app = await renderDetail();

  await app.pressControl('Navigate here');

  expect(selectTarget(app.store.getState())).toMatchObject({
    name: 'Pothole',
    referenceText: 'EV6 S78D1 m1100',
  });
});

test('Add photo attaches the photo to this reference', async () => {
  const app = await renderDetail();

  await app.openCamera('Add photo');
  await app.savePhoto('After repair');

  expect(app.getReferences()).toMatchObject([
    { photos: [{ comment: 'Pothole' }, { comment: 'After repair' }] },
  ]);
});

test('an edit that began before the app locked can still be saved', async () => {
  const app = await renderDetail();
  await app.typeText('Note', 'Loose railing');
  await lockApp(app);

  await app.pressControl('Save changes');

  expect(app.getReferences()[0].note).toBe('Loose railing');
});
