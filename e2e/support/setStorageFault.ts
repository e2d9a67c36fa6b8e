import type { Page } from '@playwright/test';

import type { StorageFault } from '../../dev/standIns/storageFault';

/** Starts a storage fault in the running preview. `undefined` ends it. */
export async function setStorageFault(page: Page, fault: StorageFault | undefined): Promise<void> {
  await page.evaluate((nextFault) => {
    globalThis.storageFault = nextFault;
  }, fault);
}
