import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDefaultTitle } from '../../../src/domain/library/names';
import { createTestFolder, createTestItem, readSampleContent } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import { dragRowLeft, getButton, pressButton, queryButton } from '../../support/libraryActions';
import { renderApp } from '../../support/renderApp';

const PARTLY_ANSWERED_CONTENT = readSampleContent('water-cycle', {
  answeredFieldCount: 5,
  circledText: 'ice',
});

async function renderCard(itemOptions: Parameters<typeof createTestItem>[1] = {}) {
  const services = createTestServices();
  await createTestFolder(services, 'Science');
  const item = await createTestItem(services, {
    title: 'Homework',
    contents: [PARTLY_ANSWERED_CONTENT],
    ...itemOptions,
  });
  await renderApp(services);
  return { services, item };
}

async function selectCardAction(actionTitle: string) {
  await pressButton(/^More actions for/);
  await pressButton(actionTitle);
}

test.each([
  ['5 of 8', {}],
  ['Done', { contents: [readSampleContent('times-tables', { answeredFieldCount: 20 })] }],
  ['3 pages', { contents: [{}, {}, {}] }],
  ['Not read', { ocrStatus: 'failed' as const }],
])('a card shows the badge "%s"', async (expectedBadge, itemOptions) => {
  await renderCard(itemOptions);

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
});

test('a thumbnail shows typed answers and drawings', async () => {
  await renderCard();

  const answer = PARTLY_ANSWERED_CONTENT.textBoxes[0].text;
  expect(await screen.findByText(answer, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByTestId('stroke-path', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a large library mounts only the cards near the window', async () => {
  const services = createTestServices();
  await Promise.all(Array.from({ length: 300 }, () => createTestItem(services)));

  await renderApp(services);

  expect(screen.getAllByText('Homework').length).toBeLessThan(60);
});

test('a screen reader gets the actions that a long press shows', async () => {
  await renderCard();
  const card = getButton(/^Homework/);

  await userEvent.longPress(card);

  for (const title of ['Rename', 'Move to folder', 'Duplicate', 'Export as PDF', 'Delete']) {
    expect(getButton(title)).toBeOnTheScreen();
    expect(card).toHaveProp('accessibilityActions', expect.arrayContaining([{ name: title, label: title }]));
  }
});

describe('Rename', () => {
  test('shows the new title on the card', async () => {
    await renderCard();

    await selectCardAction('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Rain');
    await pressButton('Save');

    expect(getButton(/^Rain, /)).toBeOnTheScreen();
  });

  test("suggests the page's heading while the title is the default", async () => {
    await renderCard({ title: buildDefaultTitle(Date.now()) });

    await selectCardAction('Rename');
    await pressButton('Use “The Water Cycle”');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The Water Cycle');
  });

  test('suggests nothing for a title that the user chose', async () => {
    await renderCard();

    await selectCardAction('Rename');

    await expect(screen.findByText(/^Use “/, {}, { timeout: 300 })).rejects.toThrow('Unable to find');
  });
});

describe('Move to folder', () => {
  test('moves the worksheet and says where', async () => {
    await renderCard();

    await selectCardAction('Move to folder');
    await userEvent.press(screen.getByRole('radio', { name: 'Science' }));

    expect(getButton(/^Science, 1 worksheet/)).toBeOnTheScreen();
    expect(screen.getByText('Moved to Science')).toBeOnTheScreen();
  });

  test('can create the destination folder', async () => {
    await renderCard();

    await selectCardAction('Move to folder');
    await pressButton('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Weather');
    await pressButton('Create');

    expect(getButton(/^Weather, 1 worksheet/)).toBeOnTheScreen();
  });
});

test.each([
  [/^With answers/, /^Homework \(2\), 5 of 8 answered/],
  [/^Without answers/, /^Homework \(2\), 0 of 8 answered/],
])('Duplicate %s adds the card %s', async (optionName, expectedCardName) => {
  await renderCard();

  await selectCardAction('Duplicate');
  await pressButton(optionName);

  expect(getButton(expectedCardName)).toBeOnTheScreen();
});

describe('Delete', () => {
  test('removes a swiped card after confirmation', async () => {
    await renderCard();

    await dragRowLeft(/^Homework/);
    await pressButton('Delete Homework');
    await pressButton('Delete');

    expect(screen.getByText('No worksheets yet')).toBeOnTheScreen();
  });

  test('keeps the card when the confirmation is cancelled', async () => {
    await renderCard();

    await selectCardAction('Delete');
    await pressButton('Cancel');

    expect(getButton(/^Homework/)).toBeOnTheScreen();
  });

  test('is the only action for a damaged record', async () => {
    const { services, item } = await renderCard();
    services.keyValueStorage.values.set(`worksheet:${item.id}`, '{');
    await renderApp(services);

    await userEvent.longPress(getButton(/Can't be opened/));

    expect(getButton('Delete')).toBeOnTheScreen();
    expect(queryButton(/^(Rename|Move to folder|Duplicate|Export as PDF)$/)).toBeNull();
  });
});
