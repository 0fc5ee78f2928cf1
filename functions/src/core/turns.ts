export interface Turn<Shared> {
  /** The same for all who were already waiting when the first of them began. */
  shared: Shared[];
  end: () => void;
}

/** Waits behind those who asked earlier under the same key. */
export type TakeTurn<Shared> = (key: string) => Promise<Turn<Shared>>;

export function createTurns<Shared>(): TakeTurn<Shared> {
  const lines = new Map<string, {last: Promise<void>; forWaiting: Shared[]}>();
  return key =>
    new Promise(begin => {
      const line = lines.get(key) ?? {last: Promise.resolve(), forWaiting: []};
      const shared = line.forWaiting;
      lines.set(key, line);
      line.last = line.last.then(() => {
        if (line.forWaiting === shared) line.forWaiting = [];
        return new Promise(end => begin({shared, end}));
      });
    });
}
