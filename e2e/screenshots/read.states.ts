import type { Page } from '@playwright/test';

import { openReview } from '../support/importFiles';
import { getButton, openSampleWorksheet, tapButton } from '../support/navigation';
import { getParagraph } from '../support/readMode';
import { getElementPoint } from '../support/touch';
import { defineScreenState } from './defineScreenState';

/** The paused synthesiser stays on the middle word, so both appearances show the same highlight. */
function openWithPausedVoice(page: Page, title = 'The Water Cycle') {
  return openSampleWorksheet(page, title, { speechSynthesizer: 'paused' });
}

async function playThirdParagraph(page: Page, title?: string) {
  await openWithPausedVoice(page, title);
  await tapButton(page, 'Next paragraph');
  await tapButton(page, 'Next paragraph');
  await page.getByTestId('word-highlight').waitFor();
}

async function openLargeText(page: Page) {
  await playThirdParagraph(page);
  await tapButton(page, 'Large text');
  await page.getByTestId('large-word-highlight').waitFor();
}

for (const [stateName, recognizer, message] of [
  ['read-running', 'pending', 'You can type or draw while you wait.'],
  ['read-no-text', 'empty', 'take a closer photo'],
  ['read-failed', 'error', 'Retry recognition'],
]) {
  defineScreenState(stateName, async (page) => {
    await openReview(page, { recognizer });
    await tapButton(page, 'Use');
    await page.getByText(message).waitFor();
  });
}

defineScreenState('read-done', async (page) => {
  await openSampleWorksheet(page, 'Plant Quiz');
  await getButton(page, 'Play').waitFor();
});

defineScreenState('read-word', async (page) => {
  await openWithPausedVoice(page);
  const { x, y } = await getElementPoint(getParagraph(page, 'The Water Cycle'));
  await page.touchscreen.tap(x, y);
  await page.getByTestId('word-highlight').waitFor();
});

defineScreenState('read-paragraph-playing', playThirdParagraph);

defineScreenState('read-cannot-read-aloud', async (page) => {
  await openSampleWorksheet(page, 'The Water Cycle', { speechSynthesizer: 'error' });
  await tapButton(page, 'Play');
  await page.getByText('Try again in a moment.').first().waitFor();
});

defineScreenState('read-language-offer', async (page) => {
  await openSampleWorksheet(page, 'Spanish Nouns');
  await getButton(page, 'Read in Spanish').waitFor();
});

defineScreenState('read-speed', async (page) => {
  await playThirdParagraph(page, 'Spanish Nouns');
  await tapButton(page, 'Read in Spanish');
  await tapButton(page, /^Speed/);
  await tapButton(page, 'Slower');
});

defineScreenState('read-large-text', openLargeText);

defineScreenState('read-choose-word', async (page) => {
  await openLargeText(page);
  await tapButton(page, 'Fix a word');
});

defineScreenState('read-fix-word', async (page) => {
  await openLargeText(page);
  await tapButton(page, 'Fix a word');
  await tapButton(page, 'vapour');
  await getButton(page, 'Save').waitFor();
});
