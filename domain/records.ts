import {Defect} from './defect';
import type {Task, Work} from './model/work';
import {paths, type Path} from './paths';
import {refuse} from './refusal';
import {MINUTE} from './time';

/** Draws `length` characters from `alphabet`. It is handed in, like the time. */
export type Random = (alphabet: string, length: number) => string;

export type Write =
  {path: string; type: 'set' | 'update'; data: object} | {path: string; type: 'delete'};

const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';

/**
 * The documents of one transaction, in memory. Rules of the business change them like any object,
 * and the server then writes whatever differs from what it read.
 */
export class Records {
  readonly now: number;
  readonly random: Random;
  /** Outside work to start as soon as the transaction has committed. */
  readonly owed: Work[] = [];
  private readonly asRead = new Map<string, string>();
  private readonly current = new Map<string, object | null>();
  private readonly patches: Write[] = [];

  constructor(now: number, random: Random) {
    this.now = now;
    this.random = random;
  }

  newId(): string {
    return this.random(ID_ALPHABET, 20);
  }

  /** Takes in a document as the database has it. */
  take(path: string, data: object | null): void {
    this.asRead.set(path, JSON.stringify(data));
    this.current.set(path, data);
  }

  has(path: string): boolean {
    return this.current.has(path);
  }

  find<T>(path: Path<T>): T | null {
    if (!this.has(path)) throw new Defect(`${path} is used but was not read.`);
    return this.current.get(path) as T | null;
  }

  get<T>(path: Path<T>): T {
    return this.find(path) ?? refuse('notFound');
  }

  put<T extends object>(path: Path<T>, data: NoInfer<T>): T {
    this.current.set(path, data);
    return data;
  }

  /** Changes fields of a document that is known to exist, without reading it. */
  patch<T>(path: Path<T>, data: Partial<NoInfer<T>>): void {
    this.patches.push({path, type: 'update', data});
  }

  remove(path: Path): void {
    this.current.set(path, null);
  }

  /** Leaves a task for the sweep. */
  schedule(task: Task, id = this.newId()): Work {
    return this.put(paths.work(id), {...task, id, tries: 0, dueAt: this.now + MINUTE});
  }

  /** Has a task done right after the commit; the sweep takes over if that fails or never runs. */
  owe(task: Task, id?: string): void {
    this.owed.push(this.schedule(task, id));
  }

  writes(): Write[] {
    const changed = [...this.current]
      .filter(([path, data]) => this.asRead.get(path) !== JSON.stringify(data))
      .map(([path, data]): Write => (data ? {path, type: 'set', data} : {path, type: 'delete'}));
    return [...changed, ...this.patches];
  }
}
