import { useRef } from 'react';

import type { Stroke } from '../../../domain/content/types';
import type { ImageSegment } from '../../../domain/drawing/strokeGeometry';
import {
  buildStrokeIndex,
  findErasedStrokes,
  removeFromIndex,
  type StrokeIndex,
} from '../../../domain/drawing/strokeIndex';
import { useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';

interface EraserGesture {
  coalescingKey: string;
  initialStrokes: Stroke[];
  strokeIndex: StrokeIndex;
}

interface Eraser {
  /** Starts an undo step. */
  startErasing: () => void;
  eraseSegment: (segment: ImageSegment) => void;
  finishErasing: () => void;
  /** Restores the strokes that were erased since `startErasing`. */
  cancelErasing: () => void;
}

/** Removes the strokes within `radius` image pixels of the eraser's path from the current page. */
export function useEraser(radius: number): Eraser {
  const { contentStore, editorStore } = useStores();
  const { idGenerator } = useServices();
  const worksheetId = useCurrentWorksheet().id;
  const gestureRef = useRef<EraserGesture | null>(null);

  function startErasing(): void {
    const initialStrokes = contentStore.getState().openContents[worksheetId]?.strokes ?? [];
    gestureRef.current = {
      coalescingKey: idGenerator.generateId(),
      initialStrokes,
      strokeIndex: buildStrokeIndex(initialStrokes),
    };
  }

  function eraseSegment(segment: ImageSegment): void {
    if (!gestureRef.current) {
      return;
    }
    const { strokeIndex, coalescingKey } = gestureRef.current;
    const erasedStrokes = findErasedStrokes(strokeIndex, segment, radius);
    if (erasedStrokes.length === 0) {
      return;
    }
    removeFromIndex(strokeIndex, erasedStrokes);
    editorStore.getState().applyEdit((content) => {
      const strokes = content.strokes.filter((stroke) => !erasedStrokes.includes(stroke));
      return { ...content, strokes };
    }, coalescingKey);
  }

  function finishErasing(): void {
    gestureRef.current = null;
  }

  function cancelErasing(): void {
    if (gestureRef.current) {
      const { initialStrokes, coalescingKey } = gestureRef.current;
      editorStore
        .getState()
        .applyEdit(
          (content) =>
            content.strokes === initialStrokes ? content : { ...content, strokes: initialStrokes },
          coalescingKey,
        );
    }
    finishErasing();
  }

  return { startErasing, eraseSegment, finishErasing, cancelErasing };
}
