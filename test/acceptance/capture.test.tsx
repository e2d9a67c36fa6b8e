import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FULL_FRAME_CORNERS } from '../../src/domain/capture/cropCorners';
import type { CropCorners } from '../../src/domain/capture/types';
import { createTestFolder } from '../support/createTestItem';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { createFakeCamera } from '../support/fakeCamera';
import { createFakeTextRecognizer } from '../support/fakeTextRecognizer';
import { pressControl } from '../support/openEditor';
import { renderApp } from '../support/renderApp';
import { writeTemporaryFile } from '../support/temporaryFiles';

const PAGE_CORNERS: CropCorners = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
];

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function openCapture(overrides: Partial<TestServices> = {}) {
  const app = await renderApp(overrides);
  await pressControl('button', 'New worksheet');
  return app;
}

async function openReview() {
  const app = await openCapture();
  app.services.imageProcessor.pageCorners = PAGE_CORNERS;
  await pressControl('button', 'Take photo');
  return app;
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

test('a denied camera permission shows an explanation with Open Settings and photo import', async () => {
  await openCapture({ camera: createFakeCamera('denied') });

  expect(screen.getByText(/needs the camera to take a photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Choose photo' })).toBeEnabled();
});

test('a page captured in a folder opens in the Editor, where Read mode outlines its paragraphs', async () => {
  const { blocks } = jest.requireActual('../../dev/samples/water-cycle.json');
  const services = createTestServices({ textRecognizer: createFakeTextRecognizer(blocks) });
  const folder = await createTestFolder(services, 'Math');
  const { libraryStore } = await renderApp(services);
  await pressControl('button', /^Math/);

  await pressButtons('New worksheet', 'Take photo', 'Use');
  await pressControl('tab', 'Read');

  expect(await screen.findAllByTestId('paragraph')).toContain(screen.getByLabelText('The Water Cycle'));
  expect(libraryStore.getState().items).toMatchObject([{ folderId: folder.id }]);
});

describe('the camera', () => {
  test('starts after the user grants the permission', async () => {
    await openCapture({ camera: createFakeCamera('undetermined') });

    await pressButtons('Continue');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('leads to Settings after the user refuses the permission', async () => {
    const camera = Object.assign(createFakeCamera('undetermined'), { promptResult: 'denied' });
    await openCapture({ camera });

    await pressButtons('Continue', 'Open Settings');

    expect(camera.openSettingsCount).toBe(1);
  });

  test('starts on a return from Settings with the permission granted', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await openCapture({ camera: createFakeCamera('denied') });
    services.camera.permission = 'granted';

    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('is replaced by import alone when the device has none', async () => {
    await openCapture({ camera: Object.assign(createFakeCamera(), { isPresent: false }) });

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Close', 'Choose photo', 'Import PDF']);
  });

  test('reports a photo that it could not take', async () => {
    const { services } = await openCapture();
    services.fileStorage.setFault('writeError');

    await pressButtons('Take photo');

    expect(screen.getByText("Couldn't take the photo")).toBeOnTheScreen();
  });
});

test('a file that is not an image gets a message and leaves no record or file', async () => {
  const { services, libraryStore } = await openCapture();
  services.photoPicker.selectedUris = [await writeTemporaryFile(services.fileStorage, '')];

  await pressButtons('Choose photo');

  expect(screen.getByText("Can't open this image")).toBeOnTheScreen();
  expect(libraryStore.getState().items).toEqual([]);
  expect(services.fileStorage.files.size).toBe(0);
});

describe('the review', () => {
  test.each([
    ['the detected page, cleaned up', [], { corners: PAGE_CORNERS, isIlluminationNormalized: true }],
    ['the whole photo after one tap', ['Whole photo'], { corners: FULL_FRAME_CORNERS }],
    ['the detected page again after a second tap', ['Whole photo', 'Page only'], { corners: PAGE_CORNERS }],
    ['a rotated page', ['Rotate', 'Rotate'], { quarterTurnCount: 2 }],
  ])('saves %s', async (_description, buttonNames, expectedAdjustments) => {
    const { services } = await openReview();

    await pressButtons(...buttonNames, 'Use');

    expect(services.imageProcessor.renderedAdjustments).toMatchObject([expectedAdjustments]);
  });

  test('moves a corner with an accessibility action', async () => {
    const { services } = await openReview();

    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move right' },
    });
    await pressButtons('Use');

    expect(services.imageProcessor.renderedAdjustments[0].corners[0]).toEqual([expect.closeTo(0.12), 0.1]);
  });

  test('shows the finished page when Clean up is switched', async () => {
    const { services } = await openReview();

    await pressControl('switch', 'Clean up');

    expect(screen.getByLabelText('Page preview')).toBeOnTheScreen();
    expect(services.imageProcessor.renderedAdjustments).toMatchObject([{ isIlluminationNormalized: false }]);
  });

  test('leaves no temporary file after a retake and a save', async () => {
    const { services } = await openReview();
    await pressControl('switch', 'Clean up');

    await pressButtons('Retake', 'Take photo', 'Use');

    expect(await services.fileStorage.listFiles('temporary')).toEqual([]);
  });

  test('saves added pages without the removed one as one worksheet', async () => {
    const { libraryStore } = await openReview();

    await pressButtons('Add page', 'Take photo', 'Add page', 'Take photo', 'Remove page', 'Remove', 'Use');

    expect(libraryStore.getState().items).toMatchObject([{ pages: [{}, {}] }]);
  });

  test('returns to cropping when the notice of a skipped photo is dismissed', async () => {
    const { services } = await openReview();
    services.photoPicker.selectedUris = [await writeTemporaryFile(services.fileStorage, '')];

    await pressButtons('Add page', 'Choose photo', 'OK');

    expect(screen.getByRole('button', { name: 'Whole photo' })).toBeEnabled();
  });

  test('keeps several pages when the user declines to discard them', async () => {
    await openReview();

    await pressButtons('Add page', 'Take photo', 'Close', 'Keep');

    expect(screen.getByText('Check page 2 of 2')).toBeOnTheScreen();
  });

  test('deletes the files of discarded pages', async () => {
    const { services } = await openReview();

    await pressButtons('Add page', 'Take photo', 'Close', 'Discard');

    expect(services.fileStorage.files.size).toBe(0);
  });

  test('keeps the page on a full disk until it can be saved', async () => {
    const { services, libraryStore } = await openReview();
    services.keyValueStorage.setFault('full');
    await pressButtons('Use');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    services.keyValueStorage.setFault(null);

    await pressButtons('Use');

    expect(libraryStore.getState().items).toHaveLength(1);
  });
});
