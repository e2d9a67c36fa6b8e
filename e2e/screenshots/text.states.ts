import type { Page } from '@playwright/test';

import { isNarrowWindow, tapButton } from '../support/navigation';
import { getAnswerInput, openTextMode, tapImagePoint } from '../support/textMode';
import { defineScreenState } from './defineScreenState';

const WITH_KEYBOARD = { keyboard: 'simulated' };

async function typeNextAnswer(page: Page, title: string, text: string, parameters = {}) {
  await openTextMode(page, title, parameters);
  await tapButton(page, /^(Start|Continue)$/);
  await getAnswerInput(page).fill(text);
}

/** A wide window shows all options at once. */
async function openCompactPanel(page: Page, name: string) {
  if (isNarrowWindow(page)) {
    await page.getByRole('switch', { name }).tap();
  }
}

defineScreenState('editor-text-first-use-hint', (page) => openTextMode(page, 'Science Revision'));

defineScreenState('editor-text-selected', async (page) => {
  await typeNextAnswer(page, 'The Water Cycle', 'rain');
  await openCompactPanel(page, 'Style');
});

defineScreenState('editor-text-typing', (page) =>
  typeNextAnswer(page, 'The Water Cycle', 'rain', WITH_KEYBOARD),
);

defineScreenState('editor-text-symbols', async (page) => {
  await typeNextAnswer(page, 'Mixed Products', '12 ', WITH_KEYBOARD);
  await openCompactPanel(page, 'Symbols');
  await tapButton(page, 'Tick');
});

defineScreenState('editor-text-ruled-lines', async (page) => {
  const answer =
    'She found the old oil lantern and held it up to the window all night, until her arms ached.';
  await typeNextAnswer(page, 'The Lighthouse Keeper', answer);
  await openCompactPanel(page, 'Options');
});

defineScreenState('editor-text-checkboxes', async (page) => {
  await openTextMode(page, 'Plant Quiz');
  await tapImagePoint(page, 880, 819);
});

defineScreenState('editor-text-all-answered', (page) => openTextMode(page, 'Times Tables'));
