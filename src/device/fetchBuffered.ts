/** On Android, `text()` never settles if the connection drops during the body. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new Error('Aborted while reading the response body'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

/**
 * RTK Query clones every response, and Expo's `fetch` decodes both copies of a cloned body in
 * JavaScript. Reading the body first decodes it once, natively and off the JavaScript thread.
 */
export async function fetchBuffered(request: Request): Promise<Response> {
  const response = await fetch(request);
  const text = await readText(response, request.signal);
  return new Response(text || null, { status: response.status, headers: response.headers });
}
