type Stop = () => unknown;

const stops: Stop[] = [];
let ending: Promise<never> | undefined;

export function onEnd(stop: Stop) {
  stops.push(stop);
}

export function end(exitCode: number): Promise<never> {
  return (ending ??= Promise.allSettled(stops.map(async stop => stop())).then(
    () => process.exit(exitCode),
  ));
}

export function fail(error: Error) {
  if (!ending) {
    console.error(process.env.DEBUG ? error : error.message);
  }
  return end(1);
}

/** Runs a command so that a signal or a failure stops everything that it started. */
export function supervise(main: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => end(130));
  }
  process.on('uncaughtException', fail);
  main().catch(fail);
}
