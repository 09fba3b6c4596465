import {Command} from 'commander';
import {HOST, originAt} from './addresses';
import {emulatorEnvironment, ports} from './backend/environment';
import {supervise} from './backend/lifetime';
import type {BackendOptions} from './backend/options';
import {checkPrerequisites} from './backend/prerequisites';
import {startLivePreview} from './backend/previewServer';
import {startProgram} from './backend/program';
import {runOnSchedule} from './backend/schedules';
import {startBackend} from './backend/startBackend';

const options = new Command('npm run dev --')
  .description(
    'Runs Dialtide on this machine. DIALTIDE_PORT_OFFSET shifts every port.',
  )
  .option(
    '--feeds <folder>',
    'serve these feed files in place of the sample feeds',
  )
  .option('--listings <file>', 'serve this CSV in place of the sample listings')
  .option('--live', 'use the real feeds, and the services that have settings')
  .option(
    '--settings <file>',
    'settings for --live, in place of functions/.env',
  )
  .option('--no-metro', 'leave out the bundler for phones')
  .parse()
  .opts<BackendOptions & {metro: boolean}>();

function startMetro() {
  return startProgram({
    name: 'metro',
    command: process.execPath,
    args: ['dev/phone/metroServer.js', HOST, String(ports.metro)],
    readyWhen: /Welcome to Metro/,
  });
}

supervise(async () => {
  await checkPrerequisites(options.metro ? [] : ['metro']);
  console.log('Starting the emulators, the stand-ins and the preview…');
  const [context] = await Promise.all([
    startBackend(options),
    startLivePreview(),
    options.metro && startMetro(),
  ]);
  runOnSchedule(context);

  const environment = Object.entries(emulatorEnvironment).map(pair =>
    pair.join('='),
  );
  console.log(
    `Ready in ${Math.round(process.uptime())} s. For admin commands:`,
  );
  console.log(`export ${environment.join(' ')}`);
  console.log(`Preview: ${originAt(ports.preview)}`);
});
