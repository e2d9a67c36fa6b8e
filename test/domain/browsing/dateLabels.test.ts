import { formatCardDate, formatLastUpdate } from '../../../src/domain/browsing/dateLabels';

const SATURDAY = new Date('2027-01-09T00:00').getTime();

test.each([
  ['2027-01-09T10:42', 'Updated today'],
  ['2027-01-08T23:59', 'Updated yesterday'],
  ['2027-01-04T08:00', 'Updated Monday'],
  ['2027-01-02T08:00', 'Updated 2 Jan'],
  ['2026-12-24T08:00', 'Updated 24 Dec 2026'],
])('describes an update at %s as "%s"', (localTime, expectedLabel) => {
  expect(formatLastUpdate(new Date(localTime).getTime(), SATURDAY)).toBe(expectedLabel);
});

test.each([
  ['2027-01-08T09:05', '9:05'],
  ['2026-12-24T09:05', '24 Dec'],
])('dates a card updated at %s as "%s"', (localTime, expectedLabel) => {
  expect(formatCardDate(new Date(localTime).getTime(), SATURDAY)).toBe(expectedLabel);
});
