import { format } from 'date-fns/format';

import type { LibraryItem } from './types';

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;

// A pattern instead of a comparison with `createdAt`, whose date depends on the time zone.
const DEFAULT_TITLE_PATTERN = /^Worksheet \d{1,2} [A-Z][a-z]{2} \d{4}( \(\d+\))?$/;

/** Trims `text` and collapses each run of white space, including pasted line breaks, to one space. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

export function truncateName(name: string, maxLength: number): string {
  // Slicing can split a surrogate pair.
  return name
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns `text` normalised and truncated to `maxLength`. Throws when it is blank. */
export function parseName(text: string, maxLength: number): string {
  const name = truncateName(normalizeName(text), maxLength);
  if (name === '') {
    throw new RangeError('name must not be blank');
  }
  return name;
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns `name`, or `name` with the first " (n)" suffix that makes it differ from `existingNames`. */
export function buildUniqueName(name: string, existingNames: string[], maxLength: number): string {
  const lowerCaseNames = new Set(existingNames.map((existingName) => existingName.toLowerCase()));
  let uniqueName = name;
  for (let copyNumber = 2; lowerCaseNames.has(uniqueName.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    uniqueName = truncateName(name, maxLength - suffix.length) + suffix;
  }
  return uniqueName;
}

export function buildDefaultTitle(timestamp: number): string {
  return `Worksheet ${format(timestamp, 'd MMM yyyy')}`;
}

export function hasDefaultTitle(item: Pick<LibraryItem, 'title'>): boolean {
  return DEFAULT_TITLE_PATTERN.test(item.title);
}
