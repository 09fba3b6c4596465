import {existsSync, copyFileSync, writeFileSync} from 'node:fs';
import {build, type BuildOptions} from 'esbuild';
import manifest from '../package.json';
import type {BuiltBundle} from './releaseCheck';

const dependencies = {
  'firebase-admin': manifest.dependencies['firebase-admin'],
  'firebase-functions': manifest.dependencies['firebase-functions'],
};

/** The package.json beside a functions bundle. */
export const functionsManifest = {
  name: 'dialtide-functions',
  private: true,
  main: 'index.js',
  engines: {node: '22'},
  dependencies,
  // Later versions ask for Node 24.
  overrides: {'@firebase/util': '1.15.3'},
};

export function functionsBuildOptions(entry: string, folder: string) {
  return {
    entryPoints: [entry],
    outfile: `${folder}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  } satisfies BuildOptions;
}

/** A folder that the Firebase CLI can deploy as it is. */
export async function bundleReleaseFunctions(
  folder: string,
  settingsFile?: string,
): Promise<BuiltBundle> {
  const options = functionsBuildOptions('functions/index.ts', folder);
  const {metafile} = await build(options);
  writeFileSync(
    `${folder}/package.json`,
    JSON.stringify(functionsManifest, null, 2),
  );
  if (settingsFile && existsSync(settingsFile)) {
    copyFileSync(settingsFile, `${folder}/.env`);
  }
  return {file: options.outfile, sources: Object.keys(metafile.inputs)};
}
