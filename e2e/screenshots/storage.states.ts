import { clearAppData, downloadBackup, openStorageScreen, restoreBackup } from '../support/backupActions';
import { tapButton } from '../support/navigation';
import { defineScreenState } from './defineScreenState';

defineScreenState('settings-storage', (page) => openStorageScreen(page, { library: 'sample' }));

defineScreenState('settings-storage-empty', (page) => openStorageScreen(page));

defineScreenState('backup-progress', async (page) => {
  await openStorageScreen(page, { library: 'sample', storage: 'write-pending' });
  await tapButton(page, /^Back up/);
  await page.getByText('Backing up page').waitFor();
});

defineScreenState('backup-done', async (page) => {
  await openStorageScreen(page, { library: 'sample' });
  await downloadBackup(page);
});

defineScreenState('backup-not-enough-space', async (page) => {
  await openStorageScreen(page, { library: 'sample', storage: 'full' });
  await tapButton(page, /^Back up/);
  await page.getByText('Not enough space').waitFor();
});

defineScreenState('restore-done', async (page) => {
  await openStorageScreen(page, { library: 'sample' });
  const backup = await downloadBackup(page);
  await clearAppData(page);
  await openStorageScreen(page);
  await restoreBackup(page, backup);
  await page.getByText('worksheets restored').waitFor();
});

defineScreenState('restore-refused', async (page) => {
  await openStorageScreen(page, { library: 'sample' });
  await restoreBackup(page, Buffer.from('not a zip file'));
  await page.getByText("This isn't a Sheetlark backup").waitFor();
});
