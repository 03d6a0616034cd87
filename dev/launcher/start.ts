import { type ChildProcess, spawnSync } from 'node:child_process';

import { PYTHON_PATH, SERVER_DIRECTORY, spawnExpo, spawnPythonModule } from './commands';
import { getFreePort, stopProcess, waitForExit, waitUntilServing } from './processes';
import { DEV_EMAILS, DEV_PASSWORD } from '../logins';

const DEFAULT_API_PORT = 8000;

/** Not 8081, which stays free for the bundler of a phone's development build. */
const DEFAULT_PREVIEW_PORT = 8080;

const children: ChildProcess[] = [];
let isStopping = false;

async function stopChildren(): Promise<void> {
  isStopping = true;
  await Promise.all(children.map(stopProcess));
}

function checkServerPackages(): void {
  const { error, stderr } = spawnSync(PYTHON_PATH, ['-c', 'import dev.__main__'], {
    cwd: SERVER_DIRECTORY,
  });
  if (error || stderr.includes('ModuleNotFoundError')) {
    throw new Error(
      "The server's packages are missing: run `python3 -m venv server/.venv && " +
        'server/.venv/bin/pip install -r server/requirements-dev.lock`.',
    );
  }
}

function checkPort(variableName: string, port: string | number): Promise<number> {
  return getFreePort(Number(port)).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}): set ${variableName} to a free port.`,
    );
  });
}

/** Returns when the server or Expo exits. Each prints its own reason. */
async function runServers(): Promise<void> {
  checkServerPackages();
  const apiPort = await checkPort('PORT', process.env.PORT || DEFAULT_API_PORT);
  const previewPort = await checkPort(
    'PREVIEW_PORT',
    process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT,
  );
  const apiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  const server = spawnPythonModule('dev', { PORT: String(apiPort) });
  children.push(server);
  server.stdout.pipe(process.stdout);
  if (!(await waitUntilServing(server, `${apiUrl}/health`))) return;

  const expo = spawnExpo(['start', '--localhost', '--port', String(previewPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  children.push(expo);
  expo.stdout.pipe(process.stdout);
  if (!(await waitUntilServing(expo, previewUrl))) return;

  console.log(`
  Rodestein:  ${previewUrl}
  Login:      ${DEV_EMAILS.trial}
  Password:   ${DEV_PASSWORD}

  Ctrl-C stops the app and the server.
`);
  await Promise.race(children.map(waitForExit));
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);

void runServers()
  .catch((error: Error) => console.error(error.message))
  .finally(() => {
    process.exitCode = isStopping ? 0 : 1;
    return stopChildren();
  });
