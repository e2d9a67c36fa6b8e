import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createTestFolder, createTestItem, readSampleContent } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import { getDisplayedStrokes } from '../../support/displayedStrokes';
import { launchIntoEditor, openEditor, pressControl } from '../../support/openEditor';
import { dragOnPage } from '../../support/pageGestures';
import { PHONE_WINDOW } from '../../support/renderApp';

async function drawDot() {
  await pressControl('tab', 'Draw');
  await dragOnPage([[200, 300]]);
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openEditorWithFailedSave(fault: 'full' | 'writeError' = 'full') {
  const app = await openEditor();
  app.services.keyValueStorage.setFault(fault);
  await drawDot();
  await advanceTime(1000);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('the header', () => {
  test('shows the folder and the progress of the autosave', async () => {
    const services = createTestServices();
    const folder = await createTestFolder(services, 'Science');
    await createTestItem(services, { folderId: folder.id });
    await launchIntoEditor(services);

    await drawDot();
    expect(screen.getByText('Science · Saving…')).toBeVisible();

    await advanceTime(1000);
    expect(screen.getByText('Science · Saved')).toBeVisible();
  });

  test('renames the worksheet', async () => {
    await openEditor();
    await pressControl('button', /^Rename Homework/);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Fractions');
    await pressControl('button', 'Save');

    expect(screen.getByRole('button', { name: /^Rename Fractions/ })).toBeVisible();
  });
});

test('the toolbar of a phone opens the Export sheet', async () => {
  await openEditor({}, PHONE_WINDOW);

  await pressControl('button', 'Export');

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeOnTheScreen();
});

test('leaving 100 ms after an edit keeps it', async () => {
  await openEditor();
  await drawDot();
  await advanceTime(100);

  await pressControl('button', 'Back');
  await pressControl('button', /^Homework/);

  expect(getDisplayedStrokes()).toHaveLength(1);
});

describe('a failed save', () => {
  test.each([
    ['full', 'Not enough space'],
    ['writeError', "Couldn't save"],
  ] as const)('with the fault %s shows "%s" and "Not saved"', async (fault, expectedTitle) => {
    await openEditorWithFailedSave(fault);

    expect(within(screen.getByTestId('page-viewport')).getByText(expectedTitle)).toBeVisible();
    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('recovers without user action when space is freed', async () => {
    const { services } = await openEditorWithFailedSave();

    services.keyValueStorage.setFault(null);
    await advanceTime(10_000);

    expect(screen.getByText('Unfiled · Saved')).toBeVisible();
  });

  test('keeps the work when the user goes back and then stays', async () => {
    await openEditorWithFailedSave();

    await pressControl('button', 'Back');
    await pressControl('button', 'Stay');

    expect(getDisplayedStrokes()).toHaveLength(1);
  });

  test('closes the Editor when the user leaves anyway', async () => {
    await openEditorWithFailedSave();

    await pressControl('button', 'Back');
    await pressControl('button', 'Leave anyway');

    expect(screen.queryByTestId('page-viewport')).toBeNull();
  });
});

test('a page that could not be read opens after Try again', async () => {
  const { services } = await openEditor({ contents: [{}, {}] });
  services.keyValueStorage.setFault('readError');
  await pressControl('button', 'Next page');
  expect(screen.getByText("Couldn't open this page")).toBeVisible();

  services.keyValueStorage.setFault(null);
  await pressControl('button', 'Try again');

  expect(screen.getByTestId('page-image')).toBeVisible();
});

test('a page with a missing image keeps its answers and recognised text readable', async () => {
  const content = readSampleContent('water-cycle', { answeredFieldCount: 1 });
  await openEditor({ contents: [content] });

  fireEvent(screen.getByLabelText('Worksheet page'), 'error', { nativeEvent: { error: 'File not found' } });

  const viewport = within(screen.getByTestId('page-viewport'));
  expect(viewport.getByText('The picture of this page is missing')).toBeVisible();
  expect(viewport.getByText('puddle', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(viewport.getByText(content.textBoxes[0].text, { includeHiddenElements: true })).toBeOnTheScreen();
});
