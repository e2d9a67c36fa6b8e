import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [outputDirectory, ...playwrightOptions] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- <output_directory> [Playwright options]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', 'e2e/screenshots', ...playwrightOptions],
  { env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) }, stdio: 'inherit' },
);
process.exit(status ?? 1);
