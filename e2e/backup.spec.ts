import { expect } from '@playwright/test';

import { clearAppData, downloadBackup, openStorageScreen, restoreBackup } from './support/backupActions';
import { openApp, openWorksheet } from './support/navigation';
import { test } from './support/previewTest';

test('a backup restores pages and answers on a fresh install', async ({ page }) => {
  await openStorageScreen(page, { library: 'sample' });
  const backup = await downloadBackup(page);
  await clearAppData(page);
  await openStorageScreen(page);

  await restoreBackup(page, backup);

  await expect(page.getByText(/^\d+ worksheets restored$/)).toBeVisible();
  await openApp(page);
  await expect(page.getByRole('button', { name: /^The Water Cycle.*5 of 8/ })).toBeVisible();
  await openWorksheet(page, 'The Water Cycle');
  await expect(page.getByTestId('page-image').locator('img').last()).toHaveJSProperty('naturalWidth', 1530);
});
