import { type ChildProcessByStdio, spawn } from 'node:child_process';
import path from 'node:path';
import type { Readable } from 'node:stream';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

type Environment = Record<string, string>;

/** The caller reads its standard output; its errors go to the terminal. */
type Command = ChildProcessByStdio<null, Readable, null>;

export function spawnPythonModule(moduleName: string, environment: Environment): Command {
  return spawn(PYTHON_PATH, ['-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs the Expo command line with dev/ as its project root. */
export function spawnExpo(expoArguments: string[], environment: Environment = {}): Command {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PREVIEW_DIRECTORY,
    env: {
      ...process.env,
      // The browser preview needs no Expo account, device discovery or native debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
