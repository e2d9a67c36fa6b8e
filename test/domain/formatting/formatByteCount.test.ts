import { formatByteCount } from '../../../src/domain/formatting/formatByteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [3_440_000, '3.4 MB'],
  [120_400_000, '120 MB'],
  [999_900_000, '1 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
