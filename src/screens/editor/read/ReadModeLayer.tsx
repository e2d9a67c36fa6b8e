import { type ReactElement, useMemo } from 'react';

import type { ImagePoint } from '../../../domain/geometry/types';
import { buildReadTargets, findParagraphAt, findWordAt } from '../../../domain/speech/readTargets';
import type { SpeechSelection } from '../../../domain/speech/types';
import { useStores } from '../../../hooks/useDependencies';
import { MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { PageLayer } from '../viewport/PageLayer';
import { PageSurface } from '../viewport/PageSurface';
import { PageSvg } from '../viewport/PageSvg';
import { useViewport } from '../viewport/viewportContext';
import { AccessibleColumns } from './AccessibleColumns';
import { ParagraphHighlight } from './ParagraphHighlight';
import { ParagraphOutline } from './ParagraphOutline';
import { useRecognizedContent } from './useRecognizedContent';
import { WordHighlight } from './WordHighlight';

/** Outlines the recognised paragraphs, and speaks the word or paragraph that the user touches. */
export function ReadModeLayer(): ReactElement {
  const { speechStore } = useStores();
  const { page, settledTransform } = useViewport();
  const content = useRecognizedContent();
  const targets = useMemo(
    () => buildReadTargets(content, page.pixelsPerPoint),
    [content, page.pixelsPerPoint],
  );
  const touchRadius = MIN_TOUCH_TARGET / 2 / settledTransform.zoom;

  function speakSelection(selection: SpeechSelection | null): void {
    if (selection) {
      speechStore.getState().speakSelection(selection);
    }
  }

  function handleTap(point: ImagePoint): void {
    speakSelection(findWordAt(targets, point) ?? findParagraphAt(targets, point, touchRadius));
  }

  function handleLongPress(point: ImagePoint): void {
    speakSelection(findParagraphAt(targets, point, touchRadius));
  }

  return (
    <PageSurface onTap={handleTap} onLongPress={handleLongPress}>
      <PageSvg>
        {targets.map((target) => (
          <ParagraphOutline key={target.paragraph.id} target={target} zoom={settledTransform.zoom} />
        ))}
      </PageSvg>
      <ParagraphHighlight targets={targets} />
      <PageLayer>
        <WordHighlight />
        <AccessibleColumns targets={targets} />
      </PageLayer>
    </PageSurface>
  );
}
