import { strFromU8, strToU8 } from 'fflate';

import type { Stroke, WorksheetContent } from '../../../src/domain/content/types';
import type { ToastMessage } from '../../../src/services/notifier';
import { createDataStores } from '../../../src/stores/createDataStores';
import type { StagedPage } from '../../../src/stores/libraryStore';
import { createFakeImageManipulator, FAKE_IMAGE_SIZE } from '../fakeImageManipulator';
import { createInMemoryFileStorage } from '../inMemoryFileStorage';
import { createInMemoryStorage } from '../inMemoryStorage';
import { buildTextBox } from '../textFixtures';

const PICKED_FILE = { uri: 'file:///cache/DocumentPicker/picked.zip', fileName: 'picked.zip' };

let idCount = 0;

/** Unique across devices, as UUIDs are. */
function generateId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** What survives a launch. */
export function createTestDevice() {
  return { keyValueStorage: createInMemoryStorage(), fileStorage: createInMemoryFileStorage() };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function cloneDevice({ keyValueStorage, fileStorage }: TestDevice): TestDevice {
  const clone = { ...createTestDevice(), keyValueStorage: createInMemoryStorage(keyValueStorage.values) };
  fileStorage.files.forEach((bytes, uri) => clone.fileStorage.files.set(uri, bytes));
  return clone;
}

/** One run of the data stores alone, before the library is loaded. Nothing recognises pages in the background. */
export function createSession(device: TestDevice) {
  const { files } = device.fileStorage;
  const toasts: ToastMessage[] = [];
  const sharedFiles: Uint8Array[] = [];
  const stores = createDataStores({
    ...device,
    idGenerator: { generateId },
    imageManipulator: createFakeImageManipulator(device.fileStorage),
    notifier: { displayToast: (message) => toasts.push(message), announceText: () => {} },
    filePicker: { pickFile: async () => (files.has(PICKED_FILE.uri) ? PICKED_FILE : null) },
    fileSharer: { shareFile: async ({ uri }) => void sharedFiles.push(files.get(uri)!) },
  });
  const getLibrary = stores.libraryStore.getState;
  const getContents = stores.contentStore.getState;
  const getBackup = stores.backupStore.getState;

  /** The image's bytes are `imageLabel`, so that a test can tell pages apart. */
  function stagePage(imageLabel: string): StagedPage {
    const imageUri = `file:///cache/ImageManipulator/${generateId()}.jpg`;
    files.set(imageUri, strToU8(imageLabel));
    return { imageUri, imageWidth: FAKE_IMAGE_SIZE.width, imageHeight: FAKE_IMAGE_SIZE.height };
  }

  /** Leaves the edit to the autosave. */
  async function typeAnswer(worksheetId: string, text: string) {
    await getContents().openContent(worksheetId);
    getContents().editContent(worksheetId, (content) => appendTextBox(content, worksheetId, text));
  }

  return {
    ...device,
    ...stores,
    device,
    toasts,
    getLibrary,
    getContents,
    getBackup,
    stagePage,
    typeAnswer,

    createItem: (title: string, imageLabels = [title], folderId: string | null = null) =>
      getLibrary().createItem({ title, folderId, pages: imageLabels.map(stagePage) }),

    async saveAnswer(worksheetId: string, text: string) {
      await typeAnswer(worksheetId, text);
      await getContents().closeContents();
    },

    async createArchive() {
      await getBackup().createBackup();
      return sharedFiles.at(-1)!;
    },

    async restoreArchive(archive: Uint8Array) {
      files.set(PICKED_FILE.uri, archive);
      await getBackup().restoreBackup();
      return getBackup().result!;
    },

    readImageLabel(uri: string) {
      const bytes = files.get(uri);
      return bytes ? strFromU8(bytes) : null;
    },

    async readAnswers(worksheetId: string) {
      return (await getContents().readContent(worksheetId)).textBoxes.map((textBox) => textBox.text);
    },

    getTitles: () => getLibrary().items.map((item) => item.title),
  };
}

export type Session = ReturnType<typeof createSession>;

export async function launchSession(device = createTestDevice()) {
  const session = createSession(device);
  await session.settingsStore.getState().readSettings();
  await session.getLibrary().loadLibrary();
  return session;
}

export function appendTextBox(
  content: WorksheetContent,
  worksheetId: string,
  text: string,
): WorksheetContent {
  const z = content.textBoxes.length;
  const textBox = buildTextBox({ id: generateId(), worksheetId, text, z });
  return { ...content, textBoxes: [...content.textBoxes, textBox] };
}

export function appendStroke(
  content: WorksheetContent,
  worksheetId: string,
  points: Stroke['points'],
): WorksheetContent {
  const z = content.strokes.length;
  const stroke: Stroke = { id: generateId(), worksheetId, tool: 'pen', color: 'red', width: 2, points, z };
  return { ...content, strokes: [...content.strokes, stroke] };
}
