import type { Page } from '@playwright/test';

const FAST_STAND_INS = { recognizer: 'fixed', speechSynthesizer: 'fake' };

/** Opens the preview with the fixed recogniser and the fake voice, unless `parameters` names others. */
export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ ...FAST_STAND_INS, ...parameters })}`);
}

export function isNarrowWindow(page: Page) {
  return page.viewportSize()!.width < 768;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the last button named `name`, which is the one in the topmost layer. */
export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().tap();
}

/** Goes from the Library to the Editor. */
export async function openWorksheet(page: Page, title: string) {
  if (isNarrowWindow(page)) {
    await tapButton(page, /^All worksheets/);
  }
  await getButton(page, new RegExp(`^${title}`))
    .first()
    .tap();
}

/** Opens the sample library and then one of its worksheets. */
export async function openSampleWorksheet(
  page: Page,
  title: string,
  parameters: Record<string, string> = {},
) {
  await openApp(page, { library: 'sample', ...parameters });
  await openWorksheet(page, title);
  await page.getByTestId('page-image').waitFor();
}
