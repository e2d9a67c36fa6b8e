// Runs the preview and its support server until either stops. Arguments are passed to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { type Browser, chromium } from '@playwright/test';

import { createSupportServer } from './createSupportServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoEnvironment';
import { findChromiumPath } from './findChromiumPath';
import { PREVIEW_ORIGIN, PREVIEW_PORT } from './previewAddress';
import { printHtml } from './printHtml';

async function main(): Promise<void> {
  const executablePath = findChromiumPath();
  // Playwright ends the browser when this process exits.
  let browserPromise: Promise<Browser> | undefined;
  const supportServer = createSupportServer({
    previewOrigin: PREVIEW_ORIGIN,
    async printPdf({ html, paperSize }) {
      browserPromise ??= chromium.launch({ executablePath });
      return printHtml(await browserPromise, html, paperSize);
    },
  });
  await once(supportServer.listen(PREVIEW_PORT + 1, '127.0.0.1'), 'listening');

  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(PREVIEW_PORT)];
  const expoProcess = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments, ...process.argv.slice(2)], {
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void main();
