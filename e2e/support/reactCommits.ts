import type { Page } from '@playwright/test';

/** Counts React commits through the DevTools hook. Call it before opening the app; it returns the getter. */
export async function trackReactCommits(page: Page) {
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commitCount++,
    };
  `);
  return () => page.evaluate<number>('globalThis.commitCount');
}
