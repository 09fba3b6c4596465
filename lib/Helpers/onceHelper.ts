/** Puts off costly work until its result is first asked for. */
export function once<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** Does costly work once for each input. */
export function remembered<Input, Output>(work: (input: Input) => Output) {
  const outputs = new Map<Input, Output>();
  return (input: Input) => {
    let output = outputs.get(input);
    if (output === undefined && !outputs.has(input)) {
      output = work(input);
      outputs.set(input, output);
    }
    return output as Output;
  };
}
