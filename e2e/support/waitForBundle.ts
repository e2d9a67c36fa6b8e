import { request } from '@playwright/test';

import { PREVIEW_ORIGIN } from '../../dev/server/previewAddress';

const BUNDLE_TIMEOUT_MS = 900_000;

/** Requests the preview's bundle, so that Metro's first build does not count against a test's timeout. */
export default async function waitForBundle() {
  const context = await request.newContext({
    baseURL: PREVIEW_ORIGIN,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await context.get('/')).text();
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    await context.get(scriptPath);
  }
  await context.dispose();
}
