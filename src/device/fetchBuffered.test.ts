import { setImmediate } from 'node:timers/promises';

import { fetchBuffered } from './fetchBuffered';

function fetchWithResponse(response, signal) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  return fetchBuffered(new Request('https://api.example.com', { signal }));
}

test('keeps the status, headers and body', async () => {
  const response = await fetchWithResponse(
    new Response('Bærum', { status: 429, headers: { 'Retry-After': '60' } }),
  );
  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toBe('60');
  expect(await response.text()).toBe('Bærum');
});

test('accepts a response without a body', async () => {
  expect((await fetchWithResponse(new Response(null, { status: 204 }))).status).toBe(204);
});

test('rejects on abort while the body never ends', async () => {
  const controller = new AbortController();
  const pendingResponse = fetchWithResponse(new Response(new ReadableStream()), controller.signal);
  await setImmediate();
  controller.abort();
  await expect(pendingResponse).rejects.toThrow('Aborted while reading the response body');
});
