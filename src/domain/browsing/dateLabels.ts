import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** A weekday's name is unambiguous for this many days, today included. */
const RECENT_DAY_COUNT = 7;

/** Indexed by the number of days before today. */
const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = { 0: 'Today', 1: 'Yesterday' };

export function isRecentDay(timestamp: number, today: number): boolean {
  const dayCount = differenceInCalendarDays(today, timestamp);
  return dayCount >= 0 && dayCount < RECENT_DAY_COUNT;
}

function getRelativeDayName(timestamp: number, today: number): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(today, timestamp)];
}

/** Returns "Today", "Yesterday", "Monday", "3 Jan" or "3 Jan 2025". */
export function formatDay(timestamp: number, today: number): string {
  if (isRecentDay(timestamp, today)) {
    return getRelativeDayName(timestamp, today) ?? format(timestamp, 'EEEE');
  }
  return format(timestamp, isSameYear(timestamp, today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns, for example, "Updated today" or "Updated Monday". */
export function formatLastUpdate(timestamp: number, today: number): string {
  return `Updated ${getRelativeDayName(timestamp, today)?.toLowerCase() ?? formatDay(timestamp, today)}`;
}

/** Returns what the section heading omits: the time under a day, and the date under a month. */
export function formatCardDate(timestamp: number, today: number): string {
  return format(timestamp, isRecentDay(timestamp, today) ? 'H:mm' : 'd MMM');
}
