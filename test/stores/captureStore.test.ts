import { rotateCorners } from '../../src/domain/capture/cropCorners';
import { ImportError } from '../../src/domain/capture/importError';
import type { CropCorners } from '../../src/domain/capture/types';
import type { Size } from '../../src/domain/geometry/types';
import { MAX_DETECTION_WAIT_MS } from '../../src/stores/captureStore';
import { createTestStores } from '../support/createTestStores';
import { writeTemporaryFile } from '../support/temporaryFiles';

const UNFILED = { folderId: null };
const PAGE_CORNERS: CropCorners = [
  [0.1, 0.2],
  [0.6, 0.25],
  [0.55, 0.7],
  [0.15, 0.65],
];
const PROCESSOR_ERROR = new ImportError('processorFailed', 'no response');

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function createCapture() {
  const { services, captureStore, libraryStore } = createTestStores();
  await libraryStore.getState().loadLibrary();

  async function writePhoto(size: Size = { width: 1000, height: 2000 }) {
    const uri = await writeTemporaryFile(services.fileStorage);
    services.imageManipulator.sizeByUri.set(uri, size);
    return uri;
  }

  /** Adds one photo of each width. */
  async function addTestPhotos(...widths: number[]) {
    const uris = await Promise.all(widths.map((width) => writePhoto({ width, height: 2000 })));
    await captureStore.getState().addPhotos(uris);
  }

  return {
    ...services,
    ...captureStore.getState(),
    writePhoto,
    addTestPhotos,
    getState: captureStore.getState,
    getItems: () => libraryStore.getState().items,
    getPageWidths: () => captureStore.getState().pages.map((page) => page.photo.width),
    listTemporaryFiles: () => services.fileStorage.listFiles('temporary'),
  };
}

describe('adding photos', () => {
  test('selects the detected outline', async () => {
    const { addTestPhotos, getState, imageProcessor } = await createCapture();
    imageProcessor.pageCorners = PAGE_CORNERS;

    await addTestPhotos(1000);

    expect(getState().pages[0].adjustments.corners).toEqual(PAGE_CORNERS);
  });

  test.each([
    ['a camera photo with no outline', true, 'camera', null],
    ['a chosen photo of a page', true, 'file', PAGE_CORNERS],
    ['a chosen picture with no outline', false, 'file', null],
  ] as const)('sets Clean up for %s to %s', async (_description, isExpected, origin, pageCorners) => {
    const { addPhotos, getState, imageProcessor, writePhoto } = await createCapture();
    imageProcessor.pageCorners = pageCorners;

    await addPhotos([await writePhoto()], origin);

    expect(getState().pages[0].adjustments.isIlluminationNormalized).toBe(isExpected);
  });

  test('scales a photo from a 64 megapixel camera to a long edge of 3000', async () => {
    const { addPhotos, getState, writePhoto } = await createCapture();

    await addPhotos([await writePhoto({ width: 9248, height: 6936 })]);

    expect(getState().pages[0].photo).toMatchObject({ width: 3000, height: 2250 });
  });

  test('refuses a larger photo without decoding it', async () => {
    const { addPhotos, getState, imageManipulator, writePhoto } = await createCapture();
    const transformImage = jest.spyOn(imageManipulator, 'transformImage');

    await addPhotos([await writePhoto({ width: 10_000, height: 6500 })]);

    expect(getState().failure?.title).toBe('This photo is too large');
    expect(transformImage).not.toHaveBeenCalled();
  });

  test('refuses more than 100 pages and keeps the earlier ones', async () => {
    const { addTestPhotos, getPageWidths, getState } = await createCapture();
    await addTestPhotos(500);

    await addTestPhotos(...Array(100).fill(1000));

    expect(getState().failure?.title).toBe('Too many pages');
    expect(getPageWidths()).toEqual([500]);
  });

  test('keeps the readable photos of a selection and counts the others', async () => {
    const { addPhotos, fileStorage, getState, writePhoto } = await createCapture();

    await addPhotos([await writeTemporaryFile(fileStorage, ''), await writePhoto()]);

    expect(getState()).toMatchObject({ pages: [{}], failure: { title: '1 photo not added' } });
  });

  test('puts a retaken page at the index of the one it replaces', async () => {
    const { addTestPhotos, getPageWidths, retakePage, selectPage } = await createCapture();
    await addTestPhotos(100, 200, 300);
    selectPage(1);

    retakePage();
    await addTestPhotos(250);

    expect(getPageWidths()).toEqual([100, 250, 300]);
  });
});

