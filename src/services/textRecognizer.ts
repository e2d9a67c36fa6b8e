import type { RecognizedBlock } from '../domain/recognition/types';

export interface TextRecognizer {
  /** `imageUri` must name an existing, upright JPEG. A call has no timeout and cannot be cancelled. */
  recognizeText(imageUri: string): Promise<RecognizedBlock[]>;
}
