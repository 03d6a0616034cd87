import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPointTarget } from '@/domain/routing/target';
import { guidanceStarted, selectTarget } from '@/store/slices/navigationSlice';

import { createDrive } from '../../../test/fixtures/drives';
import { JUNCTION_LINKS } from '../../../test/fixtures/junction';
import { getLiveReference, renderApp } from '../../../test/support/renderApp';
import { renderSettingsPage } from '../../../test/support/renderSettingsPage';

/** Ends at EV6 S78D1 m1100. */
const DRIVE = createDrive('0,0 100,0', { speed: 25 });

async function renderSettings() {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
  await app.playFixes(DRIVE);
  await app.pressControl('Settings', 'tab');
  return app;
}

test('the coordinate format applies to Live Position', async () => {
  const app = await renderSettings();

  await app.pressControl(/^Coordinate format/);
  await app.pressControl(/^Degrees and minutes/, 'radio');
  await app.pressControl('Position', 'tab');

  expect(screen.getByText("60°00.300'N 11°03.108'E")).toBeVisible();
});

test('imperial units convert the speed but not the reference', async () => {
  const app = await renderSettings();

  await app.pressControl('Imperial', 'radio');
  await app.pressControl('Position', 'tab');

  expect(screen.getByText('56')).toBeVisible();
  expect(screen.getByText(/mph/)).toBeVisible();
  expect(getLiveReference()).toBe('EV6 S78D1 m1100');
});

test.each([
  ['Decrease look-ahead distance', 3, '2.0 km'],
  ['Increase look-ahead distance', 15, '20.0 km'],
])('%s stops after %d steps, at %s', async (name, stepCount, expected) => {
  const app = await renderSettings();

  for (let step = 0; step < stepCount; step++) await app.pressControl(name);

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the screen may sleep once Keep screen awake is off', async () => {
  const app = await renderSettings();

  await app.pressControl('Keep screen awake', 'switch');

  expect(app.services.system.isKeptAwake).toBe(false);
});

test('the dark theme applies at once', async () => {
  const app = await renderSettings();

  await app.pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EDF1F6' });
});

test('the language applies at once', async () => {
  const app = await renderSettings();

  await app.pressControl('Norsk bokmål', 'radio');

  expect(screen.getByRole('heading', { name: 'Oppsett' })).toBeVisible();
});

describe('About', () => {
  test('shows the version and the data credit', async () => {
    await renderSettingsPage('About');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    expect(screen.getByText(/\(NLOD\) distributed by Statens vegvesen/)).toBeVisible();
  });

  test('links to the data licence', async () => {
    const app = await renderSettingsPage('About');

    await app.pressControl('Read the NLOD licence');

    expect(app.services.system.openedUrls).toEqual(['https://data.norge.no/nlod/no/1.0']);
  });
});

describe('sign-out', () => {
  async function signOut(app) {
    await app.pressControl('Sign out');
    const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
    fireEvent.press(confirmButton);
    await app.waitForIdle();
  }

  test('shows an empty Sign-in', async () => {
    await signOut(await renderSettings());

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
  });

  test('clears the navigation target', async () => {
    const app = await renderSettings();
    await act(async () => app.store.dispatch(guidanceStarted(createPointTarget(DRIVE[0]))));

    await signOut(app);

    expect(selectTarget(app.store.getState())).toBeNull();
  });

  test('clears the override', async () => {
    const app = await renderApp({ cachedLinks: JUNCTION_LINKS });
    await app.playFixes(DRIVE.slice(0, 3));
    await app.pressControl('Choose road');
    await app.pressControl(/FV120/);
    await app.pressControl('Settings', 'tab');

    await signOut(app);
    await act(app.signInAsWorker);
    await app.playFixes(DRIVE.slice(3));

    expect(getLiveReference()).toBe('EV6 S78D1 m1100');
  });
});
