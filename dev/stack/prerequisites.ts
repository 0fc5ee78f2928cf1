import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {HOST, type StackPorts} from './ports';

/** Something for the developer to put right, which takes one line to say. */
export class SetupProblem extends Error {}

const TOOLS = {
  java: 'Java is missing. Install Java 17 or later; the Firestore emulator runs on it.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14.27.0',
};

export async function checkSetup(ports: StackPorts): Promise<void> {
  for (const [tool, advice] of Object.entries(TOOLS)) {
    if (!which.sync(tool, {nothrow: true})) throw new SetupProblem(advice);
  }
  const busy = await busyPort(ports);
  if (busy) throw new SetupProblem(`Port ${busy} is in use. Stop what is on it, then try again.`);
}

export async function busyPort(ports: StackPorts): Promise<number | null> {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, HOST);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    } catch {
      return port;
    }
  }
  return null;
}
