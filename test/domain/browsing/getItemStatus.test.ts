import { getItemStatus } from '../../../src/domain/browsing/getItemStatus';
import { buildLibraryItem } from '../../support/buildLibraryItem';

const COMPLETE_PAGE = { answerProgress: { answeredCount: 3, totalCount: 3 } };

test('adds up the answers of all pages', () => {
  const item = buildLibraryItem(COMPLETE_PAGE, { answerProgress: { answeredCount: 2, totalCount: 5 } });

  expect(getItemStatus(item)?.label).toBe('5 of 8');
});

test('is complete when the remaining pages have no answer field', () => {
  expect(getItemStatus(buildLibraryItem(COMPLETE_PAGE, { ocrStatus: 'empty' }))?.label).toBe('Done');
});

test('is null when no page has an answer field', () => {
  expect(getItemStatus(buildLibraryItem({ answerProgress: { answeredCount: 0, totalCount: 0 } }))).toBeNull();
});

test.each([
  ['pending', 'recognizing'],
  ['running', 'recognizing'],
  ['failed', 'recognitionFailed'],
] as const)(
  'reports a page with ocrStatus %s before the progress of the others',
  (ocrStatus, expectedKind) => {
    expect(getItemStatus(buildLibraryItem(COMPLETE_PAGE, { ocrStatus }))?.kind).toBe(expectedKind);
  },
);

test('reports one unreadable page among readable ones', () => {
  expect(getItemStatus(buildLibraryItem(COMPLETE_PAGE, { isUnreadable: true }))?.label).toBe('Page error');
});
