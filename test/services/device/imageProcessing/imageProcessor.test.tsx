import { act, render, screen } from '@testing-library/react-native';
import { randomBytes, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { FULL_FRAME_CORNERS } from '../../../../src/domain/capture/cropCorners';
import { createImageProcessorHost } from '../../../../src/services/device/imageProcessing/createImageProcessorHost';
import {
  createProcessorBridge,
  PROCESSOR_TIMEOUT_MS,
} from '../../../../src/services/device/imageProcessing/createProcessorBridge';
import type { OperationInput, OperationName } from '../../../../src/services/device/imageProcessing/protocol';
import {
  createDeviceImageProcessor,
  PDF_CHUNK_BYTE_COUNT,
} from '../../../../src/services/device/imageProcessor';
import { createInMemoryFileStorage } from '../../../support/inMemoryFileStorage';
import { FakeNativeWebView, webViewPage } from './fakeNativeWebView';

jest.mock('@expo/dom-webview', () => ({
  WebView: jest.requireActual('./fakeNativeWebView').FakeNativeWebView,
}));

// Expo builds the page's address from that of Metro, which Jest does not have.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

const FILE_URI = 'file:///cache/file';
const ENCODED_IMAGE = { jpegBase64: 'BAUG', width: 30, height: 40 };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function renderProcessor(
  buildResponse: typeof webViewPage.buildResponse,
  fileBytes: Uint8Array = Uint8Array.of(1, 2, 3),
) {
  Object.assign(webViewPage, { loadCount: 0, requests: [], buildResponse });
  const fileStorage = createInMemoryFileStorage();
  fileStorage.files.set(FILE_URI, fileBytes);
  const bridge = createProcessorBridge();
  const ImageProcessorHost = createImageProcessorHost(bridge);
  render(<ImageProcessorHost />);
  return {
    fileStorage,
    processor: createDeviceImageProcessor({ bridge, fileStorage, idGenerator: { generateId: randomUUID } }),
  };
}

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets React mount the WebView that `call` waits for. */
async function completeCall<Result>(call: Promise<Result>) {
  await Promise.allSettled([call, advanceTime()]);
  return call;
}

function terminateWebView() {
  const { props } = screen.UNSAFE_getByType(FakeNativeWebView);
  return act(async () =>
    Platform.OS === 'ios' ? props.onContentProcessDidTerminate() : props.onRenderProcessGone(),
  );
}

function listInputs<Name extends OperationName>(operation: Name) {
  return webViewPage.requests
    .filter((request) => request.operation === operation)
    .map((request) => request.input as OperationInput<Name>);
}

test('starts no WebView until the processor is needed', () => {
  renderProcessor(() => ({}));

  expect(webViewPage.loadCount).toBe(0);
});

test('sends a file as base64 and returns the output', async () => {
  const { processor } = renderProcessor(() => ({ output: FULL_FRAME_CORNERS }));

  expect(await completeCall(processor.detectPageCorners(FILE_URI))).toEqual(FULL_FRAME_CORNERS);
  expect(listInputs('detectPageCorners')).toEqual([{ imageBase64: 'AQID' }]);
});

test('sends quotes, backslashes and line separators in words unchanged', async () => {
  const { processor } = renderProcessor(() => ({ output: [] }));
  const words = [{ text: '"it\'s" \\ \u2028 ½', x: 1, y: 2, w: 3, h: 4 }];

  await completeCall(processor.detectAnswerFields(FILE_URI, words));

  expect(listInputs('detectAnswerFields')).toMatchObject([{ words }]);
});

test('writes a rendered photo to a file', async () => {
  const { fileStorage, processor } = renderProcessor(() => ({ output: ENCODED_IMAGE }));
  const adjustments = { quarterTurnCount: 0, corners: FULL_FRAME_CORNERS, isIlluminationNormalized: true };

  const image = await completeCall(processor.renderPhoto(FILE_URI, adjustments));

  expect(image).toMatchObject({ width: 30, height: 40 });
  expect(await fileStorage.readBytes(image.uri)).toEqual(Uint8Array.of(4, 5, 6));
});

test('rejects with the cause that the WebView names', async () => {
  const error = { code: 'passwordProtectedPdf', message: 'No password given' } as const;
  const { processor } = renderProcessor(({ operation }) => (operation === 'loadPdf' ? { error } : {}));

  await expect(completeCall(processor.openPdf(FILE_URI))).rejects.toMatchObject(error);
});

describe('when the first WebView does not respond', () => {
  async function startTwoCalls() {
    const { processor } = renderProcessor(() => (webViewPage.loadCount === 1 ? undefined : { output: null }));
    const results = Promise.allSettled([
      processor.detectPageCorners(FILE_URI),
      processor.detectPageCorners(FILE_URI),
    ]);
    await advanceTime();
    return { results };
  }

  test('holds the second call in the queue', async () => {
    await startTwoCalls();

    expect(webViewPage.requests).toHaveLength(1);
  });

  test.each([
    ['the timeout', () => advanceTime(PROCESSOR_TIMEOUT_MS)],
    ['its process ends', terminateWebView],
  ])(
    'fails the first call and runs the second in a new WebView after %s',
    async (_description, endWebView) => {
      const { results } = await startTwoCalls();

      await endWebView();

      expect(await completeCall(results)).toMatchObject([
        { reason: { code: 'processorFailed' } },
        { value: null },
      ]);
    },
  );
});

describe('a PDF', () => {
  function renderPdfProcessor(pdfBytes?: Uint8Array) {
    let pdfLoadCount = 0;
    return renderProcessor(({ operation }) => {
      if (operation === 'loadPdf') {
        pdfLoadCount = webViewPage.loadCount;
      }
      const outputs: Partial<Record<OperationName, unknown>> = {
        loadPdf: 2,
        isPdfLoaded: pdfLoadCount === webViewPage.loadCount,
        renderPdfPage: { image: ENCODED_IMAGE },
      };
      return { output: outputs[operation] };
    }, pdfBytes).processor;
  }

  test('crosses once, in chunks', async () => {
    const pdfBytes = randomBytes(2 * PDF_CHUNK_BYTE_COUNT + 5);
    const document = await completeCall(renderPdfProcessor(pdfBytes).openPdf(FILE_URI));

    await completeCall(document.renderPage(1));
    await completeCall(document.renderPage(2));

    const chunks = listInputs('writePdfChunk').map(({ base64 }) => Buffer.from(base64, 'base64'));
    expect(chunks).toHaveLength(3);
    expect(Buffer.concat(chunks).equals(pdfBytes)).toBe(true);
  });

  test('crosses again after the WebView has been restarted', async () => {
    const document = await completeCall(renderPdfProcessor().openPdf(FILE_URI));
    await terminateWebView();

    await completeCall(document.renderPage(1));

    expect(listInputs('loadPdf')).toHaveLength(2);
  });
});
