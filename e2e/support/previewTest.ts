import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    // Metro's sockets would reload the page when a source file changes during the test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors.map((error) => error.stack ?? error.message)).toEqual([]);
  },
});
