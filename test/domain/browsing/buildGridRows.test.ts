import { buildGridRows } from '../../../src/domain/browsing/buildGridRows';
import { buildLibraryItem } from '../../support/buildLibraryItem';

const SATURDAY = new Date('2027-01-09T00:00').getTime();

function buildTwoColumnRows(localTimes: string[]) {
  const items = localTimes.map((localTime) => buildLibraryItem({ updatedAt: new Date(localTime).getTime() }));
  return buildGridRows(items, 2, SATURDAY).map((row) => [row.heading, row.items.length]);
}

test('wraps one day into rows under a single heading', () => {
  expect(buildTwoColumnRows(['2027-01-09T12:00', '2027-01-09T09:00', '2027-01-09T00:00'])).toEqual([
    ['Today', 2],
    [undefined, 1],
  ]);
});

test('starts a section for each day of the last week', () => {
  expect(buildTwoColumnRows(['2027-01-09T00:00', '2027-01-08T23:59', '2027-01-03T08:00'])).toEqual([
    ['Today', 1],
    ['Yesterday', 1],
    ['Sunday', 1],
  ]);
});

test('groups earlier days by month', () => {
  expect(buildTwoColumnRows(['2027-01-02T08:00', '2027-01-01T08:00', '2026-12-31T08:00'])).toEqual([
    ['January 2027', 2],
    ['December 2026', 1],
  ]);
});

test('keeps the Today section after an item dated in the future', () => {
  expect(buildTwoColumnRows(['2027-01-20T08:00', '2027-01-09T08:00'])).toEqual([
    ['20 Jan', 1],
    ['Today', 1],
  ]);
});
