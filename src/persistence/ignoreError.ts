/** The rejection handler of a step whose failure loses nothing, such as cleanup that a launch repeats. */
export function ignoreError(): undefined {
  return undefined;
}
