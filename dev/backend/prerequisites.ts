import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {HOST, type Ports} from '../addresses';
import {portOffset, ports} from './environment';

const MOST_OFFSET = 14000;

async function checkPortIsFree(name: string, port: number) {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} (${name}) is busy: free it, or shift all ports with DIALTIDE_PORT_OFFSET=${
        portOffset + 100
      }.`,
    );
  });
  await once(server.close(), 'close');
}

export async function checkPrerequisites(unusedPorts: (keyof Ports)[]) {
  if (
    !Number.isInteger(portOffset) ||
    portOffset < 0 ||
    portOffset > MOST_OFFSET
  ) {
    throw new Error(
      `DIALTIDE_PORT_OFFSET must be a whole number from 0 to ${MOST_OFFSET}.`,
    );
  }
  if (!which.sync('firebase', {nothrow: true})) {
    throw new Error(
      'The Firebase CLI is not on PATH: install it with "npm install -g firebase-tools".',
    );
  }
  // macOS has a "java" on PATH even when Java is not installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH, and the Firestore emulator needs it.',
    );
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!unusedPorts.includes(name as keyof Ports)) {
      await checkPortIsFree(name, port);
    }
  }
}
