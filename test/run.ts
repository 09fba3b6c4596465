import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {Argument, Command} from 'commander';
import {emulatorEnvironment} from '../dev/backend/environment';
import {end, onEnd, supervise} from '../dev/backend/lifetime';
import {QUERY_LOG} from './support/firestoreUsage';
import {startTestBackend} from './support/testBackend';

// Release comes last: it checks the queries that the others sent.
const SUITES = [
  'unit',
  'screens',
  'rules',
  'functions',
  'acceptance',
  'release',
];
const WITHOUT_BACKEND = ['unit', 'screens'];

const command = new Command('npm test --')
  .addArgument(
    new Argument('[suite]', 'one suite, or all when left out').choices(SUITES),
  )
  .argument('[filters...]', 'passed on to Jest or Playwright')
  .option('--attach', 'use the backend of a running "npm run dev"')
  .allowUnknownOption()
  .parse();
const [chosenSuite, filters] = command.processedArgs;

async function runSuite(suite) {
  const args =
    suite === 'acceptance'
      ? ['node_modules/@playwright/test/cli.js', 'test', ...filters]
      : [
          'node_modules/jest/bin/jest.js',
          ...filters,
          '--maxWorkers=2',
          '--selectProjects',
          suite,
        ];
  const child = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: {...process.env, ...emulatorEnvironment},
  });
  onEnd(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

supervise(async () => {
  const suites = chosenSuite ? [chosenSuite] : SUITES;
  let hasBackend = command.opts().attach;
  const failed = [];
  if (!chosenSuite) {
    rmSync(QUERY_LOG, {force: true});
  }
  for (const suite of suites) {
    if (!hasBackend && !WITHOUT_BACKEND.includes(suite)) {
      await startTestBackend({
        hasPreview: suites.includes('acceptance'),
        hasRelease: suites.includes('release'),
      });
      hasBackend = true;
    }
    if (!(await runSuite(suite))) {
      failed.push(suite);
    }
  }
  failed.forEach(suite => console.error(`The ${suite} suite failed.`));
  console.log(
    `Suites: ${suites.length - failed.length} passed, ${failed.length} failed`,
  );
  await end(failed.length > 0 ? 1 : 0);
});
