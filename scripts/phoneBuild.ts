import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';
import type {BuiltBundle} from './releaseCheck';
import {runNode} from './runNode';

const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** With the flags that the native release builds use. */
export function bundlePhone(platform: string): BuiltBundle {
  const file = `build/${platform}/index.js`;
  mkdirSync(`build/${platform}`, {recursive: true});
  runNode(
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro would otherwise keep old values of @env.
    '--reset-cache',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const {sources} = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as {
    sources: string[];
  };
  return {file, sources: sources.map(source => relative('.', source))};
}

export function compileBytecode(file: string): string {
  const bytecode = file.replace(/\.js$/, '.hbc');
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${
      HERMES_BUILDS[process.platform]
    }/hermesc`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, file],
  );
  return bytecode;
}
