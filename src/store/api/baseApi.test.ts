import { requestApi } from './requestApi';
import { launchApp } from '../../../test/support/launchApp';
import { selectAccessLevel, signedOut } from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';

const REQUEST = { url: '/roads/municipalities' };

test('a request carries the token and the language', async () => {
  const { services, store } = await launchApp();
  store.dispatch(settingsChanged({ language: 'nb' }));
  const fetch = jest.spyOn(services.http, 'fetch');

  await store.dispatch(requestApi(REQUEST));

  expect(Object.fromEntries(fetch.mock.calls[0][0].headers)).toMatchObject({
    authorization: 'Bearer token-1',
    'accept-language': 'nb',
  });
});

test('requestApi returns a response that Redux has not frozen', async () => {
  const { store } = await launchApp();

  const { data } = await store.dispatch(requestApi(REQUEST));

  expect(data[0].name).toBe('Oslo');
  expect(Object.isFrozen(data[0])).toBe(false);
});

test.each([
  [undefined, 15_000],
  [60_000, 60_000],
])('with timeoutMs %s, a request times out after %d ms', async (timeoutMs, expectedMs) => {
  const { services, store, advanceClock } = await launchApp();
  services.network.setCondition('hanging');
  const onResult = jest.fn();
  void store.dispatch(requestApi({ ...REQUEST, timeoutMs })).then(onResult);

  await advanceClock(expectedMs - 1);
  expect(onResult).not.toHaveBeenCalled();
  await advanceClock(1);
  expect(onResult).toHaveBeenCalledWith({ errorCode: 'unreachable' });
});

test('aborting the signal aborts the HTTP request', async () => {
  const { services, store, advanceClock } = await launchApp();
  services.network.setCondition('hanging');
  const fetch = jest.spyOn(services.http, 'fetch');
  const controller = new AbortController();
  const result = store.dispatch(requestApi(REQUEST, controller.signal));
  await advanceClock(0);

  controller.abort();

  expect(await result).toEqual({ errorCode: 'unreachable' });
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a failed request is not retried', async () => {
  const { services, store, advanceClock } = await launchApp();
  const fetch = jest.spyOn(services.http, 'fetch');
  fetch.mockResolvedValue(new Response('Bad Gateway', { status: 502 }));

  await store.dispatch(requestApi(REQUEST));
  await advanceClock(10_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each(['offline', 'hanging', 'captivePortal'])(
  'the network condition %s keeps the session',
  async (condition) => {
    const { services, store, advanceClock } = await launchApp();
    services.network.setCondition(condition);

    const result = store.dispatch(requestApi(REQUEST));
    await advanceClock(15_000);

    expect(await result).toEqual({ errorCode: 'unreachable' });
    expect(selectAccessLevel(store.getState())).toBe('active');
  },
);

test('a 401 signs the user out', async () => {
  const { services, store } = await launchApp();
  services.accountServer.revokeTokens();

  await store.dispatch(requestApi(REQUEST));

  expect(selectAccessLevel(store.getState())).toBe('signedOut');
});

test('a late 401 for a previous session keeps the current one', async () => {
  const { services, store, advanceClock, signInAsWorker } = await launchApp();
  let resolveResponse;
  jest
    .spyOn(services.http, 'fetch')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  const result = store.dispatch(requestApi(REQUEST));
  await advanceClock(0);
  store.dispatch(signedOut());
  await signInAsWorker();

  resolveResponse(Response.json({ code: 'invalid_token' }, { status: 401 }));
  await result;
  await advanceClock(0);

  expect(selectAccessLevel(store.getState())).toBe('active');
});

test('road data refused for an expired license locks the app', async () => {
  const { services, store, advanceClock } = await launchApp();
  services.accountServer.worker.trialStart = '2026-01-01T00:00:00Z';

  await store.dispatch(requestApi(REQUEST));
  await advanceClock(0);

  expect(selectAccessLevel(store.getState())).toBe('locked');
});
