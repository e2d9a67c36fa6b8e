/** Limits `value` to the range. When `minimum` exceeds `maximum`, `minimum` is returned. */
export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}
