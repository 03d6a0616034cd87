import { createFix } from '../../../test/fixtures/drives';
import { createLinkAt } from '../../../test/fixtures/links';
import { killApp } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import { getPhoneLinks } from '../../../test/support/roadDataApp';
import { fixReceived } from '../slices/positionSlice';
import { signedOut } from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';

async function launchWithSettingOn() {
  const app = await launchApp({ serverLinks: [createLinkAt('road', 0)] });
  app.store.dispatch(settingsChanged({ isScreenOffLookAheadEnabled: true }));
  await app.advanceClock(0);
  return app;
}

test('background updates start while the app is still in the foreground', async () => {
  const app = await launchWithSettingOn();

  expect(app.services.location.hasBackgroundUpdates).toBe(true);
});

test.each([
  ['turning the setting off', settingsChanged({ isScreenOffLookAheadEnabled: false })],
  ['signing out', signedOut()],
])('%s stops background updates', async (_, action) => {
  const app = await launchWithSettingOn();

  app.store.dispatch(action);
  await app.advanceClock(0);

  expect(app.services.location.hasBackgroundUpdates).toBe(false);
});

test('an app that the system launches in the background fetches roads for its fixes', async () => {
  const services = killApp((await launchWithSettingOn()).services);
  services.system.setForeground(false);
  const app = await launchApp({ services, signsIn: false });

  app.store.dispatch(fixReceived(createFix([0, 0])));
  await app.advanceClock(0);

  expect(await getPhoneLinks(app)).toHaveLength(1);
});
