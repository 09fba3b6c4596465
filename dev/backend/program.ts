import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, mkdirSync} from 'node:fs';
import {runFolder} from './environment';
import {fail, onEnd} from './lifetime';

interface Program extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  args: string[];
  readyWhen: RegExp;
  failedWhen?: RegExp;
}

/** Starts a long-running program, logs it to a file, and resolves once it says that it is ready. */
export function startProgram({
  name,
  command,
  args,
  cwd,
  env,
  readyWhen,
  failedWhen,
}: Program): Promise<void> {
  mkdirSync(runFolder, {recursive: true});
  const log = createWriteStream(`${runFolder}/${name}.log`);
  // Its own process group: Ctrl-C must reach it once, from here, or it skips its clean-up.
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const giveUp = () =>
    fail(new Error(`The ${name} process failed: see ${log.path}.`));
  exited.then(giveUp, giveUp);
  onEnd(() => {
    child.kill('SIGINT');
    return exited;
  });

  return new Promise(resolve => {
    const handleOutput = (chunk: Buffer) => {
      log.write(chunk);
      if (failedWhen?.test(String(chunk))) {
        giveUp();
      } else if (readyWhen.test(String(chunk))) {
        failedWhen = undefined;
        resolve();
      }
    };
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
  });
}
