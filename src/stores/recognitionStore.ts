import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRecognitionUnfinished } from '../domain/library/items';
import type { OcrStatus, Worksheet } from '../domain/library/types';
import { buildTextBlocks } from '../domain/recognition/buildTextBlocks';
import { getParagraphs } from '../domain/recognition/paragraphs';
import { replaceWordText } from '../domain/recognition/replaceWordText';
import type { RecognizedBlock } from '../domain/recognition/types';
import { ignoreError } from '../persistence/ignoreError';
import type { FileStorage } from '../services/fileStorage';
import type { ImageProcessor } from '../services/imageProcessor';
import type { Notifier } from '../services/notifier';
import type { TextRecognizer } from '../services/textRecognizer';
import type { ContentStore } from './contentStore';
import type { LibraryStore } from './libraryStore';

export const RECOGNITION_TIMEOUT_MS = 30_000;
/** Fields improve the reading order, but the text does not wait longer than this for them. */
const LAYOUT_FIELDS_TIMEOUT_MS = 2000;
/** An interrupted job runs once more. A page that crashes the recogniser then stays "failed". */
const MAX_ATTEMPT_COUNT = 2;

type FinalStatus = Exclude<OcrStatus, 'pending' | 'running'>;

const ANNOUNCEMENTS: Record<FinalStatus, string> = {
  done: 'The page is ready to read aloud',
  empty: 'No text found',
  failed: "Couldn't read this page",
};

export interface RecognitionState {
  /** Pages whose job failed while their record could not be written, so `ocrStatus` does not say so. */
  unsavedFailureIds: string[];
  /** Queues the page again. Rejects when its record cannot be written. */
  retryRecognition(worksheetId: string): Promise<void>;
  /** Replaces a misread word of an open page. */
  correctWord(worksheetId: string, wordId: string, text: string): void;
}

export type RecognitionStore = StoreApi<RecognitionState>;

interface RecognitionDependencies {
  textRecognizer: TextRecognizer;
  imageProcessor: ImageProcessor;
  fileStorage: FileStorage;
  notifier: Notifier;
  libraryStore: LibraryStore;
  contentStore: ContentStore;
}

/** Watches the library and recognises each unfinished page, one at a time. */
export function createRecognitionStore(dependencies: RecognitionDependencies): RecognitionStore {
  const { textRecognizer, imageProcessor, fileStorage, notifier, libraryStore, contentStore } = dependencies;
  let isProcessing = false;

  const store = createStore<RecognitionState>((set, get) => ({
    unsavedFailureIds: [],

    async retryRecognition(worksheetId) {
      await saveStatus(worksheetId, 'pending');
      set({ unsavedFailureIds: get().unsavedFailureIds.filter((id) => id !== worksheetId) });
      void processQueue();
    },

    correctWord(worksheetId, wordId, text) {
      contentStore.getState().editContent(worksheetId, (content) => ({
        ...content,
        textBlocks: replaceWordText(content.textBlocks, wordId, text),
      }));
    },
  }));

  function saveStatus(
    worksheetId: string,
    ocrStatus: OcrStatus,
    recognitionAttemptCount?: number,
  ): Promise<void> {
    return libraryStore.getState().updateWorksheet(worksheetId, { ocrStatus, recognitionAttemptCount });
  }

  function isPageOpen(page: Worksheet): boolean {
    return contentStore.getState().openContents[page.id] !== undefined;
  }

  /** Called between jobs, when a "running" page can only be one that a previous launch left unfinished. */
  function findUnfinishedPages(): Worksheet[] {
    return libraryStore
      .getState()
      .items.flatMap((item) => item.pages)
      .filter(isRecognitionUnfinished);
  }

  function findNextPage(): Worksheet | undefined {
    const pages = findUnfinishedPages().filter(({ id }) => !store.getState().unsavedFailureIds.includes(id));
    return pages.find(isPageOpen) ?? pages.at(0);
  }

  async function recognizeImage(imageUri: string): Promise<RecognizedBlock[]> {
    // ML Kit on iOS crashes on a file that it cannot load.
    if (!(await fileStorage.getByteCount(imageUri))) {
      throw new Error(`imageUri must name a non-empty file, received ${imageUri}`);
    }
    return pTimeout(textRecognizer.recognizeText(imageUri), { milliseconds: RECOGNITION_TIMEOUT_MS });
  }

  async function analyzePage({ id, imageUri }: Worksheet): Promise<FinalStatus> {
    const { readContent, updateContent } = contentStore.getState();
    // A PDF page arrives with its own text.
    const storedBlocks = getParagraphs((await readContent(id)).textBlocks);
    const blocks = storedBlocks.length > 0 ? storedBlocks : await recognizeImage(imageUri);
    const words = blocks.flatMap((block) => block.lines).flatMap((line) => line.words);
    // Without fields the page is still read aloud, and text boxes are placed by a tap.
    const detection = imageProcessor.detectAnswerFields(imageUri, words).catch(() => []);

    const layoutFields = await pTimeout(detection, {
      milliseconds: LAYOUT_FIELDS_TIMEOUT_MS,
      fallback: () => [],
    });
    const textBlocks = buildTextBlocks(id, blocks, layoutFields);
    await updateContent(id, (content) => ({ ...content, textBlocks }));

    const answerFields = await detection;
    // Answers and ticks refer to the fields that an interrupted job has already saved.
    await updateContent(id, (content) =>
      content.answerFields.length > 0 ? content : { ...content, answerFields },
    );
    return textBlocks.length > 0 ? 'done' : 'empty';
  }

  async function attemptRecognition(page: Worksheet): Promise<FinalStatus> {
    const attemptCount = page.recognitionAttemptCount ?? 0;
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      return 'failed';
    }
    await saveStatus(page.id, 'running', attemptCount + 1);
    return analyzePage(page);
  }

  async function processPage(page: Worksheet): Promise<void> {
    const status = await attemptRecognition(page).catch((): FinalStatus => 'failed');
    await saveStatus(page.id, status).catch(ignoreError);
    if (findUnfinishedPages().some(({ id }) => id === page.id)) {
      store.setState(({ unsavedFailureIds }) => ({ unsavedFailureIds: [...unsavedFailureIds, page.id] }));
    }
    if (isPageOpen(page)) {
      notifier.announceText(ANNOUNCEMENTS[status]);
    }
  }

  async function processQueue(): Promise<void> {
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    for (let page = findNextPage(); page; page = findNextPage()) {
      await processPage(page);
    }
    isProcessing = false;
  }

  // Every autosave calls this listener, so it reads the pages of changed items only.
  libraryStore.subscribe(({ items }, { items: previousItems }) => {
    if (
      items.some((item, index) => item !== previousItems[index] && item.pages.some(isRecognitionUnfinished))
    ) {
      void processQueue();
    }
  });
  return store;
}
