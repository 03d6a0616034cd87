import type { ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { spawnExpo, spawnPythonModule } from '../launcher/commands';
import { getFreePort, stopProcess, waitForExit, waitUntilServing } from '../launcher/processes';

const children: ChildProcess[] = [];

async function startApiServer(): Promise<void> {
  const port = await getFreePort();
  const server = spawnPythonModule('dev.temporary_server', { PORT: String(port) });
  children.push(server);
  createInterface(server.stdout).once('line', (line) => (process.env.TEST_DATABASE_URL = line));
  const url = `http://127.0.0.1:${port}`;
  if (!(await waitUntilServing(server, `${url}/health`))) {
    throw new Error(`The dev server exited with code ${server.exitCode}`);
  }
  process.env.TEST_API_URL = url;
}

async function startPreviewServer(outputDirectory: string): Promise<void> {
  const bundler = spawnExpo(['export', '--no-minify', '--output-dir', outputDirectory]);
  children.push(bundler);
  const [output] = await Promise.all([text(bundler.stdout), waitForExit(bundler)]);
  if (bundler.exitCode !== 0) throw new Error(`expo export failed:\n${output}`);

  const port = await getFreePort();
  const server = spawnExpo(['serve', outputDirectory, '--port', String(port)]);
  children.push(server);
  const url = `http://localhost:${port}`;
  if (!(await waitUntilServing(server, url))) {
    throw new Error(`expo serve exited with code ${server.exitCode}`);
  }
  process.env.TEST_PREVIEW_URL = url;
}

/** Starts the real server on a new database and serves a fresh export of the preview. */
export default async function startServers(): Promise<() => Promise<void>> {
  const outputDirectory = path.resolve(__dirname, `../dist/${process.pid}`);

  async function stopServers(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    await rm(outputDirectory, { recursive: true, force: true });
  }

  try {
    await Promise.all([startApiServer(), startPreviewServer(outputDirectory)]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
