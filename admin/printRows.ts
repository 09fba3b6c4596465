/** One JSON object a line on standard output. Messages belong on standard error. */
export function printRows(rows: Iterable<unknown>) {
  process.stdout.write(
    Array.from(rows, row => `${JSON.stringify(row)}\n`).join(''),
  );
}
