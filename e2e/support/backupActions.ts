import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openApp, tapButton } from './navigation';

export async function openStorageScreen(page: Page, parameters?: Record<string, string>) {
  await openApp(page, parameters);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Storage and backup/);
}

export async function downloadBackup(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, /^Back up/)]);
  return readFile(await download.path());
}

export async function restoreBackup(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, /^Restore/)]);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

/** Deletes the preview's data, as uninstalling the app does. */
export async function clearAppData(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
}
