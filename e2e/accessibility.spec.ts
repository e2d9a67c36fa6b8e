import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { selectMode } from './support/editorPage';
import { getButton, openApp, openSampleWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(findings).toEqual([]);
}

test('the Library and Settings have no serious axe finding', { tag: '@phone' }, async ({ page }) => {
  await openApp(page, { library: 'sample' });
  await getButton(page, /^Science,/).waitFor();
  await expectNoSeriousViolations(page);

  await tapButton(page, 'Settings');
  await expectNoSeriousViolations(page);

  await tapButton(page, /^Storage/);
  await expectNoSeriousViolations(page);
});

test('Capture has no serious axe finding', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New worksheet');
  await getButton(page, 'Take photo').waitFor();
  await expectNoSeriousViolations(page);

  await tapButton(page, 'Take photo');
  await getButton(page, 'Use').waitFor();
  await expectNoSeriousViolations(page);
});

test('the Editor and Export sheet have no serious axe finding', { tag: '@phone' }, async ({ page }) => {
  await openSampleWorksheet(page, 'The Water Cycle');
  await expectNoSeriousViolations(page);

  await selectMode(page, 'Draw');
  await expectNoSeriousViolations(page);

  await selectMode(page, 'Text');
  await tapButton(page, 'Continue');
  await expectNoSeriousViolations(page);

  await tapButton(page, 'Export');
  await expectNoSeriousViolations(page);
});
