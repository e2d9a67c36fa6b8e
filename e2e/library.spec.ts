import { expect } from '@playwright/test';

import { openAllWorksheets, swipeLeft } from './support/library';
import { getButton, openApp, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { getElementPoint, longPressAt } from './support/touch';

test('a folder deleted with a swipe is still gone after a restart, with its worksheets @phone', async ({
  page,
}) => {
  await openApp(page, { library: 'sample' });

  await swipeLeft(getButton(page, /^Math, 2 worksheets/));
  await tapButton(page, 'Delete Math');
  await tapButton(page, 'Delete');
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await page.reload();

  await expect(getButton(page, /^All worksheets, 6 worksheets/)).toBeVisible();
  await expect(getButton(page, /^Math/)).toBeHidden();
});

test('a swipe deletes a card without opening it @phone', async ({ page }) => {
  await openAllWorksheets(page);

  await swipeLeft(getButton(page, /^Times Tables/));
  await tapButton(page, 'Delete Times Tables');
  await tapButton(page, 'Delete');

  await expect(getButton(page, /^Times Tables/)).toBeHidden();
  await expect(getButton(page, /^The Water Cycle/)).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
  await openApp(page, { library: 'sample' });
  await swipeLeft(getButton(page, /^Math, /));

  await swipeLeft(getButton(page, /^Science, /));

  await expect(getButton(page, 'Delete Science')).toBeVisible();
  await expect(getButton(page, 'Delete Math')).toBeHidden();
});

test('a tap on a swiped card closes it, and the next tap opens the worksheet', async ({ page }) => {
  await openAllWorksheets(page);
  const card = getButton(page, /^Times Tables/);
  const { x, y } = await getElementPoint(card, 0.2);
  await swipeLeft(card);

  await page.touchscreen.tap(x, y);
  await expect(getButton(page, 'Delete Times Tables')).toBeHidden();
  await card.tap();

  await expect(page.getByTestId('page-image')).toBeVisible();
});

test('a long press on a card shows its actions', async ({ page }) => {
  await openAllWorksheets(page);

  await longPressAt(page, await getElementPoint(getButton(page, /^Times Tables/)));

  await expect(getButton(page, 'Move to folder')).toBeVisible();
});

test('a swiped card is closed when the grid reuses it for another worksheet', async ({ page }) => {
  await openAllWorksheets(page);
  await swipeLeft(getButton(page, /^The Lighthouse Keeper/));

  // Deleting the card to its left shifts the next worksheet into the swiped card's column.
  await tapButton(page, 'More actions for Times Tables');
  await tapButton(page, 'Delete');
  await getButton(page, 'Cancel').waitFor();
  await tapButton(page, 'Delete');

  await expect(getButton(page, /^Times Tables/)).toBeHidden();
  await expect(getButton(page, 'Delete Spanish Nouns')).toBeHidden();
});
