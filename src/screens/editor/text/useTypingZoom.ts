import { useEffect, useEffectEvent, useRef } from 'react';

import { getTypingZoom } from '../../../domain/text/getTypingZoom';
import { getFittedZoom } from '../../../domain/viewport/viewportLimits';
import { REVEAL_PADDING } from '../../../domain/viewport/viewportNavigation';
import { useViewport } from '../viewport/viewportContext';
import { useTextEditing } from './useTextEditing';

/**
 * Zooms in when typing starts in text that is too small to read. It zooms back out when no box is selected,
 * which also shows every choice of a checkbox question.
 */
export function useTypingZoom(): void {
  const { page, layout, settledTransform, setZoom } = useViewport();
  const typedBox = useTextEditing((state) => (state.isTyping ? state.textBox : null));
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const fittedZoom = getFittedZoom(layout);
  // Relative to `fittedZoom`, which a rotation changes. It is null while the text is not magnified.
  const previousZoomFactorRef = useRef<number | null>(null);

  function getLegibleZoom(zoom: number): number {
    if (!typedBox) {
      return zoom;
    }
    const wholeLineZoom = (layout.size.width - 2 * REVEAL_PADDING) / typedBox.width;
    return getTypingZoom(typedBox.fontSize * page.pixelsPerPoint, zoom, wholeLineZoom);
  }

  const magnifyText = useEffectEvent(() => {
    const legibleZoom = getLegibleZoom(settledTransform.zoom);
    if (legibleZoom !== settledTransform.zoom) {
      previousZoomFactorRef.current ??= settledTransform.zoom / fittedZoom;
      setZoom(legibleZoom);
    }
  });

  const adaptMagnification = useEffectEvent(() => {
    if (previousZoomFactorRef.current !== null) {
      setZoom(getLegibleZoom(previousZoomFactorRef.current * fittedZoom));
    }
  });

  const restoreZoom = useEffectEvent(() => {
    if (previousZoomFactorRef.current !== null) {
      setZoom(previousZoomFactorRef.current * fittedZoom);
      previousZoomFactorRef.current = null;
    }
  });

  // Once for each box and window width, so that a pinch during typing keeps its zoom.
  useEffect(() => magnifyText(), [typedBox?.id, layout.size.width]);
  useEffect(() => adaptMagnification(), [layout.size.width]);
  useEffect(() => (hasTextBox ? () => restoreZoom() : undefined), [hasTextBox]);
}
