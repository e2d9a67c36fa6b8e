import type { Page } from '@playwright/test';

import { createFolder, openAllWorksheets, openNewFolderDialog, swipeLeft } from '../support/library';
import { getButton, isNarrowWindow, openApp, tapButton } from '../support/navigation';
import { getElementPoint, longPressAt } from '../support/touch';
import { defineScreenState } from './defineScreenState';

const LONG_FOLDER_NAME = 'Year 6 Geography: rivers, coasts and the changing landscape';
const LONG_TITLE = 'Evaporation, condensation and precipitation: end of unit assessment, version B';

async function searchLibrary(page: Page, query: string) {
  await openApp(page, { library: 'sample' });
  await page.getByRole('searchbox').fill(query);
}

async function openFolderActions(page: Page) {
  await openApp(page, { library: 'sample', keyboard: 'simulated' });
  await longPressAt(page, await getElementPoint(getButton(page, /^Science, /)));
  await getButton(page, 'Delete folder').waitFor();
}

async function openItemActions(page: Page) {
  await openAllWorksheets(page);
  await tapButton(page, 'More actions for The Water Cycle');
}

async function giveLongTitle(page: Page) {
  await openItemActions(page);
  await tapButton(page, 'Rename');
  await page.getByLabel('Title', { exact: true }).fill(LONG_TITLE);
  await tapButton(page, 'Save');
}

async function captureWorksheet(page: Page, recognizer: string) {
  await openAllWorksheets(page, { recognizer, keyboard: 'simulated' });
  await tapButton(page, 'New worksheet');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Use');
  await page.getByTestId('page-image').waitFor();
  await tapButton(page, 'Back');
}

defineScreenState('library-loading', async (page) => {
  await openApp(page, { storage: 'library-loading' });
  await page.getByLabel('Opening your worksheets').waitFor();
});

defineScreenState('library-read-failure', async (page) => {
  await openApp(page, { storage: 'library-error' });
  await getButton(page, 'Try again').waitFor();
});

defineScreenState('library-first-launch', async (page) => {
  await openApp(page);
  await page.getByText('No worksheets yet').waitFor();
});

defineScreenState('library-first-folder', async (page) => {
  await openApp(page);
  await createFolder(page, 'Math');
});

defineScreenState('library-populated', async (page) => {
  await openApp(page, { library: 'sample' });
  await page.getByTestId('stroke-path').first().waitFor({ state: 'attached' });
});

defineScreenState('library-add-menu', async (page) => {
  await openApp(page, { library: 'sample' });
  await tapButton(page, 'Add');
});

defineScreenState('library-long-names', async (page) => {
  await giveLongTitle(page);
  await createFolder(page, LONG_FOLDER_NAME);
  if (isNarrowWindow(page)) {
    await tapButton(page, 'Back');
  }
});

defineScreenState('library-swipe-open', async (page) => {
  await openApp(page, { library: 'sample' });
  await swipeLeft(getButton(page, /^Math, /));
});

defineScreenState('library-search-results', (page) => searchLibrary(page, 'water'));

defineScreenState('library-no-match', (page) => searchLibrary(page, 'volcano'));

defineScreenState('library-new-folder-error', async (page) => {
  await openApp(page, { keyboard: 'simulated' });
  await openNewFolderDialog(page);
  await tapButton(page, 'Create');
});

defineScreenState('library-folder-actions', openFolderActions);

defineScreenState('library-rename-folder', async (page) => {
  await openFolderActions(page);
  await tapButton(page, 'Rename or change colour');
});

defineScreenState('library-delete-confirmation', async (page) => {
  await openFolderActions(page);
  await tapButton(page, 'Delete folder');
});

defineScreenState('folder-empty', async (page) => {
  await openApp(page, { library: 'sample' });
  await createFolder(page, 'Art');
  await tapButton(page, /^Art, /);
});

defineScreenState('folder-grid', async (page) => {
  await openApp(page, { library: 'sample' });
  await tapButton(page, /^Science, /);
});

defineScreenState('folder-swipe-open', async (page) => {
  await openAllWorksheets(page);
  await swipeLeft(getButton(page, /^Times Tables/));
});

defineScreenState('folder-long-press-actions', openItemActions);

defineScreenState('folder-move', async (page) => {
  await openItemActions(page);
  await tapButton(page, 'Move to folder');
});

defineScreenState('folder-duplicate', async (page) => {
  await openItemActions(page);
  await tapButton(page, 'Duplicate');
});

defineScreenState('folder-rename-suggestion', async (page) => {
  await captureWorksheet(page, 'fixed');
  await tapButton(page, /^More actions for Worksheet/);
  await tapButton(page, 'Rename');
  await getButton(page, /^Use “/).waitFor();
});

defineScreenState('folder-export', async (page) => {
  await openItemActions(page);
  await tapButton(page, 'Export as PDF');
  await getButton(page, 'Create PDF').waitFor();
});

defineScreenState('folder-recognition-running', (page) => captureWorksheet(page, 'pending'));

defineScreenState('folder-recognition-failed', (page) => captureWorksheet(page, 'error'));

defineScreenState('folder-damaged-record', (page) => openAllWorksheets(page, { storage: 'damaged-record' }));

defineScreenState('folder-missing-image', (page) => openAllWorksheets(page, { storage: 'missing-image' }));
