import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { WORKER_LOGIN } from '../../../dev/fakes/accountServer';
import { suspendApp } from '../../../test/support/accountSetup';
import { renderApp } from '../../../test/support/renderApp';

async function renderFilledForm({ email, password } = WORKER_LOGIN) {
  const app = await renderApp({ signsIn: false });
  await app.typeText('E-mail', email);
  await app.typeText('Password', password);
  return app;
}

describe('Sign-in', () => {
  test('opens Live Position', async () => {
    const app = await renderFilledForm();

    await app.pressControl('Sign in');

    expect(screen.getByRole('tab', { name: 'Position' })).toBeSelected();
  });

  test('names each empty field', async () => {
    const app = await renderApp({ signsIn: false });

    await app.pressControl('Sign in');

    expect(screen.getByText('Enter an e-mail address')).toBeVisible();
    expect(screen.getByText('Enter your password')).toBeVisible();
  });

  test('shows a wrong password until it is edited', async () => {
    const app = await renderFilledForm({ ...WORKER_LOGIN, password: 'incorrect' });

    await app.pressControl('Sign in');
    expect(screen.getByText('Wrong e-mail or password')).toBeVisible();
    await app.typeText('Password', 'incorrec');
    expect(screen.queryByText('Wrong e-mail or password')).toBeNull();
  });

  test('can be repeated after a failure offline', async () => {
    const app = await renderFilledForm();
    act(() => app.services.network.setCondition('offline'));
    await app.pressControl('Sign in');
    expect(screen.getByText(/Cannot reach the server/)).toBeVisible();

    act(() => app.services.network.setCondition('online'));
    await app.pressControl('Sign in');

    expect(screen.getByRole('tab', { name: 'Position' })).toBeSelected();
  });

  test('is busy until the request times out', async () => {
    const app = await renderFilledForm();
    app.services.network.setCondition('hanging');

    await app.pressControl('Sign in');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await app.advanceClock(15_000);
    expect(screen.getByRole('button', { name: 'Sign in' })).not.toBeBusy();
  });

  test('ignores the return key while it is busy', async () => {
    const app = await renderFilledForm();
    app.services.network.setCondition('hanging');
    const fetch = jest.spyOn(app.services.http, 'fetch');
    await app.pressControl('Sign in');

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await app.waitForIdle();

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test.each([
    [429, 'rate_limited', /Too many attempts/],
    [503, 'database_unavailable', /Something went wrong on our side/],
  ])('explains a %d response', async (status, code, expected) => {
    const app = await renderFilledForm();
    const response = new Response(JSON.stringify({ code }), { status });
    jest.spyOn(app.services.http, 'fetch').mockResolvedValueOnce(response);

    await app.pressControl('Sign in');

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('is shown after a 401, with the reason and the address', async () => {
    const app = await renderApp();
    app.services.accountServer.revokeTokens();

    await act(() => suspendApp(app.services, millisecondsInDay));

    expect(screen.getByText('Sign in again')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('worker@example.com');
  });
});

test.each(['Create account', 'Forgot password'])('%s requests a link', async (buttonName) => {
  const app = await renderFilledForm();

  await app.pressControl(buttonName);
  await app.pressControl('Send link');

  expect(screen.getByText('Check your inbox')).toBeVisible();
  expect(app.services.accountServer.passwordLinkRequests).toEqual([
    { email: 'worker@example.com', language: 'en' },
  ]);
});

describe('a password link', () => {
  async function renderLinkForm() {
    const app = await renderApp({ signsIn: false });
    await app.pressControl('Create account');
    await app.typeText('E-mail', 'surveyor@example.com');
    return app;
  }

  test('fills in its address on Sign-in', async () => {
    const app = await renderLinkForm();
    await app.pressControl('Send link');

    await app.pressControl('Back to sign-in');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('surveyor@example.com');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('is not confirmed when the request fails', async () => {
    const app = await renderLinkForm();
    app.services.network.setCondition('captivePortal');

    await app.pressControl('Send link');

    expect(screen.getByText('The link was not sent')).toBeVisible();
    expect(screen.queryByText('Check your inbox')).toBeNull();
  });
});
