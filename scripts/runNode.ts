import {execFileSync} from 'node:child_process';

/** Returns what the script printed. A failure's message holds its standard error. */
export function runNode(script: string, ...args: string[]): string {
  return execFileSync(process.execPath, [script, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
