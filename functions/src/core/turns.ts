/** Waits behind those who asked earlier under the same key. The function that it gives ends the turn. */
export type TakeTurn = (key: string) => Promise<() => void>;

export function createTurns(): TakeTurn {
  const lastInLine = new Map<string, Promise<void>>();
  return key =>
    new Promise(begin => {
      const ahead = lastInLine.get(key) ?? Promise.resolve();
      lastInLine.set(
        key,
        ahead.then(() => new Promise<void>(end => begin(end))),
      );
    });
}
