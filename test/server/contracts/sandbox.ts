import {resolve} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';

/** Opens the sandbox module that an environment variable names, or else the stand-in's. */
export function sandboxFrom(variable, openStandIn) {
  const path = process.env[variable];
  const open = path ? require(resolve(path)).openSandbox : openStandIn;
  const sandbox = {};
  beforeAll(async () => void Object.assign(sandbox, await open()));
  afterAll(() => sandbox.close?.());
  return sandbox;
}

/** A real vendor finishes things later, so this asks until it has, for a minute at most. */
export async function once(ask, isFinished) {
  let answer = await ask();
  for (let asked = 1; asked < 60 && !isFinished(answer); asked++) {
    await pause(1000);
    answer = await ask();
  }
  return answer;
}
