import type { Page } from '@playwright/test';

import { getButton, openSampleWorksheet, tapButton } from '../support/navigation';
import { defineScreenState } from './defineScreenState';

async function openExportSheet(page: Page, title: string, parameters?: Record<string, string>) {
  await openSampleWorksheet(page, title, parameters);
  await tapButton(page, 'Export');
  await getButton(page, 'Create PDF').waitFor();
}

defineScreenState('export-options', (page) => openExportSheet(page, 'The Water Cycle'));

defineScreenState('export-progress', async (page) => {
  await openExportSheet(page, 'Weekly Homework', { pdfGenerator: 'pending' });
  await tapButton(page, 'Create PDF');
  await page.getByText('Creating page 1 of 3').waitFor();
});

defineScreenState('export-failure', async (page) => {
  await openExportSheet(page, 'The Water Cycle', { pdfGenerator: 'error' });
  await tapButton(page, 'Create PDF');
  await getButton(page, 'Retry').waitFor();
});
