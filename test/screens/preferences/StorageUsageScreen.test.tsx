import { act, screen } from '@testing-library/react-native';

import { createTestItem } from '../../support/createTestItem';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { getButton, pressButton } from '../../support/libraryActions';
import { renderApp } from '../../support/renderApp';
import { launchSession } from '../../support/storage/testDevice';

async function openStorageScreen(services: TestServices) {
  await renderApp(services);
  await pressButton('Settings');
  await pressButton(/^Storage and backup/);
}

async function openWithTwoWorksheets() {
  const services = createTestServices();
  const item = await createTestItem(services);
  await createTestItem(services, { contents: [{}, {}] });
  services.fileStorage.files.set(item.pages[0].imageUri, new Uint8Array(1_500_000));
  await openStorageScreen(services);
  return services;
}

async function restoreFile(bytes: Uint8Array) {
  const services = createTestServices();
  services.filePicker.pickedFile = { uri: 'file:///cache/picked', fileName: 'Renamed by Mum' };
  services.fileStorage.files.set('file:///cache/picked', bytes);
  await openStorageScreen(services);
  await pressButton(/^Restore/);
}

/** Starts a backup that waits at its first write. */
async function startPausedBackup() {
  const services = await openWithTwoWorksheets();
  let resolveWrite = () => {};
  jest
    .spyOn(services.fileStorage, 'appendBytes')
    .mockReturnValueOnce(new Promise((resolve) => (resolveWrite = resolve)));
  await pressButton(/^Back up/);
  return { services, resumeBackup: () => act(async () => resolveWrite()) };
}

test('shows the space used', async () => {
  await openWithTwoWorksheets();

  expect(await screen.findAllByText('1.5 MB')).toHaveLength(2);
});

test('disables Back up in an empty library', async () => {
  await openStorageScreen(createTestServices());

  expect(getButton(/^Back up/)).toBeDisabled();
});

test('shares a backup, counting a group as one worksheet', async () => {
  const { fileSharer } = await openWithTwoWorksheets();

  await pressButton(/^Back up 2 worksheets/);

  expect(await screen.findByText('Backup created')).toBeVisible();
  expect(fileSharer.shareRequests).toMatchObject([{ mimeType: 'application/zip' }]);
});

test('shows progress and disables Restore during a backup', async () => {
  await startPausedBackup();

  expect(screen.getByRole('progressbar', { name: 'Backing up page 1 of 3' })).toBeVisible();
  expect(getButton(/^Back up/)).toBeBusy();
  expect(getButton(/^Restore/)).toBeDisabled();
});

test.each(['Cancel', 'Back'])('%s stops a backup before the share sheet opens', async (buttonName) => {
  const { services, resumeBackup } = await startPausedBackup();

  await pressButton(buttonName);
  await resumeBackup();

  expect(await screen.findByText('Backup cancelled')).toBeOnTheScreen();
  expect(services.fileSharer.shareRequests).toEqual([]);
});

test('restores a renamed backup and updates the count', async () => {
  const source = await launchSession();
  await source.createItem('Fractions');

  await restoreFile(await source.createArchive());

  expect(await screen.findByText('1 worksheet restored')).toBeVisible();
  expect(getButton(/^Back up 1 worksheet/)).toBeEnabled();
});

test('names the cause when the file is not a backup', async () => {
  await restoreFile(new Uint8Array(100));

  expect(await screen.findByText("This isn't a Sheetlark backup")).toBeVisible();
});
