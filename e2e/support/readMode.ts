import type { Page } from '@playwright/test';

export function getParagraph(page: Page, textStart: string) {
  return page.getByTestId('paragraph').and(page.getByLabel(new RegExp(`^${textStart}`)));
}

/** Returns the text of every utterance that the fake synthesiser has received. */
export function readSpokenTexts(page: Page) {
  return page.evaluate<string[]>('globalThis.spokenTexts');
}
