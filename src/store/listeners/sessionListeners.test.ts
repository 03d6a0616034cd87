import { millisecondsInDay as DAY_MS, millisecondsInMinute as MINUTE_MS } from 'date-fns/constants';

import {
  addSiteLicense,
  createTrialServices,
  shiftDeviceClock,
  suspendApp,
} from '../../../test/support/accountSetup';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/launchApp';
import { selectAccessLevel, selectSession, signedOut } from '../slices/sessionSlice';
import { selectStartupStatus } from '../slices/systemSlice';
import { checkLicense } from '../thunks/sessionThunks';

function getAccessLevel({ store }) {
  return selectAccessLevel(store.getState());
}

/** The fake server numbers its tokens, and issues one for each sign-in and license check. */
function getToken({ store }) {
  return selectSession(store.getState()).token;
}

function restartApp({ services }) {
  return launchApp({ services, signsIn: false });
}

async function launchAndDisconnect(services = createTestServices()) {
  const app = await launchApp({ services });
  services.network.setCondition('offline');
  await app.advanceClock(0);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('restores the session without waiting for the server', async () => {
    const app = await launchApp();
    app.services.network.setCondition('hanging');

    const restartedApp = await restartApp(app);

    expect(selectStartupStatus(restartedApp.store.getState())).toBe('completed');
    expect(getAccessLevel(restartedApp)).toBe('active');
  });

  test('checks the license and stores the renewed token', async () => {
    const app = await launchApp();

    await restartApp(app);

    expect(JSON.parse(app.services.secureStore.items.get('session.v1')).token).toBe('token-2');
  });

  test.each(['{"token":', '{"token":"token-1"}'])('ignores the stored session %s', async (text) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createTestServices();
    services.secureStore.items.set('session.v1', text);

    const app = await restartApp({ services });

    expect(selectStartupStatus(app.store.getState())).toBe('completed');
    expect(getAccessLevel(app)).toBe('signedOut');
  });

  test('keeps the stored session when the secure store cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await launchApp();
    jest.spyOn(app.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    expect(selectStartupStatus((await restartApp(app)).store.getState())).toBe('failed');
    expect(getAccessLevel(await restartApp(app))).toBe('active');
  });
});

describe('the license check', () => {
  test('runs 24 hours after the previous one', async () => {
    const app = await launchApp();

    await suspendApp(app.services, DAY_MS - MINUTE_MS);
    expect(getToken(app)).toBe('token-1');
    await app.advanceClock(MINUTE_MS);
    expect(getToken(app)).toBe('token-2');
  });

  test('is retried a minute after a failure', async () => {
    const app = await launchApp();
    app.services.network.setCondition('captivePortal');
    await suspendApp(app.services, DAY_MS);
    app.services.network.setCondition('online');

    await app.advanceClock(MINUTE_MS - 1);
    expect(getToken(app)).toBe('token-1');
    await app.advanceClock(1);
    expect(getToken(app)).toBe('token-2');
  });

  test('finds a renewal before the stored expiry locks the app', async () => {
    const app = await launchApp({ services: createTrialServices(29.5) });
    await suspendApp(app.services, DAY_MS / 2 - 10 * MINUTE_MS);
    addSiteLicense(app.services);
    const accessLevels = new Set();
    app.store.subscribe(() => accessLevels.add(getAccessLevel(app)));

    await app.advanceClock(11 * MINUTE_MS);

    expect([...accessLevels]).toEqual(['active']);
  });

  test('finds a renewal from the last 5 minutes at the expiry', async () => {
    const app = await launchApp({ services: createTrialServices(29.5) });
    await suspendApp(app.services, DAY_MS / 2 - 2 * MINUTE_MS);
    addSiteLicense(app.services);

    await app.advanceClock(2 * MINUTE_MS);

    expect(getAccessLevel(app)).toBe('active');
  });
});

describe('offline', () => {
  test('the license is accepted for 7 days', async () => {
    const app = await launchAndDisconnect();

    await suspendApp(app.services, 7 * DAY_MS - MINUTE_MS);
    expect(getAccessLevel(app)).toBe('active');
    await app.advanceClock(MINUTE_MS);
    expect(getAccessLevel(app)).toBe('locked');
  });

  test('a connection unlocks the app after an overdue check', async () => {
    const app = await launchAndDisconnect();
    await suspendApp(app.services, 8 * DAY_MS);

    app.services.network.setCondition('online');
    await app.advanceClock(0);

    expect(getAccessLevel(app)).toBe('active');
  });

  test('a response that is handled days late does not extend the grace period', async () => {
    const app = await launchAndDisconnect();
    const { accountServer, clock, http } = app.services;
    jest.spyOn(http, 'fetch').mockImplementationOnce(async (request) => {
      const response = await accountServer.fetch(request);
      clock.setTime(clock.getTimeMs() + 7 * DAY_MS);
      return response;
    });

    await app.store.dispatch(checkLicense());
    await app.advanceClock(MINUTE_MS);

    expect(getAccessLevel(app)).toBe('locked');
  });

  test('the grace period does not extend a trial', async () => {
    const app = await launchAndDisconnect(createTrialServices(28));

    await suspendApp(app.services, 2 * DAY_MS);

    expect(getAccessLevel(app)).toBe('locked');
  });
});

describe('the device clock', () => {
  test('set back after the expiry does not unlock a restarted app', async () => {
    const app = await launchAndDisconnect(createTrialServices(28));
    await suspendApp(app.services, 3 * DAY_MS);

    shiftDeviceClock(app.services, -3 * DAY_MS);

    expect(getAccessLevel(await restartApp(app))).toBe('locked');
  });

  test('set back during the grace period does not extend it', async () => {
    const app = await launchAndDisconnect();
    await suspendApp(app.services, 4 * DAY_MS);
    shiftDeviceClock(app.services, -DAY_MS);
    await app.advanceClock(MINUTE_MS);

    await suspendApp(app.services, 3 * DAY_MS);

    expect(getAccessLevel(app)).toBe('locked');
  });

  test.each([-400, 400])('being wrong by %d days does not lock the app', async (offsetDays) => {
    const services = createTestServices();
    shiftDeviceClock(services, offsetDays * DAY_MS);
    const app = await launchAndDisconnect(services);

    await suspendApp(services, 6 * DAY_MS);

    expect(getAccessLevel(app)).toBe('active');
  });
});

describe('sign-out', () => {
  test('removes the token and the license from the phone', async () => {
    const app = await launchApp();

    app.store.dispatch(signedOut());
    await app.advanceClock(0);

    expect(app.services.secureStore.items.size).toBe(0);
  });

  test('is not undone by a pending license check', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.http, 'fetch').mockImplementationOnce((request) => {
      app.store.dispatch(signedOut());
      return app.services.accountServer.fetch(request);
    });

    await app.store.dispatch(checkLicense());

    expect(getAccessLevel(app)).toBe('signedOut');
  });
});
