import { useEffect, useState } from 'react';

import type { WorksheetContent } from '../domain/content/types';
import type { Worksheet } from '../domain/library/types';
import { useStores } from './useDependencies';

/** A card that a fast scroll recycles within this time never reads its content. */
const READ_DELAY_MS = 60;

/**
 * Returns a snapshot of the content, read again whenever the `worksheet` record changes.
 * Returns null while the content loads and when it cannot be read.
 */
export function useWorksheetContent(worksheet: Worksheet): WorksheetContent | null {
  const { contentStore } = useStores();
  const [snapshot, setSnapshot] = useState(() => ({
    worksheetId: worksheet.id,
    content: contentStore.getState().openContents[worksheet.id] ?? null,
  }));

  useEffect(() => {
    let isCancelled = false;
    const timer = setTimeout(async () => {
      // The Editor reports unreadable content; a thumbnail shows the page without annotations.
      const content = await contentStore
        .getState()
        .readContent(worksheet.id)
        .catch(() => null);
      if (!isCancelled) {
        setSnapshot({ worksheetId: worksheet.id, content });
      }
    }, READ_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [contentStore, worksheet]);

  return snapshot.worksheetId === worksheet.id ? snapshot.content : null;
}
