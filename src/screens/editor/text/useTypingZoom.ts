import { useEffect, useEffectEvent, useRef } from 'react';

import { getTypingZoom } from '../../../domain/text/getTypingZoom';
import { getFittedZoom } from '../../../domain/viewport/viewportLimits';
import { useViewport } from '../viewport/viewportContext';
import { useTextEditing } from './useTextEditing';

/** Zooms in when typing starts in text that is too small to read, and back out when the selection ends. */
export function useTypingZoom(): void {
  const { page, layout, settledTransform, setZoom } = useViewport();
  const typedBox = useTextEditing((state) => (state.isTyping ? state.textBox : null));
  const hasSelection = useTextEditing((state) => state.position !== null);
  // Relative to the fitted zoom, which a rotation changes.
  const previousZoomFactorRef = useRef<number | null>(null);

  const magnifyText = useEffectEvent(() => {
    const { zoom } = settledTransform;
    const typingZoom = typedBox ? getTypingZoom(typedBox.fontSize * page.pixelsPerPoint, zoom) : zoom;
    if (typingZoom !== zoom) {
      previousZoomFactorRef.current ??= zoom / getFittedZoom(layout);
      setZoom(typingZoom);
    }
  });

  const restoreZoom = useEffectEvent(() => {
    if (previousZoomFactorRef.current !== null) {
      setZoom(previousZoomFactorRef.current * getFittedZoom(layout));
      previousZoomFactorRef.current = null;
    }
  });

  // Once for each box, so that a pinch during typing keeps its zoom.
  useEffect(() => magnifyText(), [typedBox?.id]);

  useEffect(() => (hasSelection ? () => restoreZoom() : undefined), [hasSelection]);
}
