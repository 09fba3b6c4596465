import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {startProgram} from './program';

const viteArgs = (command: string) => [
  'node_modules/vite/bin/vite.js',
  command,
  '--config=dev/vite.config.mts',
];

function serveWith(command: string) {
  return startProgram({
    name: 'preview',
    command: process.execPath,
    args: viteArgs(command),
    readyWhen: /Local/,
  });
}

/** Reloads as the source changes. */
export function startLivePreview() {
  return serveWith('dev');
}

/** Built once with React's production code, for tests and timing. */
export async function startBuiltPreview() {
  await promisify(execFile)(process.execPath, viteArgs('build'));
  await serveWith('preview');
}
