import { useShallow } from 'zustand/react/shallow';

import type { RecognizedContent } from '../../../domain/speech/buildParagraphTokens';
import { useCurrentContent } from '../../../hooks/useCurrentPage';

/** Returns the current page's text and fields. The result keeps its identity until one of them changes. */
export function useRecognizedContent(): RecognizedContent {
  return useCurrentContent(useShallow(({ textBlocks, answerFields }) => ({ textBlocks, answerFields })));
}
