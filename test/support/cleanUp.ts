const cleanUps = [];

/** Runs when the test file or the benchmark ends. */
export function cleanUpLater(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

export async function runCleanUps() {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
}
