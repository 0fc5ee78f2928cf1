import {SetupProblem} from './prerequisites';

export type OnExit = (cleanUp: () => unknown) => void;

/** Runs a command that starts things, and stops them, last first, however it ends. */
export function runProgram(main: (onExit: OnExit) => Promise<number>): void {
  const cleanUps: (() => unknown)[] = [];
  let ending: Promise<void> | undefined;
  const end = (code: number) =>
    (ending ??= (async () => {
      while (cleanUps.length > 0) await cleanUps.pop()?.();
      process.exit(code);
    })());

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  main(cleanUp => cleanUps.push(cleanUp)).then(end, error => {
    if (!ending) console.error(error instanceof SetupProblem ? error.message : error);
    return end(1);
  });
}
