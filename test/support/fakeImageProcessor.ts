import { rotateSize } from '../../src/domain/capture/imageSizes';
import type { CropCorners, PageAdjustments } from '../../src/domain/capture/types';
import type { AnswerField } from '../../src/domain/content/types';
import type * as AssemblerModule from '../../src/domain/export/createPdfAssembler';
import type { RecognizedBlock } from '../../src/domain/recognition/types';
import type { FileStorage } from '../../src/services/fileStorage';
import type { ImageProcessor } from '../../src/services/imageProcessor';
import { FAKE_IMAGE_SIZE } from './fakeImageManipulator';
import { writeTemporaryFile } from './temporaryFiles';

/** A test sets these before the call that returns them. */
interface FakeResults {
  pageCorners: CropCorners | null;
  answerFields: AnswerField[];
  /** An Error makes that page's rendering reject, and a promise delays it. */
  pdfPages: (RecognizedBlock[] | undefined | Error | Promise<undefined>)[];
}

export interface FakeImageProcessor extends ImageProcessor, FakeResults {
  renderedAdjustments: PageAdjustments[];
  renderedPageNumbers: number[];
  openDocumentCount: number;
}

export function createFakeImageProcessor(
  fileStorage: FileStorage,
  results: Partial<FakeResults> = {},
): FakeImageProcessor {
  async function writeImage(quarterTurnCount = 0) {
    return { uri: await writeTemporaryFile(fileStorage), ...rotateSize(FAKE_IMAGE_SIZE, quarterTurnCount) };
  }

  const processor: FakeImageProcessor = {
    pageCorners: null,
    answerFields: [],
    pdfPages: [undefined],
    ...results,
    renderedAdjustments: [],
    renderedPageNumbers: [],
    openDocumentCount: 0,
    preloadProcessor() {},
    detectPageCorners: async () => processor.pageCorners,
    detectAnswerFields: async () => processor.answerFields,

    renderPhoto(_imageUri, adjustments) {
      processor.renderedAdjustments.push(adjustments);
      return writeImage(adjustments.quarterTurnCount);
    },

    async joinFirstPages(pdfUris, title, destination) {
      // Loading pdf-lib is slow, so only the tests that export do it.
      const { createPdfAssembler } = jest.requireActual<typeof AssemblerModule>(
        '../../src/domain/export/createPdfAssembler',
      );
      const assembler = await createPdfAssembler(title);
      for (const pdfUri of pdfUris) {
        await assembler.appendFirstPage(await fileStorage.readBytes(pdfUri));
      }
      await fileStorage.writeBytes(destination, await assembler.buildBytes());
    },

    async openPdf() {
      processor.openDocumentCount++;
      return {
        pageCount: processor.pdfPages.length,
        async renderPage(pageNumber) {
          processor.renderedPageNumbers.push(pageNumber);
          const result = await processor.pdfPages[pageNumber - 1];
          if (result instanceof Error) {
            throw result;
          }
          return { image: await writeImage(), recognizedBlocks: result };
        },
        renderThumbnail: () => writeImage(),
        async closeDocument() {
          processor.openDocumentCount--;
        },
      };
    },
  };
  return processor;
}
