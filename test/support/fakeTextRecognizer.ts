import type { RecognizedBlock } from '../../src/domain/recognition/types';
import type { TextRecognizer } from '../../src/services/textRecognizer';

/** With "pending", a job stays open until `finishJob` is called. */
type RecognitionResult = RecognizedBlock[] | Error | 'pending';

export interface FakeTextRecognizer extends TextRecognizer {
  /** The result of the next job. */
  result: RecognitionResult;
  /** The argument of every `recognizeText` call. */
  imageUris: string[];
  /** Resolves the oldest pending job. */
  finishJob(blocks: RecognizedBlock[]): void;
}

export function createFakeTextRecognizer(result: RecognitionResult = []): FakeTextRecognizer {
  const pendingJobs: ((blocks: RecognizedBlock[]) => void)[] = [];
  const recognizer: FakeTextRecognizer = {
    result,
    imageUris: [],
    async recognizeText(imageUri) {
      recognizer.imageUris.push(imageUri);
      if (recognizer.result === 'pending') {
        return new Promise((resolve) => pendingJobs.push(resolve));
      }
      if (recognizer.result instanceof Error) {
        throw recognizer.result;
      }
      return recognizer.result;
    },
    finishJob(blocks) {
      const resolveJob = pendingJobs.shift();
      if (!resolveJob) {
        throw new Error('finishJob requires a pending recognizeText call');
      }
      resolveJob(blocks);
    },
  };
  return recognizer;
}
