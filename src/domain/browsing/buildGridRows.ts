import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { LibraryItem } from '../library/types';
import { formatDay, isRecentDay } from './dateLabels';

export interface GridRow {
  /** Set on the first row of a section. */
  heading?: string;
  items: LibraryItem[];
}

/** Days before the last week are grouped by month, because a section per day would leave most rows part empty. */
function getSection(timestamp: number, today: number): { heading: string; startTime: number } {
  if (timestamp >= today || isRecentDay(timestamp, today)) {
    return { heading: formatDay(timestamp, today), startTime: startOfDay(timestamp).getTime() };
  }
  return { heading: format(timestamp, 'MMMM yyyy'), startTime: startOfMonth(timestamp).getTime() };
}

/** Splits `items`, sorted newest first, into dated sections of rows with at most `columnCount` items. */
export function buildGridRows(items: LibraryItem[], columnCount: number, today: number): GridRow[] {
  const rows: GridRow[] = [];
  let sectionStartTime = Infinity;
  for (const item of items) {
    const lastRow = rows[rows.length - 1];
    if (item.updatedAt < sectionStartTime) {
      const { heading, startTime } = getSection(item.updatedAt, today);
      sectionStartTime = startTime;
      rows.push({ heading, items: [item] });
    } else if (lastRow.items.length < columnCount) {
      lastRow.items.push(item);
    } else {
      rows.push({ items: [item] });
    }
  }
  return rows;
}
