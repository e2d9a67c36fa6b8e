/** Returns the element that `fraction` of `values` lie below, or NaN when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(values.length * fraction)] ?? NaN;
}
