/** A handout of up to this many pages is imported whole; a longer file is usually a booklet. */
const MAX_WHOLE_IMPORT_PAGE_COUNT = 4;

export function needsPageSelection(pageCount: number): boolean {
  return pageCount > MAX_WHOLE_IMPORT_PAGE_COUNT;
}

export function listPageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}

/** Returns the selection in page order. */
export function togglePageNumber(selectedPageNumbers: number[], pageNumber: number): number[] {
  return selectedPageNumbers.includes(pageNumber)
    ? selectedPageNumbers.filter((selectedNumber) => selectedNumber !== pageNumber)
    : [...selectedPageNumbers, pageNumber].sort((first, second) => first - second);
}
