import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { expandRect, getBoundingRect } from '../../../domain/geometry/rects';
import type { ReadTarget } from '../../../domain/speech/readTargets';
import { useStores } from '../../../hooks/useDependencies';
import { getPlayingParagraphId } from '../../../stores/speechStore';
import { PageSvg } from '../viewport/PageSvg';
import { useViewport } from '../viewport/viewportContext';
import { ParagraphOutline, PLAYING_STROKE_WIDTH } from './ParagraphOutline';

/** Highlights the paragraph that is playing and brings it into view. */
export function ParagraphHighlight({ targets }: { targets: ReadTarget[] }): ReactElement | null {
  const { speechStore } = useStores();
  const {
    settledTransform: { zoom },
    revealRect,
  } = useViewport();
  const paragraphId = useStore(speechStore, getPlayingParagraphId);
  const target = targets.find(({ paragraph }) => paragraph.id === paragraphId);

  useEffect(() => {
    if (target) {
      revealRect(target.outline);
    }
  }, [revealRect, target]);

  if (!target) {
    return null;
  }
  const bounds = getBoundingRect([target.outline, target.button ?? target.outline]);
  return (
    <PageSvg bounds={expandRect(bounds, (2 * PLAYING_STROKE_WIDTH) / zoom)}>
      <ParagraphOutline target={target} zoom={zoom} isPlaying />
    </PageSvg>
  );
}
