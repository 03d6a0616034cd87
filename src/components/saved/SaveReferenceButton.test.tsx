import { screen } from '@testing-library/react-native';

import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { killApp } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { DRIVE, renderAtRoadside } from '../../../test/support/renderAtRoadside';

async function tapSaveInTunnel() {
  const app = await renderAtRoadside({
    cachedLinks: [{ ...JUNCTION_LINKS[0], structureType: 'tunnel' }],
  });
  await app.advanceClock(6000);
  await app.pressControl('Save reference');
  return app;
}

test('before the first fix the button says why it is disabled', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Waiting for a position' })).toBeDisabled();
});

test('one tap saves a named reference and vibrates', async () => {
  const app = await renderAtRoadside();

  await app.pressControl('Save reference');

  expect(app.getReferences()).toMatchObject([
    { name: 'Trondheimsvegen m1100', position: { quality: 'measured', fix: DRIVE[4] } },
  ]);
  expect(app.services.system.vibrations).toEqual(['confirmation']);
});

test('Undo deletes the reference', async () => {
  const app = await renderAtRoadside();
  await app.pressControl('Save reference');

  await app.pressControl('Undo');

  expect(app.getReferences()).toEqual([]);
});

test('a retry after a failed save records the position of the first tap', async () => {
  const app = await renderAtRoadside();
  const connection = await app.services.database.openConnection('saved.db');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await connection.executeScript('PRAGMA query_only = ON');
  await app.pressControl('Save reference');
  await app.playFixes(DRIVE.slice(5, 8));
  await connection.executeScript('PRAGMA query_only = OFF');

  await app.pressControl('Try again');

  expect(app.getReferences()).toMatchObject([{ name: 'Trondheimsvegen m1100' }]);
});

test('in a tunnel nothing is saved without a confirmation', async () => {
  const app = await tapSaveInTunnel();

  await app.pressControl('Cancel');

  expect(app.getReferences()).toEqual([]);
});

test('the estimate at the tap is saved as entered manually once it is confirmed', async () => {
  const app = await tapSaveInTunnel();
  await app.advanceClock(3000);

  await app.pressControl('Confirm');

  expect(app.getReferences()[0].position).toMatchObject({
    quality: 'manual',
    fix: null,
    road: { referenceText: 'EV6 S78D1 m1250' },
  });
});

test('a corrected reference is saved with its own coordinates', async () => {
  const app = await tapSaveInTunnel();

  await app.typeText('Road reference', 'e6 s78d1 m1200');
  await app.pressControl('Confirm');

  expect(app.getReferences()[0].position).toMatchObject({
    quality: 'manual',
    point: { lon: expect.closeTo(11.053587, 6) },
    road: { referenceText: 'EV6 S78D1 m1200' },
  });
});

test('a correction that does not exist is refused', async () => {
  const app = await tapSaveInTunnel();

  await app.typeText('Road reference', 'EV6 S78D1 m9000');
  await app.pressControl('Confirm');

  expect(screen.getByText(/Reference not found/)).toBeOnTheScreen();
  expect(app.getReferences()).toEqual([]);
});

test('a later change of the road data leaves the saved text as it was', async () => {
  const app = await renderAtRoadside();
  await app.pressControl('Save reference');
  screen.unmount();

  const cachedLinks = [{ ...JUNCTION_LINKS[0], section: 79 }];
  const restartedApp = await renderAtRoadside({
    services: killApp(app.services),
    cachedLinks,
    signsIn: false,
  });

  expect(restartedApp.getReferences()[0].position.road.referenceText).toBe('EV6 S78D1 m1100');
});
