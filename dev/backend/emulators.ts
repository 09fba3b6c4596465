import {
  mkdirSync,
  readFileSync,
  renameSync,
  watchFile,
  writeFileSync,
} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {context as createBuild} from 'esbuild';
import {
  bundleReleaseFunctions,
  functionsBuildOptions,
  functionsManifest,
} from '../../scripts/functionsBuild';
import {HOST, PROJECT_ID, RELEASE_REGION} from '../addresses';
import {portOffset, ports, runFolder} from './environment';
import {onEnd} from './lifetime';
import {startProgram} from './program';

function writeRunFile(name: string, content: string | object) {
  const path = `${runFolder}/${name}`;
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(
    path,
    typeof content === 'string' ? content : JSON.stringify(content),
    {mode: 0o600},
  );
}

type Settings = Record<string, string | number | undefined>;

function asEnvFile(settings: Settings) {
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
    .join('\n');
}

/** The release bundle beside the dev one, in a region of its own, with its settings in the secret. */
async function buildReleaseFunctions(settings: Settings) {
  await bundleReleaseFunctions(`${runFolder}/release`);
  writeRunFile(
    'release/.env.local',
    asEnvFile({
      FUNCTIONS_REGION: RELEASE_REGION,
      METADATA_SERVER_DETECTION: 'none',
    }),
  );
  writeRunFile(
    'release/.secret.local',
    asEnvFile({DIALTIDE_SECRETS: JSON.stringify(settings)}),
  );
}

async function buildFunctions(settings: Settings) {
  writeRunFile(
    'functions/.env.local',
    asEnvFile({...settings, DIALTIDE_PORT_OFFSET: portOffset}),
  );
  writeRunFile('functions/package.json', functionsManifest);
  const build = await createBuild(
    functionsBuildOptions('dev/functions/index.ts', `${runFolder}/functions`),
  );
  onEnd(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

// The CLI refuses a rules file outside its project folder.
function mirrorRules() {
  const copy = () => {
    // By a rename, or the emulator may reload a half-written file.
    writeRunFile('next.rules', readFileSync('firestore.rules', 'utf8'));
    renameSync(`${runFolder}/next.rules`, `${runFolder}/firestore.rules`);
  };
  copy();
  watchFile('firestore.rules', {interval: 1000}, copy);
}

export async function startEmulators(settings: Settings, hasRelease = false) {
  const folders = hasRelease ? ['functions', 'release'] : ['functions'];
  const at = (port: number) => ({host: HOST, port});
  writeRunFile('firebase.json', {
    firestore: {rules: 'firestore.rules'},
    functions: folders.map(source => ({
      source,
      codebase: source,
      runtime: 'nodejs22',
    })),
    emulators: {
      auth: at(ports.auth),
      firestore: {...at(ports.firestore), websocketPort: ports.firestoreSocket},
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: {enabled: false},
      singleProjectMode: false,
    },
  });
  // A fresh message of the day keeps the CLI from fetching one.
  writeRunFile('config/configstore/firebase-tools.json', {
    motd: {fetched: Date.now()},
  });
  mirrorRules();
  await Promise.all([
    buildFunctions(settings),
    hasRelease && buildReleaseFunctions(settings),
  ]);

  await startProgram({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    cwd: runFolder,
    env: {
      XDG_CONFIG_HOME: resolve(runFolder, 'config'),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    },
    readyWhen: /All emulators ready/,
    failedWhen: /Failed to load function definition/,
  });
}
