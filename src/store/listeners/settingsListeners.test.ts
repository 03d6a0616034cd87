import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import { signedOut } from '../slices/sessionSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';

async function getSettingsAfterLaunch(services) {
  const { store } = await launchApp({ services, signsIn: false });
  return selectSettings(store.getState());
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['coordinateFormat', 'utm33'],
  ['unitSystem', 'imperial'],
  ['lookAheadKilometers', 2],
  ['lookAheadKilometers', 20],
  ['isKeepAwakeEnabled', false],
  ['themeMode', 'dark'],
  ['language', 'nb'],
])('%s = %s survives a restart', async (name, value) => {
  const { services, store } = await launchApp();

  store.dispatch(settingsChanged({ [name]: value }));

  expect((await getSettingsAfterLaunch(services))[name]).toBe(value);
});

test('the language follows the device while the user has chosen none', async () => {
  const { services, store } = await launchApp();
  store.dispatch(settingsChanged({ themeMode: 'dark' }));

  services.system.languageCode = 'nb';

  expect((await getSettingsAfterLaunch(services)).language).toBe('nb');
});

test('a chosen language takes precedence over the device language', async () => {
  const { services, store } = await launchApp();
  store.dispatch(settingsChanged({ language: 'en' }));

  services.system.languageCode = 'nb';

  expect((await getSettingsAfterLaunch(services)).language).toBe('en');
});

test.each(['1', '21', '"5"', '{'])('the stored look-ahead %s resets only itself', async (text) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createTestServices();
  services.preferences.items.set('settings.v1.lookAheadKilometers', text);
  services.preferences.items.set('settings.v1.themeMode', '"dark"');

  expect(await getSettingsAfterLaunch(services)).toMatchObject({
    lookAheadKilometers: 5,
    themeMode: 'dark',
  });
});

test('the screen is kept awake only until sign-out', async () => {
  const { services, store, advanceClock } = await launchApp();
  expect(services.system.isKeptAwake).toBe(true);

  store.dispatch(signedOut());
  await advanceClock(0);

  expect(services.system.isKeptAwake).toBe(false);
});
