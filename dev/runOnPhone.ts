import {execFileSync} from 'node:child_process';
import {ports} from './backend/environment';
import {supervise} from './backend/lifetime';

const PHONE_PORTS = [
  'metro',
  'auth',
  'firestore',
  'functions',
  'feeds',
  'marketplaces',
  'media',
  'push',
] as const;

const [platform, ...flags] = process.argv.slice(2);

supervise(async () => {
  // The backend listens on loopback only. The iOS simulator shares it, and Android needs it forwarded.
  if (platform === 'android') {
    for (const name of PHONE_PORTS) {
      execFileSync('adb', [
        'reverse',
        `tcp:${ports[name]}`,
        `tcp:${ports[name]}`,
      ]);
    }
  }
  execFileSync(
    'react-native',
    [
      `run-${platform}`,
      '--no-packager',
      '--port',
      String(ports.metro),
      ...flags,
    ],
    {stdio: 'inherit'},
  );
});
