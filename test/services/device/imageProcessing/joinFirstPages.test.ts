import { PDFDocument } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';

import { createPageJoiner } from '../../../../src/services/device/imageProcessing/createPageJoiner';
import type { ProcessorBridge } from '../../../../src/services/device/imageProcessing/createProcessorBridge';
import type { Operations } from '../../../../src/services/device/imageProcessing/protocol';
import { createAssemblyOperations } from '../../../../src/services/device/imageProcessing/webView/createAssemblyOperations';
import type { FileLocation } from '../../../../src/services/fileStorage';
import { StorageFullError } from '../../../../src/services/storageFullError';
import { createInMemoryFileStorage } from '../../../support/inMemoryFileStorage';

const DESTINATION: FileLocation = { directory: 'temporary', fileName: 'Homework.pdf' };
const PAGE_WIDTHS = [300, 200];
/** Two such pages need more than one chunk. */
const PAGE_CONTENT = randomBytes(1_700_000);

async function buildPrintedPdf(pageWidth: number) {
  const document = await PDFDocument.create();
  const { context } = document;
  document
    .addPage([pageWidth, 400])
    .node.addContentStream(context.register(context.stream(Uint8Array.from(PAGE_CONTENT))));
  document.addPage([10, 10]);
  return document.save();
}

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify({ value })).value;
}

/** Joins two PDFs with the WebView's own operations, which restart before call `restartCallNumber`. */
async function prepareJoin(restartCallNumber?: number) {
  const fileStorage = createInMemoryFileStorage();
  for (const pageWidth of PAGE_WIDTHS) {
    fileStorage.files.set(`file:///cache/Print/${pageWidth}.pdf`, await buildPrintedPdf(pageWidth));
  }
  let operations = createAssemblyOperations() as Operations;
  let callCount = 0;
  const bridge: Pick<ProcessorBridge, 'callOperation'> = {
    async callOperation(operation, input) {
      if (++callCount === restartCallNumber) {
        operations = createAssemblyOperations() as Operations;
      }
      return copyAsJson(await operations[operation](copyAsJson(input)));
    },
  };
  const joinFirstPages = createPageJoiner(bridge, fileStorage);
  return {
    fileStorage,
    joinPages: () => joinFirstPages([...fileStorage.files.keys()], 'Homework', DESTINATION),
  };
}

test('writes the first page of each PDF, whole and in order', async () => {
  const { fileStorage, joinPages } = await prepareJoin();

  await joinPages();

  const bytes = await fileStorage.readBytes(fileStorage.getFileUri(DESTINATION));
  expect((await PDFDocument.load(bytes)).getPages().map((page) => page.getWidth())).toEqual(PAGE_WIDTHS);
  expect(Buffer.from(bytes).lastIndexOf(PAGE_CONTENT)).toBeGreaterThan(PAGE_CONTENT.length);
  expect(await fileStorage.listFileNames('temporary')).toEqual(['Homework.pdf']);
});

test.each([
  ['pages', 3],
  ['chunks', 5],
])('rejects and leaves no file when the WebView restarts between %s', async (_description, callNumber) => {
  const { fileStorage, joinPages } = await prepareJoin(callNumber);

  await expect(joinPages()).rejects.toThrow('startAssembly has not been called');
  expect(await fileStorage.listFileNames('temporary')).toEqual([]);
});

test('rejects with StorageFullError on a full disk', async () => {
  const { fileStorage, joinPages } = await prepareJoin();
  fileStorage.setFault('full');

  await expect(joinPages()).rejects.toThrow(StorageFullError);
});
