import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import manifest from '../package.json';
import {runNode} from './runNode';

const nativeLibraries = Object.keys(manifest.dependencies).filter(
  name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);

export function checkAutolinking(platform: string) {
  const {dependencies} = JSON.parse(
    runNode('node_modules/react-native/cli.js', 'config'),
  );
  const unlinked = nativeLibraries.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
}

export function checkCodegen(platform: string) {
  const folder = `build/${platform}/codegen`;
  rmSync(folder, {recursive: true, force: true});
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const generated = readdirSync(folder, {recursive: true}).join();
  const missing = nativeLibraries.filter(name => {
    const {codegenConfig} = JSON.parse(
      readFileSync(`node_modules/${name}/package.json`, 'utf8'),
    );
    return (
      codegenConfig &&
      !codegenConfig.includesGeneratedCode &&
      !generated.includes(codegenConfig.name)
    );
  });
  if (missing.length > 0) {
    throw new Error(
      `Codegen made nothing on ${platform} for: ${missing.join(', ')}`,
    );
  }
}
