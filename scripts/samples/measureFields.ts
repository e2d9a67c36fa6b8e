import type { Page } from '@playwright/test';

import type { SampleField } from '../../dev/samples/sampleWorksheets';

/** Returns the elements of `page` that have a `data-field` attribute, in document order and device pixels. */
export function measureFields(page: Page): Promise<SampleField[]> {
  return page.locator('[data-field]').evaluateAll((elements) =>
    elements.map((element) => {
      const rect = element.getBoundingClientRect();
      return {
        kind: element.dataset.field as SampleField['kind'],
        x: Math.round(rect.x * devicePixelRatio),
        y: Math.round(rect.y * devicePixelRatio),
        w: Math.round(rect.width * devicePixelRatio),
        h: Math.round(rect.height * devicePixelRatio),
        answer: element.dataset.answer ?? '',
      };
    }),
  );
}
