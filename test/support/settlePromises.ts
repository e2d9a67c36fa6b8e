/** Runs every pending promise callback. Requires fake timers. */
export function settlePromises() {
  return jest.advanceTimersByTimeAsync(0);
}
