import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  addSiteLicense,
  createTrialServices,
  suspendApp,
} from '../../../test/support/accountSetup';
import { renderApp } from '../../../test/support/renderApp';
import { renderSettingsPage } from '../../../test/support/renderSettingsPage';

function renderLicense(services = createTrialServices(7)) {
  return renderSettingsPage(/^License/, { services });
}

describe('the status', () => {
  test('of a trial has the days left and the end date', async () => {
    await renderLicense();

    expect(screen.getByRole('heading', { name: '23 days left' })).toBeVisible();
    expect(screen.getByText(/^Ends 24 June 2026/)).toBeVisible();
  });

  test('is checked when the screen opens', async () => {
    const app = await renderApp();
    addSiteLicense(app.services, { licenseExpiry: '2027-12-31T12:00:00Z' });

    await app.pressControl('Settings', 'tab');
    await app.pressControl(/^License/);

    expect(screen.getByText('Example Contractor AS')).toBeVisible();
    expect(screen.getByText('Valid until 31 December 2027.')).toBeVisible();
  });

  test('of an expired site license names the license', async () => {
    const services = createTrialServices(400);
    addSiteLicense(services, { licenseExpiry: '2026-05-20T12:00:00Z' });

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'License expired' })).toBeVisible();
  });

  test('of an overdue check asks for a connection', async () => {
    const app = await renderApp();
    app.services.network.setCondition('captivePortal');

    await act(() => suspendApp(app.services, 7 * millisecondsInDay));
    await app.waitForIdle();

    expect(screen.getByRole('heading', { name: 'License check needed' })).toBeVisible();
    expect(screen.getByText(/last reached it 1 June 2026/)).toBeVisible();
  });
});

describe('after 8 days without use', () => {
  async function renderDuringCheck() {
    const app = await renderApp();
    app.services.network.setCondition('hanging');
    await act(() => suspendApp(app.services, 8 * millisecondsInDay));
    return app;
  }

  test('the pending check is shown in place of the lock', async () => {
    await renderDuringCheck();

    expect(screen.getByRole('heading', { name: 'Checking the license' })).toBeVisible();
    expect(screen.queryByText('License check needed')).toBeNull();
  });

  test('the lock is explained once the check times out', async () => {
    const app = await renderDuringCheck();

    await app.advanceClock(15_000);

    expect(screen.getByRole('heading', { name: 'License check needed' })).toBeVisible();
  });
});

describe('Check again', () => {
  test('opens Live Position once the user has a seat', async () => {
    const app = await renderApp({ services: createTrialServices(31) });
    addSiteLicense(app.services);

    await app.pressControl('Check again');

    expect(screen.getByRole('tab', { name: 'Position' })).toBeSelected();
  });

  test('reports a failure', async () => {
    const app = await renderApp({ services: createTrialServices(31) });
    app.services.network.setCondition('captivePortal');

    await app.pressControl('Check again');

    expect(screen.getByText('Could not check the license')).toBeOnTheScreen();
  });
});

describe('the quote form', () => {
  async function renderFilledQuote() {
    const app = await renderLicense();
    await app.typeText('Company', 'Example AS');
    await app.typeText('Seats', '25');
    await app.typeText('Message', 'From March');
    return app;
  }

  test('sends the request and confirms it', async () => {
    const app = await renderFilledQuote();

    await app.pressControl('Request quote');

    expect(app.services.accountServer.quotes).toEqual([
      { company: 'Example AS', seats: 25, message: 'From March' },
    ]);
    expect(screen.getByText('Thank you. We will reply to worker@example.com.')).toBeVisible();
  });

  test('keeps its text when the request fails', async () => {
    const app = await renderFilledQuote();
    app.services.network.setCondition('captivePortal');

    await app.pressControl('Request quote');

    expect(screen.getByText('The request was not sent')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('From March');
  });

  test('keeps unsent text when the screen is closed', async () => {
    const app = await renderFilledQuote();

    await app.pressControl('Back');
    await app.pressControl(/^License/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('From March');
  });

  test('is empty when it is reopened after sending', async () => {
    const app = await renderFilledQuote();
    await app.pressControl('Request quote');

    await app.pressControl('Back');
    await app.pressControl(/^License/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('is empty for another request', async () => {
    const app = await renderFilledQuote();
    await app.pressControl('Request quote');

    await app.pressControl('Send another request');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('keeps unsent text when the app unlocks', async () => {
    const app = await renderApp({ services: createTrialServices(31) });
    await app.typeText('Message', 'From March');
    addSiteLicense(app.services);

    await app.pressControl('Check again');
    await app.pressControl('Settings', 'tab');
    await app.pressControl(/^License/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('From March');
  });
});
