import type { Locator, Page } from '@playwright/test';

import { getButton, isNarrowWindow, openApp, tapButton } from './navigation';
import { dragFingers, getElementPoint, interpolatePoints } from './touch';

/** Opens the grid of All worksheets, which a narrow window shows on its own screen. */
export async function openAllWorksheets(page: Page, parameters: Record<string, string> = {}) {
  await openApp(page, { library: 'sample', ...parameters });
  if (isNarrowWindow(page)) {
    await tapButton(page, /^All worksheets/);
  }
  await page.getByTestId('worksheet-thumbnail').last().waitFor();
}

export async function openNewFolderDialog(page: Page) {
  await tapButton(page, 'Add');
  await tapButton(page, 'New folder');
}

export async function createFolder(page: Page, name: string) {
  await openNewFolderDialog(page);
  await page.getByLabel('Folder name').fill(name);
  await tapButton(page, 'Create');
  await getButton(page, 'Create').waitFor({ state: 'hidden' });
}

export async function swipeLeft(row: Locator) {
  const points = interpolatePoints(await getElementPoint(row, 0.9), await getElementPoint(row, 0.1));
  await dragFingers(row.page(), points);
}
