import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import type { RecognizedBlock, RecognizedWord } from '../../src/domain/recognition/types';
import type { TextRecognizer } from '../../src/services/textRecognizer';
import { SAMPLE_WORKSHEETS, type SampleName, type SampleWorksheet } from '../samples/sampleWorksheets';
import { convertTesseractBlocks } from './convertTesseractBlocks';
import { SUPPORT_SERVER_ORIGIN } from './supportServerOrigin';

const TESSERACT_URL = `${SUPPORT_SERVER_ORIGIN}/tesseract`;

async function startTesseractWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${TESSERACT_URL}/worker.min.js`,
    corePath: TESSERACT_URL,
    langPath: TESSERACT_URL,
    cacheMethod: 'none',
  });
  // The default mode reports the whole page as one paragraph, and progress notes go to console.error.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return worker;
}

function createTesseractRecognizer(): TextRecognizer {
  let worker: Worker | undefined;
  return {
    async recognizeText(imageUri) {
      worker ??= await startTesseractWorker();
      const { data } = await worker.recognize(imageUri, {}, { text: false, blocks: true });
      return convertTesseractBlocks(data.blocks);
    },
  };
}

async function scaleSampleBlocks(sample: SampleWorksheet, imageUri: string): Promise<RecognizedBlock[]> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const scaleX = image.naturalWidth / sample.imageWidth;
  const scaleY = image.naturalHeight / sample.imageHeight;

  function scaleWord({ text, x, y, w, h }: RecognizedWord): RecognizedWord {
    return { text, x: x * scaleX, y: y * scaleY, w: w * scaleX, h: h * scaleY };
  }

  return sample.blocks.map((block) => ({
    ...scaleWord(block),
    lines: block.lines.map((line) => ({ ...scaleWord(line), words: line.words.map(scaleWord) })),
  }));
}

/** `recognizer=fixed|empty|error|pending` replaces tesseract.js; `sample=<name>` selects the fixed blocks. */
export function createPreviewTextRecognizer(parameters: URLSearchParams): TextRecognizer {
  const sample = SAMPLE_WORKSHEETS[(parameters.get('sample') ?? 'water-cycle') as SampleName];
  switch (parameters.get('recognizer')) {
    case 'fixed':
      return { recognizeText: (imageUri) => scaleSampleBlocks(sample, imageUri) };
    case 'empty':
      return { recognizeText: () => Promise.resolve([]) };
    case 'error':
      return { recognizeText: () => Promise.reject(new Error('Text recognition failed')) };
    case 'pending':
      return { recognizeText: () => new Promise(() => {}) };
    default:
      return createTesseractRecognizer();
  }
}
