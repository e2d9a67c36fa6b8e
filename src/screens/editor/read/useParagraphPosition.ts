import { useStore } from 'zustand';

import { getParagraphs, type Paragraph } from '../../../domain/recognition/paragraphs';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { useStores } from '../../../hooks/useDependencies';

interface ParagraphPosition {
  paragraphs: Paragraph[];
  /** The paragraph that is playing or played last; the first one before anything has played. */
  currentIndex: number;
}

export function useParagraphPosition(): ParagraphPosition {
  const { speechStore } = useStores();
  const paragraphs = useCurrentContent(({ textBlocks }) => getParagraphs(textBlocks));
  const paragraphId = useStore(speechStore, ({ selection }) => selection?.paragraphId);
  return {
    paragraphs,
    currentIndex: Math.max(
      0,
      paragraphs.findIndex(({ id }) => id === paragraphId),
    ),
  };
}
