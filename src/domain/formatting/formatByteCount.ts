const UNITS = ['KB', 'MB', 'GB'];

/** Returns "12 KB", "3.4 MB" or "120 MB", in the decimal units that iOS and Android show. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
