import { useEffect, useState } from 'react';

import type { WorksheetContent } from '../domain/content/types';
import type { Worksheet } from '../domain/library/types';
import { useStores } from './useDependencies';

/** A recycled card waits this long, so that a fast scroll does not read the content of every card it passes. */
const RECYCLED_READ_DELAY_MS = 120;

/**
 * Returns a snapshot of the content, read again whenever the `worksheet` record changes.
 * Returns null while the content loads and when it cannot be read.
 */
export function useWorksheetContent(worksheet: Worksheet): WorksheetContent | null {
  const { contentStore } = useStores();
  const [initialWorksheetId] = useState(worksheet.id);
  const [snapshot, setSnapshot] = useState(() => ({
    worksheetId: worksheet.id,
    content: contentStore.getState().openContents[worksheet.id] ?? null,
  }));

  useEffect(() => {
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function readSnapshot(): Promise<void> {
      // The Editor reports unreadable content; a thumbnail shows the page without annotations.
      const content = await contentStore
        .getState()
        .readContent(worksheet.id)
        .catch(() => null);
      if (!isCancelled) {
        setSnapshot({ worksheetId: worksheet.id, content });
      }
    }

    if (worksheet.id === initialWorksheetId) {
      void readSnapshot();
    } else {
      timer = setTimeout(readSnapshot, RECYCLED_READ_DELAY_MS);
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [contentStore, initialWorksheetId, worksheet]);

  return snapshot.worksheetId === worksheet.id ? snapshot.content : null;
}
