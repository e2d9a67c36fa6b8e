import { screen } from '@testing-library/react-native';

import { getDisplayedStrokes } from '../../support/displayedStrokes';
import { openEditor, pressControl } from '../../support/openEditor';
import { buildPenStroke } from '../../support/strokeFixtures';

/** Each page has one dot, whose x coordinate is the page's original number. */
function openThreePages() {
  return openEditor({ contents: [1, 2, 3].map((x) => ({ strokes: [buildPenStroke([[x, 0]])] })) });
}

function getOriginalPageNumber() {
  return parseInt(getDisplayedStrokes()[0].d!.slice('M'.length), 10);
}

beforeEach(() => jest.useFakeTimers());

test('a single page has no page controls', async () => {
  await openEditor();

  expect(screen.queryByRole('button', { name: 'Next page' })).toBeNull();
});

test('Next page steps through the pages and stops at the last', async () => {
  await openThreePages();

  await pressControl('button', 'Next page');
  await pressControl('button', 'Next page');

  expect(getOriginalPageNumber()).toBe(3);
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('Previous page goes back from the page of a tapped thumbnail', async () => {
  await openThreePages();
  await pressControl('button', 'Page 1 of 3');
  await pressControl('radio', 'Page 3');

  await pressControl('button', 'Previous page');

  expect(getOriginalPageNumber()).toBe(2);
});

test('a page that is moved to the end keeps its annotations', async () => {
  await openThreePages();
  await pressControl('button', 'Page 1 of 3');

  await pressControl('button', 'Move later');
  await pressControl('button', 'Move later');

  expect(screen.getByRole('button', { name: 'Page 3 of 3' })).toBeVisible();
  expect(getOriginalPageNumber()).toBe(1);
});

test('Delete page shows the next page after a confirmation', async () => {
  await openThreePages();
  await pressControl('button', 'Page 1 of 3');

  await pressControl('button', 'Delete page');
  await pressControl('button', 'Delete');

  expect(screen.getByRole('button', { name: 'Page 1 of 2' })).toBeVisible();
  expect(getOriginalPageNumber()).toBe(2);
});

test('the only page cannot be deleted', async () => {
  await openEditor();

  await pressControl('button', 'More');
  await pressControl('menuitem', 'Add or edit pages');

  expect(screen.getByRole('button', { name: 'Delete page' })).toBeDisabled();
});

test('a damaged page does not block the pages after it', async () => {
  const { services, item } = await openThreePages();
  services.keyValueStorage.values.set(`content:${item.pages[1].id}`, '{');
  await pressControl('button', 'Next page');
  expect(screen.getByText("Couldn't open this page")).toBeVisible();

  await pressControl('button', 'Next page');

  expect(getOriginalPageNumber()).toBe(3);
});
