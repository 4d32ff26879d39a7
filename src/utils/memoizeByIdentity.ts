/** Caches `compute(input)` for as long as the immutable object `input` is reachable. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputsByInput = new WeakMap<Input, Output>();
  return input => {
    const output = outputsByInput.get(input) ?? compute(input);
    outputsByInput.set(input, output);
    return output;
  };
}
