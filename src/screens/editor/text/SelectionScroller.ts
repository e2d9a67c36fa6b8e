import { useEffect } from 'react';

import { getCaretRect } from '../../../domain/text/getCaretRect';
import { useViewport } from '../viewport/viewportContext';
import { useTextEditing } from './useTextEditing';
import { useTypingZoom } from './useTypingZoom';

/** About two printed lines. */
const QUESTION_HEIGHT_POINTS = 32;

/** About four printed words. */
const QUESTION_WIDTH_POINTS = 130;

/**
 * Keeps the selected field, the question before it and the caret clear of the keyboard and the bars.
 * It is a component so that following the caret renders nothing else.
 */
export function SelectionScroller(): null {
  const { page, revealRect } = useViewport();
  const { textBox, group, caretRange, isTyping } = useTextEditing((state) => state);
  // A box that a drag selected is not revealed, because the page would move under the finger.
  const revealedGroup = isTyping || !textBox ? group : null;

  useTypingZoom();

  useEffect(() => {
    if (revealedGroup) {
      const { x, y, w, h } = revealedGroup;
      const questionHeight = QUESTION_HEIGHT_POINTS * page.pixelsPerPoint;
      const questionWidth = QUESTION_WIDTH_POINTS * page.pixelsPerPoint;
      revealRect({ x, y, w, h });
      revealRect({ x: x - questionWidth, y: y - questionHeight, w: questionWidth, h: questionHeight });
      // Showing the question must not push the end of a wide field out of view.
      revealRect({ x, y, w, h: 0 });
    }
  }, [revealedGroup, page, revealRect]);

  // The last rectangle revealed wins when they do not all fit.
  useEffect(() => {
    if (isTyping && textBox) {
      revealRect(getCaretRect(textBox, caretRange?.end ?? textBox.text.length, page.pixelsPerPoint));
    }
  }, [isTyping, textBox, caretRange, page, revealRect]);

  return null;
}