describe('slow detection', () => {
  async function addPhotoWithPendingDetection() {
    const capture = await createCapture();
    capture.imageProcessor.detectPageCorners = () =>
      new Promise((resolve) => setTimeout(resolve, 2 * MAX_DETECTION_WAIT_MS, PAGE_CORNERS));
    await Promise.all([capture.addTestPhotos(1000), jest.advanceTimersByTimeAsync(MAX_DETECTION_WAIT_MS)]);
    return capture;
  }

  test('does not hold back the review', async () => {
    const { getState } = await addPhotoWithPendingDetection();

    expect(getState()).toMatchObject({ progress: null, insertionIndex: null });
  });

  test('applies its outline to a page that has been rotated meanwhile', async () => {
    const { getState, rotatePage } = await addPhotoWithPendingDetection();

    rotatePage();
    await jest.advanceTimersByTimeAsync(MAX_DETECTION_WAIT_MS);

    expect(getState().pages[0].adjustments.corners).toEqual(rotateCorners(PAGE_CORNERS, 1));
  });

  test('does not replace corners that the user has moved', async () => {
    const { adjustPage, getState } = await addPhotoWithPendingDetection();
    const corners = rotateCorners(PAGE_CORNERS, 2);

    adjustPage({ corners });
    await jest.advanceTimersByTimeAsync(MAX_DETECTION_WAIT_MS);

    expect(getState().pages[0].adjustments.corners).toEqual(corners);
  });
});

describe('saving', () => {
  test('makes one item of several pages', async () => {
    const { addTestPhotos, getItems, savePages } = await createCapture();
    await addTestPhotos(100, 200);

    await savePages(UNFILED);

    expect(getItems()).toMatchObject([{ pages: [{}, {}] }]);
  });

  test('makes one item when it is started twice', async () => {
    const { addTestPhotos, getItems, savePages } = await createCapture();
    await addTestPhotos(1000);

    await Promise.all([savePages(UNFILED), savePages(UNFILED)]);

    expect(getItems()).toHaveLength(1);
  });

  test('crops to the rectangle around the outline when the image processor fails', async () => {
    const { addTestPhotos, adjustPage, getItems, imageProcessor, savePages } = await createCapture();
    jest.spyOn(imageProcessor, 'detectPageCorners').mockRejectedValue(PROCESSOR_ERROR);
    jest.spyOn(imageProcessor, 'renderPhoto').mockRejectedValue(PROCESSOR_ERROR);
    await addTestPhotos(1000);
    adjustPage({ corners: PAGE_CORNERS });

    await savePages(UNFILED);

    expect(getItems()[0].pages).toMatchObject([{ imageWidth: 500, imageHeight: 1000 }]);
  });

  test('says once that the pages are only cropped when the image processor fails', async () => {
    const { addTestPhotos, imageProcessor, notifier, savePages } = await createCapture();
    jest.spyOn(imageProcessor, 'renderPhoto').mockRejectedValue(PROCESSOR_ERROR);
    await addTestPhotos(100, 200);

    await savePages(UNFILED);

    expect(notifier.toasts).toMatchObject([{ title: "Couldn't straighten or clean up" }]);
  });

  test('does not wait for a failed image processor on every page', async () => {
    const { addTestPhotos, imageProcessor, savePages } = await createCapture();
    const renderPhoto = jest.spyOn(imageProcessor, 'renderPhoto').mockRejectedValue(PROCESSOR_ERROR);
    await addTestPhotos(100, 200, 300);

    await savePages(UNFILED);

    expect(renderPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('discarding', () => {
  test('while photos open leaves no page or file', async () => {
    const { addPhotos, discardDraft, getState, listTemporaryFiles, writePhoto } = await createCapture();
    const opening = addPhotos([await writePhoto(), await writePhoto()]);

    discardDraft();
    await opening;

    expect(getState()).toMatchObject({ pages: [], progress: null });
    expect(await listTemporaryFiles()).toEqual([]);
  });

  test('while pages render leaves no item or file', async () => {
    const { addTestPhotos, discardDraft, getItems, listTemporaryFiles, savePages } = await createCapture();
    await addTestPhotos(100, 200);
    const saving = savePages(UNFILED);

    discardDraft();
    await saving;

    expect(getItems()).toEqual([]);
    expect(await listTemporaryFiles()).toEqual([]);
  });
});
