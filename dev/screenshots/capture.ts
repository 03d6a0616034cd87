import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run screenshots -- <output_directory> [name_pattern] [--variant light,dark,bokmal,text150]';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', default: '*' } },
});
const [outputDirectory, namePattern = '.'] = positionals;
if (!outputDirectory || positionals.length > 2) {
  console.error(USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${__dirname}`,
    `--grep=${namePattern}`,
    ...values.variant.split(',').map((variant) => `--project=${variant}`),
  ],
  {
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
