/** Caches the result for each input object, for as long as that object is in use. Inputs must be immutable. */
export function memoizeByIdentity<Input extends object, Output>(
  computeOutput: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = computeOutput(input);
      outputs.set(input, output);
    }
    return output;
  };
}
