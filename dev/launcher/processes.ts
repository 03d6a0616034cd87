import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 300_000;

/** Resolves to `port` if nothing listens on it, and to any free port for 0. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves to true when `url` answers, and to false if `child`, which serves it, exits first. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<boolean> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) await once(child, 'exit');
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  await waitForExit(child);
}
