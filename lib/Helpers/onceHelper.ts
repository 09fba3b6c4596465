/** Puts off costly work until its result is first asked for. */
export function once<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** Does costly work once for each input. */
export function remembered<Input, Output>(work: (input: Input) => Output) {
  const outputs = new Map<Input, Output>();
  return (input: Input) => {
    if (!outputs.has(input)) {
      outputs.set(input, work(input));
    }
    return outputs.get(input) as Output;
  };
}
